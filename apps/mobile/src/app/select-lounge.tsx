export { LoungeSelectScreen as default } from '@/features/lounge-select/screens/lounge-select-screen';
