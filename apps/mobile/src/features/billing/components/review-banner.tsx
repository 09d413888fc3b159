import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { FlaggedLounge } from '@/shared/api';
import { Banner } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { selectLounge, useAppSelector } from '@/store';

export function ReviewBanner({ flaggedLounges }: { flaggedLounges: FlaggedLounge[] }) {
  const { t } = useTranslation(['billing', 'settings']);
  const { formatList } = useFormatters();
  const openTab = useOpenTab();
  const selectedLounge = useAppSelector(selectLounge);
  if (flaggedLounges.length === 0) return null;

  const count = flaggedLounges.reduce((sum, lounge) => sum + lounge.flaggedCount, 0);
  const lounges = formatList(flaggedLounges.map((lounge) => lounge.loungeName));
  // The review list shows only the selected lounge's visits.
  const canReview = flaggedLounges.some(({ loungeId }) => loungeId === selectedLounge?.id);
  return (
    <Banner
      tone="warning"
      title={t('statement.flaggedTitle', { count })}
      message={t('statement.flaggedMessage', { lounges })}
      action={
        canReview
          ? { label: t('statement.review'), onPress: () => openTab('/review') }
          : { label: t('settings:switchLounge'), onPress: () => router.push('/select-lounge') }
      }
    />
  );
}
