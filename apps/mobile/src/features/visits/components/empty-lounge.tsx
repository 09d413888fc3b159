import Armchair from 'lucide-react-native/icons/armchair';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useSyncNow } from '@/features/sync';
import { EmptyState, ListSkeleton } from '@/shared/components/ui';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { selectHasDownloadFailure, selectSyncStatus, useAppSelector } from '@/store';

/** What In Lounge shows without visits: they are loading, could not be loaded, or there are none. */
export function EmptyLounge() {
  const { t } = useTranslation(['visits', 'common']);
  const openTab = useOpenTab();
  const { isSyncing, startSync } = useSyncNow();
  const { isOnline, lastSyncedAt } = useAppSelector(selectSyncStatus);
  const hasDownloadFailure = useAppSelector(selectHasDownloadFailure);

  if (lastSyncedAt !== null) {
    return (
      <EmptyState
        icon={Armchair}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => openTab('/desk') }}
      />
    );
  }
  if (isOnline && !hasDownloadFailure) return <ListSkeleton rowCount={8} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('notSynced.title')}
      message={t('notSynced.message')}
      action={{
        label: t('common:actions.retry'),
        icon: RotateCw,
        isBusy: isSyncing,
        onPress: startSync,
      }}
    />
  );
}
