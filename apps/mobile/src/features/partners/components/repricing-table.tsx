import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RepricingPreview } from '@/shared/api';
import { DetailRow, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

export function RepricingTable({ preview }: { preview: RepricingPreview }) {
  const { t } = useTranslation('partners');
  const { formatMoney, formatNumber } = useFormatters();
  const { differences, closedVisitCount } = preview;

  return (
    <>
      {differences.map(({ currency, currentAmount, newAmount, difference }) => (
        <View key={currency} className="rounded-input bg-screen px-4">
          <DetailRow label={t('repricing.current')} value={formatMoney(currentAmount, currency)} />
          <DetailRow label={t('repricing.new')} value={formatMoney(newAmount, currency)} />
          <DetailRow label={t('repricing.difference')} hasDivider={false}>
            <Text variant="section" color="accent" isTabular>
              {(Number(difference) > 0 ? '+' : '') + formatMoney(difference, currency)}
            </Text>
          </DetailRow>
        </View>
      ))}
      {closedVisitCount > 0 && (
        <Text variant="caption" color="muted">
          {t('repricing.closed', {
            count: closedVisitCount,
            total: formatNumber(closedVisitCount),
          })}
        </Text>
      )}
    </>
  );
}
