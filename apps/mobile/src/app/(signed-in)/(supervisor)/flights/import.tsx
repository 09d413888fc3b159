export { FlightImportScreen as default } from '@/features/imports/screens/flight-import-screen';
