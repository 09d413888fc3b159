export { InLoungeScreen as default } from '@/features/visits/screens/in-lounge-screen';
