export { MoreScreen as default } from '@/features/navigation/screens/more-screen';
