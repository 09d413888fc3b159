import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/ui';

/** The router's error boundary. The store is above it, so queued writes keep being sent. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['navigation', 'common']);

  // An error in the first render prevents the root layout from hiding the splash screen.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('common:actions.retry'), icon: RotateCw, onPress: retry }}
    />
  );
}
