export { VouchersScreen as default } from '@/features/vouchers/screens/vouchers-screen';
