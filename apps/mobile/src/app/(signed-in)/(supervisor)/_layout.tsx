export { SupervisorLayout as default } from '@/features/navigation/components/access-guard';
