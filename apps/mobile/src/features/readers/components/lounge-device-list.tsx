import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/shared/api';
import {
  IconButton,
  IconTile,
  ListRow,
  ListSkeleton,
  QueryState,
  Section,
  Text,
} from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useNow } from '@/store';

import { useBluetoothReader } from '../lib/reader-context';
import type { LoungeDevices } from '../lib/use-lounge-devices';

export function LoungeDeviceList({ query, removeDevice }: LoungeDevices) {
  const { t } = useTranslation('readers');
  const { formatAge } = useFormatters();
  const now = useNow();
  const { pairedReader } = useBluetoothReader();
  const isOtherDevice = ({ bleId }: Device) => bleId !== pairedReader?.bleId;

  return (
    <Section title={t('lounge.title')} className="gap-2">
      <QueryState
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
        isEmpty={(devices) => !devices.some(isOtherDevice)}
        empty={<Text color="muted">{t('lounge.empty')}</Text>}
      >
        {(devices) =>
          devices
            .filter(isOtherDevice)
            .map((device) => (
              <ListRow
                key={device.id}
                leading={<IconTile icon={ScanBarcode} tone="neutral" />}
                title={device.name}
                subtitle={t('lounge.lastSeen', { age: formatAge(device.lastSeen, now) })}
                trailing={
                  <IconButton
                    icon={X}
                    variant="ghost"
                    label={t('lounge.removeNamed', { name: device.name })}
                    onPress={() => removeDevice(device)}
                  />
                }
              />
            ))
        }
      </QueryState>
    </Section>
  );
}
