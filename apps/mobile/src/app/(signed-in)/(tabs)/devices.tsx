export { DevicesScreen as default } from '@/features/readers/screens/devices-screen';
