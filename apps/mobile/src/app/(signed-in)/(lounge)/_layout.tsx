export { LoungeLayout as default } from '@/features/navigation/components/access-guard';
