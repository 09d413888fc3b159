import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { FirstSyncState } from '@/features/sync';
import { EmptyState } from '@/shared/components/ui';
import { selectFlightsRefreshedAt, selectHasSynced, useAppSelector, useHasRole } from '@/store';

import type { FlightBoard } from '../lib/use-flight-board';

export function EmptyBoard({ board, onAdd }: { board: FlightBoard; onAdd: () => void }) {
  const { t } = useTranslation('flights');
  const canEdit = useHasRole('supervisor');
  const hasSynced = useAppSelector(selectHasSynced);
  const refreshedAt = useAppSelector(selectFlightsRefreshedAt);
  const filter = board.filter.trim();

  if (!hasSynced) return <FirstSyncState />;
  if (filter) {
    const action =
      board.scope === 'inLounge'
        ? { label: t('noMatches.searchAll'), onPress: () => board.setScope('all') }
        : { label: t('noMatches.action'), onPress: () => board.setFilter('') };
    return <EmptyState icon={SearchX} title={t('noMatches.title', { filter })} action={action} />;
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
