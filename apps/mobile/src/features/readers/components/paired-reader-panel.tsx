import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, DetailRow, IconTile, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { capitalize } from '@/shared/lib/capitalize';
import { useNow } from '@/store';

import { type PairedReader, useBluetoothReader } from '../lib/reader-context';
import { STATUS_APPEARANCES } from '../lib/status-appearances';
import type { BluetoothAccess } from '../lib/use-bluetooth-access';
import { AccessErrorNotice } from './access-error-notice';

type PairedReaderPanelProps = {
  reader: PairedReader;
  access: BluetoothAccess;
  onForget: () => void;
};

export function PairedReaderPanel({ reader, access, onForget }: PairedReaderPanelProps) {
  const { t } = useTranslation('readers');
  const { formatAge } = useFormatters();
  const now = useNow();
  const { isReconnecting, reconnectReader } = useBluetoothReader();
  const { lastSeen, name, status } = reader;
  const appearance = STATUS_APPEARANCES[status];
  const isDisconnected = status === 'disconnected';

  async function reconnectWithPermission() {
    await access.requestPermission();
    await reconnectReader();
  }

  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-4" aria-live="polite">
        <IconTile {...appearance} size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="section">{name}</Text>
          <Text color="muted">{t(`paired.hints.${status}`)}</Text>
        </View>
      </View>
      <View className="border-t border-divider">
        <DetailRow label={t('paired.status')}>
          <Badge tone={appearance.tone} label={t(`paired.statuses.${status}`)} />
        </DetailRow>
        <DetailRow
          label={t('paired.lastSeen')}
          value={capitalize(formatAge(status === 'connected' ? now : lastSeen, now))}
        />
      </View>
      {isDisconnected && access.error && (
        <AccessErrorNotice error={access.error} onRequestPermission={reconnectWithPermission} />
      )}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="dangerTonal" label={t('forget.action')} onPress={onForget} />
        {isDisconnected && !access.error && (
          <Button
            icon={RotateCw}
            label={t('paired.reconnect')}
            isBusy={isReconnecting}
            onPress={reconnectWithPermission}
          />
        )}
      </View>
    </View>
  );
}
