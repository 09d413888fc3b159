export { PartnersScreen as default } from '@/features/partners/screens/partners-screen';
