import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useToday } from '@/features/lounges/lib/use-today';
import { getOneYearTerm } from '@/features/partners/lib/contract-dates';
import { useIssueVoucherBatchMutation, type VoucherBatch } from '@/shared/api';
import { useServerErrors } from '@/shared/components/form';
import { generateId, useAppDispatch } from '@/store';

const MAX_BATCH_SIZE = 500;
const MAX_USE_COUNT = 1000;

function createCountSchema(max: number, t: TFunction<'vouchers'>) {
  return z
    .string()
    .transform(Number)
    .refine(
      (count) => Number.isInteger(count) && count >= 1 && count <= max,
      t('issue.errors.count', { max }),
    );
}

function createIssueSchema(t: TFunction<'vouchers'>) {
  return z
    .object({
      voucherCount: createCountSchema(MAX_BATCH_SIZE, t),
      useCount: createCountSchema(MAX_USE_COUNT, t),
      validFrom: z.string(),
      validTo: z.string(),
    })
    .refine(({ validFrom, validTo }) => validFrom <= validTo, {
      path: ['validTo'],
      message: t('issue.errors.endsBeforeStart'),
    });
}

export function useIssueForm(partnerId: string, onIssued: (batch: VoucherBatch) => void) {
  const { t } = useTranslation('vouchers');
  const dispatch = useAppDispatch();
  const today = useToday();
  const [issueBatch] = useIssueVoucherBatchMutation();
  // One id for all attempts: a retry after a lost response must not issue a second batch.
  const [id] = useState(() => dispatch(generateId()));
  const form = useForm({
    resolver: zodResolver(createIssueSchema(t)),
    defaultValues: { voucherCount: '8', useCount: '1', ...getOneYearTerm(today) },
  });
  const showServerError = useServerErrors(form);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      onIssued(await issueBatch({ partnerId, voucherBatchCreate: { id, ...values } }).unwrap());
    } catch (error) {
      showServerError(error);
    }
  });

  return { form, submitForm };
}
