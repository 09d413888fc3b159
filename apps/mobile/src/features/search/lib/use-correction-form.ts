import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { COMPLIMENTARY, toContractId } from '@/features/review/lib/use-contract-options';
import { useCorrectVisitMutation, type Visit } from '@/shared/api';
import { useServerErrors } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';

export const GUEST_FEE_TYPES = ['billedToPartner', 'paidAtDesk'] as const;

export function useCorrectionForm(visit: Visit, onSaved: () => void) {
  const { t } = useTranslation(['search', 'common', 'review']);
  const showSnackbar = useSnackbar();
  const [correctVisit] = useCorrectVisitMutation();
  const schema = z.object({
    customerName: z.string().trim().min(1, t('common:validation.required')),
    guestsFree: z.number(),
    guestsPaid: z.number(),
    guestFeeType: z.enum(GUEST_FEE_TYPES),
    contract: z.string(),
    reason: z.string().trim().min(1, t('common:reason.required')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    // The request carries every field, so an unedited one must follow changes made at the desk.
    resetOptions: { keepDirtyValues: true },
    values: {
      customerName: visit.customerName,
      guestsFree: visit.guestsFree,
      guestsPaid: visit.guestsPaid,
      guestFeeType: visit.guestFeeType ?? 'billedToPartner',
      contract: visit.contractId ?? COMPLIMENTARY,
      reason: '',
    },
  });
  const showServerError = useServerErrors(form);
  const hasChanges = Object.keys(form.formState.dirtyFields).some((name) => name !== 'reason');

  const submitCorrection = form.handleSubmit(async ({ contract, ...values }) => {
    if (!hasChanges) return form.setError('root', { message: t('correction.unchanged') });
    try {
      const visitCorrection = {
        ...values,
        contractId: toContractId(contract),
        expectedRevision: visit.revision,
      };
      await correctVisit({ visitId: visit.id, visitCorrection }).unwrap();
      showSnackbar({ message: t('correction.done') });
      onSaved();
    } catch (error) {
      showServerError(error, {
        fields: {
          guestAllowanceExceeded: { name: 'guestsFree', message: t('correction.overAllowance') },
        },
        messages: t('review:errors', { returnObjects: true }),
      });
    }
  });

  return { form, submitCorrection };
}
