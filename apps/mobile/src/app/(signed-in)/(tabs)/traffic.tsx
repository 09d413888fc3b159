export { TrafficScreen as default } from '@/features/traffic/screens/traffic-screen';
