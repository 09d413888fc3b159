export { AdminLayout as default } from '@/features/navigation/components/access-guard';
