export { SetLocationScreen as default } from '@/features/lounge-select/screens/set-location-screen';
