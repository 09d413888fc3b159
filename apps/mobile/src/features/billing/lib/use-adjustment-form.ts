import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateBillingAdjustmentMutation, type VisitCharge } from '@/shared/api';
import { useServerErrors, useUnsavedChangesGuard } from '@/shared/components/form';
import { useConfirm, useSnackbar } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { getCurrencyPrecision, parseAmount } from '@/shared/lib/amounts';
import { useGoBack } from '@/shared/lib/use-go-back';
import { generateId, useAppDispatch } from '@/store';

export const ADJUSTMENT_KINDS = ['credit', 'debit'] as const;
const EXAMPLE_AMOUNT = 25;

function createAdjustmentSchema(
  t: TFunction<['billing', 'common']>,
  currency: string,
  example: string,
) {
  return z.object({
    kind: z.enum(ADJUSTMENT_KINDS),
    amount: z
      .string()
      .transform((text) => parseAmount(text, currency) ?? '')
      .refine((amount) => /[1-9]/.test(amount), t('adjustment.errors.amount', { example })),
    reason: z.string().trim().min(1, t('common:validation.required')),
  });
}

export function useAdjustmentForm(visitId: string, charge: VisitCharge) {
  const { t } = useTranslation(['billing', 'common']);
  const { formatDecimal, formatMoney, formatMonth } = useFormatters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const goBack = useGoBack();
  const [createAdjustment, { isLoading }] = useCreateBillingAdjustmentMutation();
  // One id for all attempts: a retry after a lost response must not add a second line.
  const [id] = useState(() => dispatch(generateId()));
  const example = formatDecimal(EXAMPLE_AMOUNT.toFixed(getCurrencyPrecision(charge.currency)));
  const form = useForm({
    resolver: zodResolver(createAdjustmentSchema(t, charge.currency, example)),
    defaultValues: { kind: 'credit' as const, amount: '', reason: '' },
  });
  const showServerError = useServerErrors(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    const month = formatMonth(charge.adjustmentMonth);
    const amount = formatMoney(values.amount, charge.currency);
    const isConfirmed = await confirm({
      title: t(`adjustment.confirmTitle.${values.kind}`, { amount }),
      message: t('adjustment.confirmMessage', { month, partner: charge.partner.name }),
      confirmLabel: t('adjustment.confirm'),
    });
    if (!isConfirmed) return;
    try {
      const saved = await createAdjustment({
        visitId,
        adjustmentInput: { id, ...values },
      }).unwrap();
      showSnackbar({
        message: t('adjustment.done', { month: formatMonth(saved.adjustmentMonth) }),
      });
      allowLeaving();
      goBack();
    } catch (error) {
      showServerError(error, {
        messages: {
          creditExceedsCharge: t('adjustment.errors.creditExceedsCharge'),
          adjustmentIdReused: t('adjustment.errors.adjustmentIdReused'),
        },
      });
    }
  });

  return {
    control: form.control,
    kind: useWatch({ control: form.control, name: 'kind' }),
    errorMessage: form.formState.errors.root?.message,
    isSaving: isLoading,
    enterFullAmount: () =>
      form.setValue('amount', formatDecimal(charge.netAmount), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    submitForm,
  };
}
