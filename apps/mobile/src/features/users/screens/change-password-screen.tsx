import { useTranslation } from 'react-i18next';

import { FormError, PasswordField } from '@/shared/components/form';
import { Banner, Button, Screen } from '@/shared/components/ui';

import { MIN_PASSWORD_LENGTH } from '../lib/field-schemas';
import { usePasswordForm } from '../lib/use-password-form';

export function ChangePasswordScreen() {
  const { t } = useTranslation('users');
  const { form, submitForm } = usePasswordForm();
  const { control, formState } = form;

  return (
    <Screen layout="form" title={t('password.changeTitle')}>
      <PasswordField control={control} name="currentPassword" label={t('password.current')} />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { count: MIN_PASSWORD_LENGTH })}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Banner message={t('password.otherDevices')} />
      <FormError message={formState.errors.root?.message} />
      <Button
        size="large"
        label={t('password.changeTitle')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Screen>
  );
}
