export { LoungesScreen as default } from '@/features/lounges/screens/lounges-screen';
