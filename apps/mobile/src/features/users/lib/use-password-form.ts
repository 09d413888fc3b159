import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangePasswordMutation } from '@/shared/api';
import { useServerErrors } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';

import { createNewPasswordSchema, type UsersTranslator } from './field-schemas';

function createPasswordChangeSchema(t: UsersTranslator) {
  return z.object({
    currentPassword: z.string().min(1, t('common:validation.required')),
    newPassword: createNewPasswordSchema(t),
  });
}

export function usePasswordForm(onChanged: () => void) {
  const { t } = useTranslation(['users', 'common']);
  const showSnackbar = useSnackbar();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(createPasswordChangeSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const showServerError = useServerErrors(form);

  const submitForm = form.handleSubmit(async (passwordChange) => {
    try {
      await changePassword({ passwordChange }).unwrap();
      showSnackbar({ message: t('password.changed') });
      onChanged();
    } catch (error) {
      showServerError(error, { messages: { wrongPassword: t('password.wrong') } });
    }
  });

  return { form, submitForm };
}
