export { TabsLayout as default } from '@/features/navigation/components/tabs-layout';
