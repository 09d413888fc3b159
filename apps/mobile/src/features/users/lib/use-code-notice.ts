import { useTranslation } from 'react-i18next';

import type { User } from '@/shared/api';
import { useSnackbar } from '@/shared/components/ui';

/** Returns a function that reports whether the user's code was e-mailed. */
export function useCodeNotice(): (user: User) => void {
  const { t } = useTranslation('users');
  const showSnackbar = useSnackbar();
  return ({ email, invitation }) =>
    showSnackbar({
      message: t(invitation?.sentAt ? 'detail.codeSent' : 'detail.codeNotSent', { email }),
    });
}
