import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import type { Statement, StatementAdjustment, StatementSubtotal } from '@/shared/api';
import { ListRow, Section, Stat, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import { AmountText } from './amount-text';

function SubtotalRow({ subtotal, currency }: { subtotal: StatementSubtotal; currency: string }) {
  const { t } = useTranslation('billing');
  const { formatMoney, formatNumber } = useFormatters();
  const { visitCount, guestsBilled } = subtotal;
  const visitCharge = t('statement.visitsAtRate', {
    visits: t('visitCount', { count: visitCount, formattedCount: formatNumber(visitCount) }),
    rate: formatMoney(subtotal.visitRate, currency),
  });
  const guestCharge = t('statement.guestsAtFee', {
    count: guestsBilled,
    formattedCount: formatNumber(guestsBilled),
    fee: formatMoney(subtotal.guestFee, currency),
  });

  return (
    <View accessible className="gap-0.5 border-b border-divider py-3">
      <View className="flex-row items-start gap-3">
        <Text variant="label" className="flex-1">
          {subtotal.contractName}
        </Text>
        <AmountText amount={subtotal.amount} currency={currency} />
      </View>
      <Text variant="caption" color="muted">
        {subtotal.loungeName}
      </Text>
      <Text variant="caption" color="muted">
        {guestsBilled > 0 ? `${visitCharge} + ${guestCharge}` : visitCharge}
      </Text>
    </View>
  );
}

type AdjustmentRowProps = { adjustment: StatementAdjustment; currency: string };

function AdjustmentRow({ adjustment, currency }: AdjustmentRowProps) {
  const { t } = useTranslation('billing');
  const { formatDay } = useFormatters();
  const kind = adjustment.amount.startsWith('-') ? 'credit' : 'debit';

  return (
    <ListRow
      title={joinDetails(
        t(`adjustment.kinds.${kind}`),
        formatCustomerName(adjustment.customerName),
      )}
      subtitle={joinDetails(formatDay(adjustment.visitDay, 'short'), adjustment.reason)}
      trailing={<AmountText amount={adjustment.amount} currency={currency} />}
      onPress={() => router.push(`/visits/${adjustment.visitId}`)}
    />
  );
}

export function StatementSummary({ statement }: { statement: Statement }) {
  const { t } = useTranslation('billing');
  const { formatMoney, formatNumber } = useFormatters();
  const { currency, subtotals, adjustments, guestsFree, guestsBilled } = statement;
  const guestCount = guestsFree + guestsBilled + statement.guestsPaidAtDesk;

  return (
    <>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Stat
          testID="statement-amount"
          label={t('statement.amount')}
          value={formatMoney(statement.amount, currency)}
        />
        <View className="shrink flex-row flex-wrap gap-x-8 gap-y-2">
          <Stat label={t('statement.visits')} value={formatNumber(statement.visitCount)} />
          <Stat label={t('statement.guests')} value={formatNumber(guestCount)} />
          <Stat label={t('statement.billedGuests')} value={formatNumber(guestsBilled)} />
        </View>
      </View>
      {subtotals.length > 0 && (
        <Section title={t('statement.subtotals')}>
          <View>
            {subtotals.map((subtotal) => (
              <SubtotalRow
                key={`${subtotal.loungeId}/${subtotal.contractId}/${subtotal.visitRate}/${subtotal.guestFee}`}
                subtotal={subtotal}
                currency={currency}
              />
            ))}
          </View>
        </Section>
      )}
      {adjustments.length > 0 && (
        <Section title={t('statement.adjustments')}>
          <View>
            {adjustments.map((adjustment) => (
              <AdjustmentRow key={adjustment.id} adjustment={adjustment} currency={currency} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
