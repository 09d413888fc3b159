import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { usePullToRefresh } from '@/shared/lib/use-refresh';

import { VisitContent } from '../components/visit-content';
import { useVisitDetail } from '../lib/use-visit-detail';

export function VisitDetailScreen() {
  const { t } = useTranslation('search');
  const { isWide } = useLayout();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const query = useVisitDetail(visitId);
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <Screen title={t('visit.title')} subtitle={query.currentData?.loungeName} {...refreshProps}>
      <VisitContent query={query} hasTwoColumns={isWide} />
    </Screen>
  );
}
