import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillingOverviewItem } from '@/shared/api';
import { Badge, ListRow, PartnerMark } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { AmountText } from './amount-text';
import { PeriodBadge } from './period-badge';

type OverviewRowProps = { item: BillingOverviewItem; isSelected: boolean; onPress: () => void };

export function OverviewRow({ item, isSelected, onPress }: OverviewRowProps) {
  const { t } = useTranslation('billing');
  const { formatNumber } = useFormatters();
  const { partner, totals, flaggedCount, state } = item;
  const count = totals.reduce((sum, total) => sum + total.visitCount, 0);
  const hasTotals = totals.length > 0;

  return (
    <ListRow
      title={partner.name}
      subtitle={
        count > 0
          ? t('visitCount', { count, formattedCount: formatNumber(count) })
          : t(hasTotals ? 'overview.adjustmentsOnly' : 'overview.nothingToBill')
      }
      badge={
        flaggedCount > 0 ? (
          <Badge tone="warning" label={t('overview.toReview', { count: flaggedCount })} />
        ) : (
          hasTotals && <PeriodBadge state={state} />
        )
      }
      leading={<PartnerMark partner={partner} />}
      trailing={
        <View className="items-end gap-0.5">
          {totals.map(({ amount, currency }) => (
            <AmountText key={currency} amount={amount} currency={currency} />
          ))}
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
