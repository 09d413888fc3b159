import { useTranslation } from 'react-i18next';

import {
  toApiError,
  type User,
  useSendInvitationMutation,
  useSetUserActiveMutation,
} from '@/shared/api';
import { useConfirm } from '@/shared/components/ui';
import { useErrorMessage } from '@/shared/lib/use-error-message';

import { useCodeNotice } from './use-code-notice';

export function useUserActions(user: User) {
  const { t } = useTranslation('users');
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const showCodeNotice = useCodeNotice();
  const [sendInvitation, sending] = useSendInvitationMutation();
  const [setUserActive, activation] = useSetUserActiveMutation();

  function confirmReset(): Promise<boolean> {
    return confirm({
      title: t('detail.resetTitle', { name: user.name }),
      message: t('detail.resetMessage', { email: user.email }),
      confirmLabel: t('detail.resetConfirm'),
    });
  }

  function confirmDisabling(): Promise<boolean> {
    return confirm({
      title: t('detail.disableTitle', { name: user.name }),
      message: t('detail.disableMessage'),
      confirmLabel: t('detail.disable'),
      isDestructive: true,
    });
  }

  async function sendCode(): Promise<void> {
    if (user.hasPassword && !(await confirmReset())) return;
    activation.reset();
    const { data } = await sendInvitation({ userId: user.id });
    if (data) showCodeNotice(data);
  }

  async function toggleActive(): Promise<void> {
    if (user.active && !(await confirmDisabling())) return;
    sending.reset();
    await setUserActive({ userId: user.id, userActivation: { active: !user.active } });
  }

  function describeError(error: unknown): string {
    return toApiError(error).code === 'lastAdmin' ? t('detail.lastAdmin') : getErrorMessage(error);
  }

  const error = sending.error ?? activation.error;
  return {
    sendCode,
    toggleActive,
    isSending: sending.isLoading,
    isToggling: activation.isLoading,
    errorMessage: error ? describeError(error) : null,
  };
}
