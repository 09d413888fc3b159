export { SignedOutLayout as default } from '@/features/navigation/components/signed-out-layout';
