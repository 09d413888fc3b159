import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DetailRow, IconTile, Stat, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { capitalize } from '@/shared/lib/capitalize';
import { useLayout } from '@/shared/lib/use-layout';
import { selectHasDownloadFailure, selectSyncStatus, useAppSelector, useNow } from '@/store';

import { selectSyncState, SYNC_STATE_APPEARANCES } from '../lib/sync-state';

export function SyncSummary() {
  const { t } = useTranslation('sync');
  const { formatAge, formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const now = useNow();
  const state = useAppSelector(selectSyncState);
  const { isLive, lastSyncedAt, pendingCount } = useAppSelector(selectSyncStatus);
  const hasDownloadFailure = useAppSelector(selectHasDownloadFailure);

  function getLastSyncText(): string {
    if (lastSyncedAt === null) return t('never');
    const isCurrent = isLive && !hasDownloadFailure;
    return capitalize(formatAge(isCurrent ? now : lastSyncedAt, now));
  }

  const figures = [
    { label: t('lastSync'), value: getLastSyncText() },
    { label: t('waitingToSend'), value: formatNumber(pendingCount) },
    { label: t('liveUpdates'), value: isLive ? t('liveOn') : t('liveOff') },
  ];

  return (
    <Card className={isTablet ? 'gap-5 p-6' : 'gap-4 pb-2'}>
      <View className="flex-row items-center gap-4" aria-live="polite">
        <IconTile {...SYNC_STATE_APPEARANCES[state]} size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="section">{t(`summary.${state}.title`)}</Text>
          <Text color="muted">{t(`summary.${state}.message`)}</Text>
        </View>
      </View>
      {isTablet ? (
        <View className="flex-row gap-6 border-t border-divider pt-5">
          {figures.map((figure) => (
            <Stat key={figure.label} {...figure} className="flex-1" />
          ))}
        </View>
      ) : (
        <View className="border-t border-divider">
          {figures.map((figure, index) => (
            <DetailRow key={figure.label} {...figure} hasDivider={index < figures.length - 1} />
          ))}
        </View>
      )}
    </Card>
  );
}
