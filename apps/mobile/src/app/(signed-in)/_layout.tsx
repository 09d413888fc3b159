export { SignedInLayout as default } from '@/features/navigation/components/signed-in-layout';
