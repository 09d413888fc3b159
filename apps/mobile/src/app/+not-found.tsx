export { NotFoundScreen as default } from '@/features/navigation/screens/not-found-screen';
