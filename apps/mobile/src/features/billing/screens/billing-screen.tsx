import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, List, QueryState, Screen, TwoPane } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { OverviewSkeleton, StatementSkeleton } from '../components/billing-skeleton';
import { MonthSwitcher } from '../components/month-switcher';
import { OverviewHeader } from '../components/overview-header';
import { OverviewRow } from '../components/overview-row';
import { PartnerMonthView } from '../components/partner-month-view';
import { useBillingOverview } from '../lib/use-billing-overview';

export function BillingScreen() {
  const { t } = useTranslation('billing');
  const { isTablet } = useLayout();
  const { monthSelection, query, refreshProps, selectedPartnerId, openPartner } =
    useBillingOverview();
  const monthSwitcher = <MonthSwitcher {...monthSelection} />;
  const detailSkeleton = (
    <View className="flex-1 p-6">
      <StatementSkeleton />
    </View>
  );

  return (
    <Screen title={t('title')} layout="fixed" actions={isTablet && monthSwitcher}>
      {!isTablet && monthSwitcher}
      <QueryState
        query={query}
        skeleton={<TwoPane list={<OverviewSkeleton />} detail={detailSkeleton} />}
        isEmpty={(overview) => overview.items.length === 0}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('overview.emptyTitle')}
            message={t('overview.emptyMessage')}
            action={{
              label: t('overview.addPartner'),
              onPress: () => router.push('/partners/new'),
            }}
          />
        }
      >
        {(overview) => (
          <TwoPane
            list={
              <List
                data={overview.items}
                keyExtractor={(item) => item.partner.id}
                renderItem={({ item }) => (
                  <OverviewRow
                    item={item}
                    isSelected={item.partner.id === selectedPartnerId}
                    onPress={() => openPartner(item.partner.id)}
                  />
                )}
                ListHeaderComponent={
                  <OverviewHeader overview={overview} onSelectMonth={monthSelection.selectMonth} />
                }
                {...refreshProps}
              />
            }
            detail={
              selectedPartnerId && (
                <View className="flex-1 gap-3 px-6 pb-1 pt-5">
                  <PartnerMonthView partnerId={selectedPartnerId} month={overview.month} />
                </View>
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
