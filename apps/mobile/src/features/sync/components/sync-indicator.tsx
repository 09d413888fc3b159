import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge, IconTile } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { selectSyncStatus, useAppSelector } from '@/store';
import type { SyncStatus } from '@/store';

import { selectSyncState, SYNC_STATE_APPEARANCES } from '../lib/sync-state';
import type { SyncState } from '../lib/sync-state';

function getStatusText(t: TFunction<'sync'>, state: SyncState, status: SyncStatus): string {
  const { attentionCount, isOnline, pendingCount: count } = status;
  if (state === 'storageFailure') return t('indicator.storageFailure');
  if (state === 'attention') return t('indicator.attention', { count: attentionCount });
  if (!isOnline) return t(count > 0 ? 'indicator.offlinePending' : 'indicator.offline', { count });
  if (count > 0) return t('indicator.pending', { count });
  if (state === 'downloading') return t('indicator.syncing');
  return t(state === 'synced' ? 'indicator.synced' : 'indicator.failed');
}

/** The header's link to the Sync screen. On phones it shows only an icon and a count. */
export function SyncIndicator() {
  const { t } = useTranslation('sync');
  const { isTablet } = useLayout();
  const openTab = useOpenTab();
  const state = useAppSelector(selectSyncState);
  const status = useAppSelector(selectSyncStatus);
  const statusText = getStatusText(t, state, status);
  const appearance = SYNC_STATE_APPEARANCES[state];
  const count = status.attentionCount || status.pendingCount;

  return (
    <Pressable
      role="button"
      aria-label={t('indicator.label', { status: statusText })}
      onPress={() => openTab('/sync')}
      className="min-h-12 min-w-12 items-end justify-center active:opacity-60"
    >
      {isTablet || count > 0 ? (
        <Badge {...appearance} label={isTablet ? statusText : String(count)} />
      ) : (
        <IconTile {...appearance} size={32} />
      )}
    </Pressable>
  );
}
