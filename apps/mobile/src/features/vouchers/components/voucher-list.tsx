import SearchX from 'lucide-react-native/icons/search-x';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/features/lounges/lib/use-today';
import { listActiveContracts } from '@/features/partners/lib/contract-dates';
import type { PartnerOverview, VoucherStatus } from '@/shared/api';
import {
  type Action,
  Banner,
  EmptyState,
  PagedList,
  SearchField,
  SegmentedControl,
  Text,
} from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { useLayout } from '@/shared/lib/use-layout';

import { useVoucherActions } from '../lib/use-voucher-actions';
import { useVoucherPagesInfiniteQuery } from '../lib/voucher-api';
import { VoucherRow } from './voucher-row';

const SEARCH_DELAY_MS = 250;
const STATUS_FILTERS = ['issued', 'used', 'void', 'all'] as const;

type VoucherListProps = { partner: PartnerOverview; issueAction: Action };

export function VoucherList({ partner, issueAction }: VoucherListProps) {
  const { t } = useTranslation('vouchers');
  const { formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const today = useToday();
  const actions = useVoucherActions(partner);
  const [searchText, setSearchText] = useState('');
  const [chosenStatus, setChosenStatus] = useState<VoucherStatus | 'all'>();
  const codeFragment = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  // Until a status is chosen, a search finds a code whatever its status.
  const statusFilter = chosenStatus ?? (codeFragment ? 'all' : 'issued');
  const filters = {
    query: codeFragment,
    status: statusFilter === 'all' ? undefined : statusFilter,
  };
  const query = useVoucherPagesInfiniteQuery({ partnerId: partner.id, ...filters });
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;
  const areAccepted =
    partner.active &&
    listActiveContracts(partner.contracts, today).some(({ docTypes }) =>
      docTypes.includes('voucher'),
    );

  return (
    <>
      {!areAccepted && (
        <Banner tone="warning" message={t('list.notAccepted', { name: partner.name })} />
      )}
      <View className={isTablet ? 'flex-row items-center gap-3' : 'gap-3'}>
        <SearchField
          value={searchText}
          onChange={setSearchText}
          placeholder={t('list.search')}
          maxLength={100}
          className={isTablet ? 'flex-1' : undefined}
        />
        <SegmentedControl
          label={t('list.status')}
          options={STATUS_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={statusFilter}
          onChange={setChosenStatus}
        />
      </View>
      <PagedList
        query={query}
        keepsPreviousData
        keyExtractor={(voucher) => voucher.id}
        renderItem={({ item }) => <VoucherRow voucher={item} today={today} actions={actions} />}
        ListHeaderComponent={
          <Text variant="caption" color="muted" className="py-1">
            {t('list.count', { count: totalCount, total: formatNumber(totalCount) })}
          </Text>
        }
        empty={
          codeFragment || statusFilter === 'used' || statusFilter === 'void' ? (
            <EmptyState icon={SearchX} title={t('list.noMatch')} message={t('list.noMatchHint')} />
          ) : (
            <EmptyState
              icon={Ticket}
              title={t('list.empty')}
              message={t('list.emptyHint')}
              action={issueAction}
            />
          )
        }
      />
    </>
  );
}
