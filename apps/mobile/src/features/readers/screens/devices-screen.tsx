import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Screen, Section } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { usePullToRefresh } from '@/shared/lib/use-refresh';

import { LoungeDeviceList } from '../components/lounge-device-list';
import { PairedReaderPanel } from '../components/paired-reader-panel';
import { PairingPanel } from '../components/pairing-panel';
import { ReaderInput } from '../components/reader-input';
import { TestReadSection } from '../components/test-read-section';
import { useBluetoothReader } from '../lib/reader-context';
import { useBluetoothAccess } from '../lib/use-bluetooth-access';
import { useLoungeDevices } from '../lib/use-lounge-devices';
import { useTestRead } from '../lib/use-test-read';

export function DevicesScreen() {
  const { t } = useTranslation('readers');
  const { isWide } = useLayout();
  const { pairedReader } = useBluetoothReader();
  const access = useBluetoothAccess();
  const loungeDevices = useLoungeDevices();
  const testRead = useTestRead();
  const refreshProps = usePullToRefresh(loungeDevices.query.refetch);

  return (
    <View className="flex-1">
      <Screen title={t('title')} {...refreshProps}>
        <View className="grow flex-row gap-6">
          <View className="flex-1 gap-6">
            <Section title={t('bluetoothReader')}>
              <Card className="mb-3 mt-1">
                {pairedReader ? (
                  <PairedReaderPanel
                    reader={pairedReader}
                    access={access}
                    onForget={loungeDevices.forgetPairedReader}
                  />
                ) : (
                  <PairingPanel access={access} />
                )}
              </Card>
              <Banner icon={Keyboard} message={t('wedgeHint')} />
            </Section>
            {!isWide && <TestReadSection read={testRead.read} />}
            <LoungeDeviceList {...loungeDevices} />
          </View>
          {isWide && <TestReadSection read={testRead.read} className="flex-1" />}
        </View>
      </Screen>
      <ReaderInput isEnabled={testRead.isListening} onScan={testRead.handleScan} />
    </View>
  );
}
