export { HomeRedirect as default } from '@/features/navigation/screens/home-redirect';
