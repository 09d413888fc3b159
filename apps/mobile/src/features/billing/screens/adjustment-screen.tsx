import { router, useLocalSearchParams } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import { toApiError, useGetVisitChargeQuery } from '@/shared/api';
import {
  EmptyState,
  FormSkeleton,
  HeadingSkeleton,
  QueryState,
  Screen,
} from '@/shared/components/ui';

import { AdjustmentForm } from '../components/adjustment-form';

export function AdjustmentScreen() {
  const { t } = useTranslation('billing');
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const query = useGetVisitChargeQuery({ visitId });
  const isNotClosed = query.isError && toApiError(query.error).code === 'visitNotOnClosedStatement';

  return (
    <Screen title={t('adjustment.title')} layout="form">
      {isNotClosed ? (
        <EmptyState
          icon={LockOpen}
          title={t('adjustment.notClosedTitle')}
          message={t('adjustment.notClosedMessage')}
          action={{
            label: t('adjustment.openVisit'),
            onPress: () => router.replace(`/visits/${visitId}`),
          }}
        />
      ) : (
        <QueryState
          query={query}
          skeleton={
            <>
              <HeadingSkeleton />
              <FormSkeleton fieldCount={4} />
            </>
          }
        >
          {(charge) => <AdjustmentForm visitId={visitId} charge={charge} />}
        </QueryState>
      )}
    </Screen>
  );
}
