import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillingOverview } from '@/shared/api';
import { Banner, Stat } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

type OverviewHeaderProps = { overview: BillingOverview; onSelectMonth: (month: string) => void };

export function OverviewHeader({ overview, onSelectMonth }: OverviewHeaderProps) {
  const { t } = useTranslation('billing');
  const { formatMoney, formatMonth } = useFormatters();
  const { totals, earlierOpenMonth } = overview;

  return (
    <View className="gap-4 pb-3">
      {totals.length > 0 && (
        <View className="flex-row flex-wrap gap-x-8 gap-y-2">
          {totals.map(({ amount, currency }) => (
            <Stat
              key={currency}
              label={t('overview.total', { currency })}
              value={formatMoney(amount, currency)}
            />
          ))}
        </View>
      )}
      {earlierOpenMonth ? (
        <Banner
          tone="accent"
          message={t('overview.earlierOpen', { month: formatMonth(earlierOpenMonth) })}
          action={{
            label: t('overview.showEarlier'),
            onPress: () => onSelectMonth(earlierOpenMonth),
          }}
        />
      ) : null}
    </View>
  );
}
