export { RootLayout as default } from '@/features/navigation/components/root-layout';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/screens/crash-screen';
