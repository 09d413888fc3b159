import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { selectFlightsRefreshedAt, selectIsOnline, useAppSelector } from '@/store';

export function FreshnessBanner({ isStale, now }: { isStale: boolean; now: Date }) {
  const { t } = useTranslation('flights');
  const { formatAge } = useFormatters();
  const isOnline = useAppSelector(selectIsOnline);
  const refreshedAt = useAppSelector(selectFlightsRefreshedAt);

  if (!isOnline) return <OfflineBanner updatedAt={refreshedAt} />;
  if (!isStale || refreshedAt === null) return null;
  return <Banner tone="warning" message={t('stale', { age: formatAge(refreshedAt, now) })} />;
}
