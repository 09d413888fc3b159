import { useTranslation } from 'react-i18next';

import { Banner, useConfirm } from '@/shared/components/ui';
import {
  discardUnreadableWrites,
  selectUnreadableWriteCount,
  useAppDispatch,
  useAppSelector,
  useHasRole,
} from '@/store';

export function UnreadableWritesBanner() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const count = useAppSelector(selectUnreadableWriteCount);
  const canDiscard = useHasRole('supervisor');

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('unreadable.discardTitle', { count }),
      message: t('unreadable.discardMessage'),
      confirmLabel: t('discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardUnreadableWrites());
  }

  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      title={t('unreadable.title', { count })}
      message={t('unreadable.message')}
      action={canDiscard ? { label: t('discard.action'), onPress: requestDiscard } : undefined}
      className="my-2"
    />
  );
}
