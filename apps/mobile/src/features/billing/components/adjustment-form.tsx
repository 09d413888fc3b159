import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import type { VisitCharge } from '@/shared/api';
import { ChipsField, FormError, MAX_REASON_LENGTH, TextField } from '@/shared/components/form';
import { Button, DetailRow, ListRow, PartnerMark } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import { ADJUSTMENT_KINDS, useAdjustmentForm } from '../lib/use-adjustment-form';

export function AdjustmentForm({ visitId, charge }: { visitId: string; charge: VisitCharge }) {
  const { t } = useTranslation('billing');
  const { formatDay, formatMoney, formatMonth } = useFormatters();
  const { control, kind, errorMessage, isSaving, enterFullAmount, submitForm } = useAdjustmentForm(
    visitId,
    charge,
  );
  const { partner, currency, billedAmount, netAmount } = charge;
  const canCreditInFull = kind === 'credit' && Number(netAmount) > 0;

  return (
    <>
      <View>
        <ListRow
          title={formatCustomerName(charge.customerName)}
          subtitle={joinDetails(partner.name, formatDay(charge.visitDay))}
          leading={<PartnerMark partner={partner} />}
        />
        <DetailRow label={t('statement.title')} value={charge.statementNumber} />
        <DetailRow label={t('adjustment.billed')} value={formatMoney(billedAmount, currency)} />
        {netAmount !== billedAmount && (
          <DetailRow label={t('adjustment.net')} value={formatMoney(netAmount, currency)} />
        )}
      </View>
      <ChipsField
        control={control}
        name="kind"
        label={t('adjustment.kind')}
        hint={t(`adjustment.hints.${kind}`, { month: formatMonth(charge.adjustmentMonth) })}
        options={ADJUSTMENT_KINDS.map((value) => ({
          value,
          label: t(`adjustment.kinds.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="amount"
        label={t('adjustment.amount', { currency })}
        inputMode="decimal"
        trailing={
          canCreditInFull && (
            <Button variant="ghost" label={t('adjustment.fullAmount')} onPress={enterFullAmount} />
          )
        }
      />
      <TextField
        control={control}
        name="reason"
        label={t('adjustment.reason')}
        hint={t('adjustment.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        onSubmitEditing={() => submitForm()}
      />
      <FormError message={errorMessage} />
      <Button
        size="large"
        label={t(`adjustment.submit.${kind}`)}
        isBusy={isSaving}
        onPress={submitForm}
      />
    </>
  );
}
