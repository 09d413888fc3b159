import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/ui';

import { useBluetoothReader } from '../lib/reader-context';
import { STATUS_APPEARANCES } from '../lib/status-appearances';

export function DisconnectBanner() {
  const { t } = useTranslation(['readers', 'common']);
  const { pairedReader, isReconnecting, reconnectReader } = useBluetoothReader();
  if (pairedReader?.status !== 'disconnected') return null;

  return (
    <Banner
      {...STATUS_APPEARANCES.disconnected}
      title={t('disconnected.title', { name: pairedReader.name })}
      message={t('disconnected.message')}
      action={{
        label: t('common:actions.retry'),
        isBusy: isReconnecting,
        onPress: reconnectReader,
      }}
    />
  );
}
