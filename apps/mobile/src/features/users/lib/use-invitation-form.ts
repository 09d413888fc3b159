import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAcceptInvitationMutation } from '@/shared/api';
import { useServerErrors } from '@/shared/components/form';
import { startSession, useAppDispatch } from '@/store';

import { createEmailSchema, createNewPasswordSchema, type UsersTranslator } from './field-schemas';

function createInvitationSchema(t: UsersTranslator) {
  return z.object({
    email: createEmailSchema(t),
    code: z.string().trim().min(1, t('common:validation.required')),
    password: createNewPasswordSchema(t),
  });
}

export function useInvitationForm() {
  const { t } = useTranslation(['users', 'common']);
  const { t: translateAuth } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const form = useForm({
    resolver: zodResolver(createInvitationSchema(t)),
    defaultValues: { email: '', code: '', password: '' },
  });
  const showServerError = useServerErrors(form);

  // On success the root layout's guard leaves this screen.
  const submitForm = form.handleSubmit(async (invitationAcceptance) => {
    try {
      await dispatch(startSession(await acceptInvitation({ invitationAcceptance }).unwrap()));
    } catch (error) {
      showServerError(error, {
        messages: {
          invalidCode: t('invitation.invalidCode'),
          expiredCode: t('invitation.expiredCode'),
          accountDisabled: translateAuth('errors.accountDisabled'),
        },
      });
    }
  });

  return { form, submitForm };
}
