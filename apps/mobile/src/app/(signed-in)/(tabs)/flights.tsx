export { FlightsScreen as default } from '@/features/flights/screens/flights-screen';
