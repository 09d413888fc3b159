export { PartnerBillingScreen as default } from '@/features/billing/screens/partner-billing-screen';
