import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServerErrors } from '@/shared/components/form';
import { signIn, useAppDispatch } from '@/store';

function createSignInSchema(t: TFunction<['auth', 'common']>) {
  return z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email(t('common:validation.email'))),
    password: z.string().min(1, t('signIn.passwordRequired')),
  });
}

export function useSignInForm() {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });
  const showServerError = useServerErrors(form);

  // On success the root layout's guard leaves this screen.
  const submitForm = form.handleSubmit(async (credentials) => {
    try {
      await dispatch(signIn(credentials));
    } catch (error) {
      showServerError(error, {
        messages: {
          wrongCredentials: t('errors.wrongCredentials'),
          accountDisabled: t('errors.accountDisabled'),
          networkError: t('errors.connectionNeeded'),
          timeout: t('errors.connectionNeeded'),
        },
      });
    }
  });

  return { form, submitForm };
}
