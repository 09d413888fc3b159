import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncState } from '@/features/sync/components/first-sync-state';
import { EmptyState, OfflineBanner } from '@/shared/components/ui';
import { usePullToRefresh } from '@/shared/lib/use-refresh';
import {
  selectHasSynced,
  selectSyncStatus,
  syncNow,
  useAppDispatch,
  useAppSelector,
  useLounge,
} from '@/store';

import { AcceptedPartnerCard } from '../components/accepted-partner-card';
import { CardGrid } from '../components/card-grid';
import { NoMatchingPartners, PartnerGridScreen } from '../components/partner-grid-screen';
import { CardGridSkeleton } from '../components/partner-skeletons';
import { filterPartners } from '../lib/filter-partners';
import { useAcceptedPartners } from '../lib/use-accepted-partners';

function AcceptedPartnerGrid({ searchText }: { searchText: string }) {
  const { t } = useTranslation('partners');
  const dispatch = useAppDispatch();
  const refreshProps = usePullToRefresh(() => dispatch(syncNow()));
  const partners = useAcceptedPartners();
  const matches = filterPartners(partners, searchText);

  if (partners.length === 0) {
    return (
      <EmptyState icon={Handshake} title={t('accepted.empty')} message={t('accepted.emptyHint')} />
    );
  }
  if (matches.length === 0) return <NoMatchingPartners />;
  return (
    <CardGrid
      items={matches}
      renderCard={(partner) => <AcceptedPartnerCard partner={partner} />}
      {...refreshProps}
    />
  );
}

export function AcceptedPartnersScreen() {
  const { t } = useTranslation('partners');
  const lounge = useLounge();
  const hasSynced = useAppSelector(selectHasSynced);
  const { isOnline, lastSyncedAt } = useAppSelector(selectSyncStatus);
  const [searchText, setSearchText] = useState('');

  return (
    <PartnerGridScreen
      title={t('accepted.title')}
      subtitle={lounge.name}
      searchText={searchText}
      onSearchTextChange={setSearchText}
    >
      {hasSynced && !isOnline && <OfflineBanner updatedAt={lastSyncedAt} />}
      {hasSynced ? (
        <AcceptedPartnerGrid searchText={searchText} />
      ) : (
        <FirstSyncState skeleton={<CardGridSkeleton />} />
      )}
    </PartnerGridScreen>
  );
}
