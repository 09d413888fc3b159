import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryLayout } from '@/features/auth/components/entry-layout';
import { EmailField, FormError, PasswordField, TextField } from '@/shared/components/form';
import { Button } from '@/shared/components/ui';

import { MIN_PASSWORD_LENGTH } from '../lib/field-schemas';
import { useInvitationForm } from '../lib/use-invitation-form';

export function InvitationScreen() {
  const { t } = useTranslation('users');
  const router = useRouter();
  const { form, submitForm } = useInvitationForm();
  const { control, formState } = form;

  return (
    <EntryLayout title={t('invitation.title')} subtitle={t('invitation.subtitle')}>
      <EmailField control={control} name="email" label={t('form.email')} autoComplete="username" />
      <TextField
        control={control}
        name="code"
        label={t('invitation.code')}
        placeholder="XXXX-XXXX-XXXX"
        maxLength={40}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('password.new')}
        hint={t('password.hint', { count: MIN_PASSWORD_LENGTH })}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormError message={formState.errors.root?.message} />
      <Button
        size="large"
        label={t('invitation.submit')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="ghost"
        label={t('invitation.back')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </EntryLayout>
  );
}
