export { ManualEntryScreen as default } from '@/features/desk/screens/manual-entry-screen';
