export { VoucherImportScreen as default } from '@/features/vouchers/screens/voucher-import-screen';
