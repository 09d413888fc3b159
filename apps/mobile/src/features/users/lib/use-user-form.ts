import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type Lounge,
  type Role,
  useInviteUserMutation,
  useLazyListUsersQuery,
  type User,
  type UserInput,
  useUpdateUserMutation,
} from '@/shared/api';
import { useEditConflict, useServerErrors } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';

import { createEmailSchema, type UsersTranslator } from './field-schemas';
import { useCodeNotice } from './use-code-notice';

export const ROLES = ['agent', 'supervisor', 'admin'] as const satisfies Role[];

function createUserSchema(t: UsersTranslator) {
  return z.object({
    name: z.string().trim().min(1, t('common:validation.required')),
    email: createEmailSchema(t),
    role: z.enum(ROLES),
    loungeIds: z.array(z.string()),
  });
}

function toUserInput({ name, email, role, loungeIds }: User): UserInput {
  return { name, email, role, loungeIds };
}

function getDefaultValues(user: User | null, lounges: Lounge[]): UserInput {
  if (user) return toUserInput(user);
  const loungeIds = lounges.length === 1 ? lounges.map((lounge) => lounge.id) : [];
  return { name: '', email: '', role: 'agent', loungeIds };
}

/** Edits `user`, or invites one when it is null. */
export function useUserForm(user: User | null, lounges: Lounge[], onSaved: (user: User) => void) {
  const { t } = useTranslation(['users', 'common']);
  const showSnackbar = useSnackbar();
  const showCodeNotice = useCodeNotice();
  const [inviteUser] = useInviteUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const [fetchUsers] = useLazyListUsersQuery();
  const form = useForm({
    resolver: zodResolver(createUserSchema(t)),
    defaultValues: getDefaultValues(user, lounges),
  });
  const showServerError = useServerErrors(form);
  const { baseline, mergeConflict } = useEditConflict(form, user, {
    errorCode: 'userChanged',
    message: t('form.conflict'),
    fetchLatest: async (userId) => (await fetchUsers().unwrap()).find(({ id }) => id === userId),
    toFormValues: toUserInput,
  });

  async function saveUser(userInput: UserInput): Promise<User> {
    if (baseline) {
      const userUpdate = { ...userInput, expectedValues: toUserInput(baseline) };
      const updatedUser = await updateUser({ userId: baseline.id, userUpdate }).unwrap();
      showSnackbar({ message: t('form.saved', { name: updatedUser.name }) });
      return updatedUser;
    }
    const invitedUser = await inviteUser({ userInput }).unwrap();
    showCodeNotice(invitedUser);
    return invitedUser;
  }

  const submitForm = form.handleSubmit(async (userInput) => {
    try {
      onSaved(await saveUser(userInput));
    } catch (error) {
      if (await mergeConflict(error)) return;
      showServerError(error, {
        fields: { lastAdmin: { name: 'role', message: t('detail.lastAdmin') } },
        messages: { emailTaken: t('form.emailTaken') },
      });
    }
  });

  return { form, submitForm };
}
