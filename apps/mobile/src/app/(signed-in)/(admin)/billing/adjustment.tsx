export { AdjustmentScreen as default } from '@/features/billing/screens/adjustment-screen';
