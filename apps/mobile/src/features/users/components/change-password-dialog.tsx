import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/shared/components/form';
import { FormDialog, Text } from '@/shared/components/ui';

import { MIN_PASSWORD_LENGTH } from '../lib/field-schemas';
import { usePasswordForm } from '../lib/use-password-form';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('users');
  const { form, submitForm } = usePasswordForm(onClose);
  const { control, formState } = form;

  return (
    <FormDialog
      isVisible
      title={t('password.changeTitle')}
      isBusy={formState.isSubmitting}
      isDirty={formState.isDirty}
      error={formState.errors.root?.message}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="muted">{t('password.otherDevices')}</Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('password.current')}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { count: MIN_PASSWORD_LENGTH })}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
    </FormDialog>
  );
}
