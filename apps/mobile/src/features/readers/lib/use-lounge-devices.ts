import { useTranslation } from 'react-i18next';

import { type Device, useDeleteDeviceMutation, useListDevicesQuery } from '@/shared/api';
import { useConfirm, useSnackbar } from '@/shared/components/ui';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { useRefetchOnReturn } from '@/shared/lib/use-refresh';
import { useLounge } from '@/store';

import { useBluetoothReader } from './reader-context';

/** The server's list of the readers that any desk of the lounge has paired. */
export function useLoungeDevices() {
  const { t } = useTranslation(['readers', 'common']);
  const { id: loungeId } = useLounge();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { pairedReader, forgetReader } = useBluetoothReader();
  const [deleteDevice] = useDeleteDeviceMutation();
  const query = useListDevicesQuery({ loungeId });
  useRefetchOnReturn(query.refetch);

  async function deleteRegistration({ id: deviceId }: Device) {
    const { error } = await deleteDevice({ loungeId, deviceId });
    if (error) showSnackbar({ message: getErrorMessage(error) });
  }

  async function forgetPairedReader() {
    if (!pairedReader) return;
    const isConfirmed = await confirm({
      title: t('forget.title', { name: pairedReader.name }),
      message: t('forget.message'),
      confirmLabel: t('forget.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    forgetReader();
    const device = query.data?.find(({ bleId }) => bleId === pairedReader.bleId);
    // Offline, the reader is still forgotten; its row can be removed from the list later.
    if (device) await deleteDevice({ loungeId, deviceId: device.id });
  }

  async function removeDevice(device: Device) {
    const isConfirmed = await confirm({
      title: t('lounge.removeTitle', { name: device.name }),
      message: t('lounge.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRegistration(device);
  }

  return { query, forgetPairedReader, removeDevice };
}

export type LoungeDevices = ReturnType<typeof useLoungeDevices>;
