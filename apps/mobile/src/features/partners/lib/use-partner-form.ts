import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Partner, useCreatePartnerMutation, useUpdatePartnerMutation } from '@/shared/api';
import { useServerErrors, useUnsavedChangesGuard } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';
import { useGoBack } from '@/shared/lib/use-go-back';

import { createPartnerSchema, toPartnerFormValues } from './partner-form';

/** Edits `partner`, or creates one when it is undefined. */
export function usePartnerForm(partner: Partner | undefined) {
  const { t } = useTranslation('partners');
  const router = useRouter();
  const goBack = useGoBack('/partners');
  const showSnackbar = useSnackbar();
  const [createPartner] = useCreatePartnerMutation();
  const [updatePartner] = useUpdatePartnerMutation();
  const form = useForm({
    resolver: zodResolver(createPartnerSchema(t)),
    // A cached partner may be stale: the refetched one replaces the fields not yet edited.
    values: toPartnerFormValues(partner),
    resetOptions: { keepDirtyValues: true },
  });
  const showServerError = useServerErrors(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (partnerInput) => {
    try {
      const saved = await (
        partner
          ? updatePartner({ partnerId: partner.id, partnerUpdate: partnerInput })
          : createPartner({ partnerInput })
      ).unwrap();
      allowLeaving();
      showSnackbar({ message: t('form.saved', { name: saved.name }) });
      if (partner) goBack();
      else router.replace(`/partners/${saved.id}`);
    } catch (error) {
      showServerError(error, { messages: t('form.serverErrors', { returnObjects: true }) });
    }
  });

  return { form, submitForm };
}
