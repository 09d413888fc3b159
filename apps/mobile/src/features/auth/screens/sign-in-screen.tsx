import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmailField, FormError, PasswordField } from '@/shared/components/form';
import { Banner, Button, Text } from '@/shared/components/ui';
import { selectSessionEndReason, useAppSelector } from '@/store';

import { EntryLayout } from '../components/entry-layout';
import { useSignInForm } from '../lib/use-sign-in-form';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const sessionEndReason = useAppSelector(selectSessionEndReason);
  const { form, submitForm } = useSignInForm();
  const { errors, isSubmitting, isSubmitted } = form.formState;

  return (
    <EntryLayout title={t('signIn.title')}>
      {sessionEndReason && !isSubmitted && (
        <Banner tone="warning" message={t(`sessionEnded.${sessionEndReason}`)} />
      )}
      <EmailField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormError message={errors.root?.message} />
      <Button size="large" label={t('signIn.submit')} isBusy={isSubmitting} onPress={submitForm} />
      <Button
        variant="ghost"
        label={t('signIn.invitation')}
        onPress={() => router.push('/invitation')}
      />
      <Text variant="caption" color="muted" className="-mt-4 text-center">
        {t('signIn.forgotPassword')}
      </Text>
    </EntryLayout>
  );
}
