export { PartnerScreen as default } from '@/features/partners/screens/partner-screen';
