import CloudOff from 'lucide-react-native/icons/cloud-off';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { useSyncNow } from '@/features/sync';
import { EmptyState, ListSkeleton } from '@/shared/components/ui';
import {
  selectFlightsRefreshedAt,
  selectHasDownloadFailure,
  selectSyncStatus,
  useAppSelector,
  useHasRole,
} from '@/store';

import type { FlightBoard } from '../lib/use-flight-board';

function UnsyncedBoard() {
  const { t } = useTranslation(['flights', 'common']);
  const { isSyncing, startSync } = useSyncNow();
  const isLoading = useAppSelector(
    (state) => selectSyncStatus(state).isOnline && !selectHasDownloadFailure(state),
  );
  if (isLoading) return <ListSkeleton rowCount={8} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('notSynced.title')}
      message={t('notSynced.message')}
      action={{ label: t('common:actions.retry'), isBusy: isSyncing, onPress: startSync }}
    />
  );
}

export function EmptyBoard({ board, onAdd }: { board: FlightBoard; onAdd: () => void }) {
  const { t } = useTranslation('flights');
  const canEdit = useHasRole('supervisor');
  const { lastSyncedAt } = useAppSelector(selectSyncStatus);
  const refreshedAt = useAppSelector(selectFlightsRefreshedAt);
  const filter = board.filter.trim();

  if (lastSyncedAt === null) return <UnsyncedBoard />;
  if (filter) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatches.title', { filter })}
        action={{ label: t('noMatches.action'), onPress: () => board.setFilter('') }}
      />
    );
  }
  if (board.scope === 'inLounge') {
    return (
      <EmptyState
        icon={PlaneTakeoff}
        title={t('noCustomerFlights.title')}
        message={t('noCustomerFlights.message')}
        action={{ label: t('noCustomerFlights.action'), onPress: () => board.setScope('all') }}
      />
    );
  }
  return (
    <EmptyState
      icon={PlaneTakeoff}
      title={t('noDepartures.title')}
      message={t(refreshedAt === null ? 'noDepartures.notLoaded' : 'noDepartures.message')}
      action={canEdit ? { label: t('noDepartures.action'), onPress: onAdd } : undefined}
    />
  );
}
