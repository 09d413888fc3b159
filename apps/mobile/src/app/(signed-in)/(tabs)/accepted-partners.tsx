export { AcceptedPartnersScreen as default } from '@/features/partners/screens/accepted-partners-screen';
