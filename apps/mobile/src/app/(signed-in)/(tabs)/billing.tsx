export { BillingScreen as default } from '@/features/billing/screens/billing-screen';
