import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/local-time';
import { type Contract, useChangeContractPriceMutation } from '@/shared/api';
import {
  DateField,
  FieldRow,
  OnlineFormDialog,
  TextField,
  useServerErrors,
} from '@/shared/components/form';
import { useFormatters } from '@/shared/i18n';

import { createPriceChangeSchema } from '../lib/contract-form';

type PriceChangeDialogProps = {
  contract: Contract;
  earliestDay: string;
  onClose: () => void;
  onChanged: (copy: Contract) => void;
};

export function PriceChangeDialog({
  contract,
  earliestDay,
  onClose,
  onChanged,
}: PriceChangeDialogProps) {
  const { t } = useTranslation('partners');
  const { formatDay, formatDecimal } = useFormatters();
  const [changePrice] = useChangeContractPriceMutation();
  const { currency } = contract;
  const form = useForm({
    resolver: zodResolver(createPriceChangeSchema(t)),
    defaultValues: {
      visitRate: formatDecimal(contract.visitRate),
      guestFee: formatDecimal(contract.guestFee),
      currency,
      effectiveFrom: earliestDay,
    },
  });
  const { control, formState } = form;
  const showServerError = useServerErrors(form);
  const lastDay = addDays(useWatch({ control, name: 'effectiveFrom' }), -1);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const priceChange = { ...values, expectedVersion: contract.version };
      onChanged(await changePrice({ contractId: contract.id, priceChange }).unwrap());
    } catch (error) {
      showServerError(error, { messages: t('priceChange.serverErrors', { returnObjects: true }) });
    }
  });

  return (
    <OnlineFormDialog
      title={t('priceChange.title')}
      submitLabel={t('priceChange.submit')}
      onSubmit={submitForm}
      onClose={onClose}
      formState={formState}
    >
      <FieldRow>
        <TextField
          control={control}
          name="visitRate"
          label={t('priceChange.visitRate', { currency })}
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="guestFee"
          label={t('priceChange.guestFee', { currency })}
          inputMode="decimal"
        />
      </FieldRow>
      <DateField
        control={control}
        name="effectiveFrom"
        label={t('priceChange.effectiveFrom')}
        hint={t('priceChange.effect', { lastDay: formatDay(lastDay) })}
        minDay={earliestDay}
        maxDay={contract.validTo}
      />
    </OnlineFormDialog>
  );
}
