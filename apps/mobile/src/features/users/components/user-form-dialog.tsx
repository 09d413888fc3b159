import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Lounge, User } from '@/shared/api';
import {
  ChipsField,
  EmailField,
  MultiChipsField,
  OnlineFormDialog,
  TextField,
} from '@/shared/components/form';

import { ROLES, useUserForm } from '../lib/use-user-form';

type UserFormDialogProps = {
  user: User | null;
  lounges: Lounge[];
  onSaved: (user: User) => void;
  onClose: () => void;
};

export function UserFormDialog({ user, lounges, onSaved, onClose }: UserFormDialogProps) {
  const { t } = useTranslation(['users', 'common']);
  const { form, submitForm } = useUserForm(user, lounges, onSaved);
  const { control, formState } = form;
  const [role, loungeIds] = useWatch({ control, name: ['role', 'loungeIds'] });

  return (
    <OnlineFormDialog
      title={t(user ? 'form.editTitle' : 'form.inviteTitle')}
      submitLabel={user ? undefined : t('form.send')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        maxLength={100}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EmailField control={control} name="email" label={t('form.email')} />
      <ChipsField
        control={control}
        name="role"
        label={t('form.role')}
        hint={t(`roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
      />
      {lounges.length > 0 && (
        <MultiChipsField
          control={control}
          name="loungeIds"
          label={t('form.lounges')}
          hint={t(loungeIds.length > 0 ? 'form.loungesHint' : 'form.noLoungesHint')}
          options={lounges.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </OnlineFormDialog>
  );
}
