import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { selectIsFirstSyncRunning, useSyncNow } from '@/features/sync';
import { selectIsOnline, useAppSelector } from '@/store';

import { ViewfinderMessage } from './viewfinder';

/** Replaces the scanner until the first sync, because an empty cache would refuse everyone. */
export function NotSyncedPane() {
  const { t } = useTranslation(['desk', 'common']);
  const isOnline = useAppSelector(selectIsOnline);
  const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning);
  const { isSyncing, startSync } = useSyncNow();

  if (isFirstSyncRunning) {
    return (
      <ViewfinderMessage
        icon={CloudDownload}
        title={t('notSynced.loadingTitle')}
        message={t('notSynced.loadingMessage')}
      />
    );
  }
  return (
    <ViewfinderMessage
      icon={CloudOff}
      title={t('notSynced.title')}
      message={t(isOnline ? 'notSynced.failedMessage' : 'notSynced.message')}
      action={{
        label: t('common:actions.retry'),
        icon: RotateCw,
        isBusy: isSyncing,
        onPress: startSync,
      }}
    />
  );
}
