import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import { Button, Text, useConfirm } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { confirmWrite, discardWrite, useAppDispatch, useHasRole } from '@/store';
import type { QueuedWrite } from '@/store';

import { getRejectionCause, getWriteAction } from '../lib/describe-write';
import { useWriteLounge } from '../lib/use-write-lounge';
import { WriteRow } from './write-row';

export function RejectedWriteRow({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation(['sync', 'common']);
  const { isTablet } = useLayout();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isAssigned = useWriteLounge(write) !== undefined;
  // Discarding may lose a billable visit.
  const canDiscard = useHasRole('supervisor') && isAssigned;

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message', {
        write: t(`writes.${getWriteAction(write)}`),
        name: formatCustomerName(write.visit.customerName),
      }),
      confirmLabel: t('discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardWrite(write.id));
  }

  return (
    <View
      className={`gap-3 border-b border-divider pb-3 ${isTablet ? 'flex-row items-center' : ''}`}
    >
      <View className={isTablet ? 'flex-1' : undefined}>
        <WriteRow write={write} hasDivider={false} className="pb-0" />
        <Text variant="caption" weight="semibold" color="danger" className="pl-[52px]">
          {t(`rejections.${getRejectionCause(write.rejection)}`)}
        </Text>
      </View>
      <View className={`flex-row justify-end gap-2 ${isTablet ? 'pt-3' : ''}`}>
        {canDiscard && (
          <Button variant="neutral" label={t('discard.action')} onPress={requestDiscard} />
        )}
        <Button
          variant="tonal"
          icon={RotateCw}
          label={t('common:actions.retry')}
          onPress={() => void dispatch(confirmWrite(write.id))}
        />
      </View>
    </View>
  );
}
