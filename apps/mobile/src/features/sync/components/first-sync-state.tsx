import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListSkeleton } from '@/shared/components/ui';
import { useAppSelector } from '@/store';

import { selectIsFirstSyncRunning } from '../lib/sync-state';
import { useSyncNow } from '../lib/use-sync-now';

/** Replaces a list of cached data until the first sync has succeeded. */
export function FirstSyncState({ skeleton = <ListSkeleton /> }: { skeleton?: ReactNode }) {
  const { t } = useTranslation(['sync', 'common']);
  const { isSyncing, startSync } = useSyncNow();
  const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning);

  if (isFirstSyncRunning) return skeleton;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('summary.neverSynced.title')}
      message={t('summary.neverSynced.message')}
      action={{
        label: t('common:actions.retry'),
        icon: RotateCw,
        isBusy: isSyncing,
        onPress: startSync,
      }}
    />
  );
}
