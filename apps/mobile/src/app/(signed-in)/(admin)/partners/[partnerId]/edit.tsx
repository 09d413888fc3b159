export { EditPartnerScreen as default } from '@/features/partners/screens/partner-form-screens';
