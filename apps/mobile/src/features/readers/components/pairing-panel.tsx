import { useIsFocused } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner, Button, EmptyState, IconTile, ListRow, Text } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import type { NearbyDevice } from '@/shared/platform';
import { useColors } from '@/shared/theme';

import { useBluetoothReader } from '../lib/reader-context';
import type { BluetoothAccess } from '../lib/use-bluetooth-access';
import { useDeviceScan } from '../lib/use-device-scan';
import { AccessErrorNotice } from './access-error-notice';

const STRONG_SIGNAL_DBM = -70;

function NearbyDeviceRow({ device, onPair }: { device: NearbyDevice; onPair: () => void }) {
  const { t } = useTranslation('readers');
  const { candidate } = useBluetoothReader();
  const { bleId, isLikelyReader, name, rssi } = device;
  const isPairing = candidate?.bleId === bleId;

  return (
    <ListRow
      leading={
        <IconTile
          icon={isLikelyReader ? ScanBarcode : Bluetooth}
          tone={isLikelyReader ? 'accent' : 'neutral'}
        />
      }
      title={name}
      subtitle={joinDetails(
        t(isLikelyReader ? 'pairing.reader' : 'pairing.otherDevice'),
        rssi === null ? null : t(rssi >= STRONG_SIGNAL_DBM ? 'pairing.strong' : 'pairing.weak'),
      )}
      trailing={
        <Button
          variant={isLikelyReader ? 'primary' : 'neutral'}
          label={t('pairing.pair')}
          accessibilityLabel={t('pairing.pairNamed', { name })}
          isBusy={isPairing}
          isDisabled={candidate !== null && !isPairing}
          onPress={onPair}
        />
      }
      hasDivider={false}
      className="border-t border-divider"
    />
  );
}

export function PairingPanel({ access }: { access: BluetoothAccess }) {
  const { t } = useTranslation('readers');
  const { accent } = useColors();
  const isFocused = useIsFocused();
  const { pairReader, pairingFailure } = useBluetoothReader();
  const { phase, devices, startScan, stopScan } = useDeviceScan(isFocused && access.isReady);
  const isScanning = phase === 'scanning';

  async function searchForReaders() {
    await access.requestPermission();
    startScan();
  }

  function pairDevice(device: NearbyDevice) {
    stopScan();
    pairReader(device);
  }

  if (access.error) {
    return <AccessErrorNotice error={access.error} onRequestPermission={searchForReaders} />;
  }
  if (!isScanning && devices.length === 0) {
    return (
      <EmptyState
        icon={BluetoothSearching}
        tone={phase === 'idle' ? 'accent' : 'warning'}
        title={t(`pairing.${phase}.title`)}
        message={t(`pairing.${phase}.message`)}
        action={{ label: t('pairing.search'), onPress: searchForReaders }}
        className="px-0 py-6"
      />
    );
  }
  return (
    <View>
      <View className="mb-2 flex-row items-center gap-3" aria-live="polite">
        {isScanning && <ActivityIndicator aria-hidden color={accent} />}
        <Text variant="label" className="flex-1">
          {isScanning ? t('pairing.searching') : t('pairing.found', { count: devices.length })}
        </Text>
        <Button
          variant="ghost"
          label={t(isScanning ? 'pairing.stop' : 'pairing.searchAgain')}
          onPress={isScanning ? stopScan : searchForReaders}
        />
      </View>
      {pairingFailure && (
        <Banner
          tone="danger"
          message={t(`pairing.failures.${pairingFailure.cause}`, { name: pairingFailure.name })}
          className="mb-3"
        />
      )}
      {devices.map((device) => (
        <NearbyDeviceRow key={device.bleId} device={device} onPair={() => pairDevice(device)} />
      ))}
    </View>
  );
}
