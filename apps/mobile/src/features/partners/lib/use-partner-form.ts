import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type PartnerOverview,
  useCreatePartnerMutation,
  useLazyGetPartnerQuery,
  useUpdatePartnerMutation,
} from '@/shared/api';
import { useEditConflict, useServerErrors, useUnsavedChangesGuard } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';
import { useGoBack } from '@/shared/lib/use-go-back';

import { createPartnerSchema, toPartnerFormValues } from './partner-form';

/** Edits `partner`, or creates one when it is undefined. */
export function usePartnerForm(partner: PartnerOverview | undefined) {
  const { t } = useTranslation('partners');
  const router = useRouter();
  const goBack = useGoBack('/partners');
  const showSnackbar = useSnackbar();
  const [createPartner] = useCreatePartnerMutation();
  const [updatePartner] = useUpdatePartnerMutation();
  const [fetchPartner] = useLazyGetPartnerQuery();
  const form = useForm({
    resolver: zodResolver(createPartnerSchema(t)),
    defaultValues: toPartnerFormValues(partner),
  });
  const showServerError = useServerErrors(form);
  const { baseline, mergeConflict } = useEditConflict(form, partner, {
    errorCode: 'partnerChanged',
    message: t('form.conflict'),
    fetchLatest: (partnerId) => fetchPartner({ partnerId }).unwrap(),
    toFormValues: toPartnerFormValues,
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (partnerInput) => {
    try {
      const saved = await (
        baseline
          ? updatePartner({
              partnerId: baseline.id,
              partnerUpdate: { ...partnerInput, expectedVersion: baseline.version },
            })
          : createPartner({ partnerInput })
      ).unwrap();
      allowLeaving();
      if (partner) {
        showSnackbar({ message: t('form.saved', { name: saved.name }) });
        goBack();
      } else {
        // No snackbar: on a phone it would cover the next screen's "Add contract" button.
        router.replace(`/partners/${saved.id}`);
      }
    } catch (error) {
      if (await mergeConflict(error)) return;
      showServerError(error, { messages: t('form.serverErrors', { returnObjects: true }) });
    }
  });

  return { form, submitForm };
}
