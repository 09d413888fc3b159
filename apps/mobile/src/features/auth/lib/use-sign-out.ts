import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/shared/components/ui';
import { selectSyncStatus, signOut, useAppDispatch, useAppSelector } from '@/store';

/** Signing in needs a connection, so signing out while offline asks first. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { isOnline, pendingCount } = useAppSelector(selectSyncStatus);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmOfflineSignOut(): Promise<boolean> {
    const pendingNotice = pendingCount > 0 ? t('signOut.pending', { count: pendingCount }) : '';
    return confirm({
      title: t('signOut.offlineTitle'),
      message: `${t('signOut.offlineMessage')} ${pendingNotice}`.trim(),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
  }

  async function requestSignOut(): Promise<void> {
    if (!isOnline && !(await confirmOfflineSignOut())) return;
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  return { requestSignOut, isSigningOut };
}
