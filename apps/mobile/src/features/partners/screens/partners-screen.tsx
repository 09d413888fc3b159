import { useRouter } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/features/lounges/lib/use-today';
import { useListPartnersQuery } from '@/shared/api';
import { EmptyState, HeaderAction, QueryState } from '@/shared/components/ui';
import { usePullToRefresh, useRefetchOnReturn } from '@/shared/lib/use-refresh';

import { CardGrid } from '../components/card-grid';
import { PartnerCard } from '../components/partner-card';
import { NoMatchingPartners, PartnerGridScreen } from '../components/partner-grid-screen';
import { CardGridSkeleton } from '../components/partner-skeletons';
import { filterPartners } from '../lib/filter-partners';

export function PartnersScreen() {
  const { t } = useTranslation('partners');
  const router = useRouter();
  const today = useToday();
  const query = useListPartnersQuery();
  const refreshProps = usePullToRefresh(query.refetch);
  useRefetchOnReturn(query.refetch);
  const [searchText, setSearchText] = useState('');
  const activeCount = query.data?.filter((partner) => partner.active).length;
  const matches = filterPartners(query.data ?? [], searchText).sort(
    (first, second) => Number(second.active) - Number(first.active),
  );
  const addAction = {
    icon: Plus,
    label: t('grid.add'),
    onPress: () => router.push('/partners/new'),
  };

  return (
    <PartnerGridScreen
      title={t('grid.title')}
      subtitle={activeCount ? t('grid.activeCount', { count: activeCount }) : undefined}
      action={<HeaderAction variant="primary" {...addAction} />}
      searchText={searchText}
      onSearchTextChange={setSearchText}
    >
      <QueryState
        query={query}
        skeleton={<CardGridSkeleton />}
        isEmpty={(partners) => partners.length === 0}
        empty={
          <EmptyState
            icon={Handshake}
            title={t('grid.empty')}
            message={t('grid.emptyHint')}
            action={{ ...addAction, label: t('grid.addFirst') }}
          />
        }
      >
        {() =>
          matches.length === 0 ? (
            <NoMatchingPartners />
          ) : (
            <CardGrid
              items={matches}
              renderCard={(partner) => <PartnerCard partner={partner} today={today} />}
              {...refreshProps}
            />
          )
        }
      </QueryState>
    </PartnerGridScreen>
  );
}
