import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';

import { useBluetoothReader } from '@/features/readers/lib/reader-context';
import { SegmentedControl } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { selectSettings, settingsChanged, useAppDispatch, useAppSelector } from '@/store';

import { CameraScanner } from './camera-scanner';
import { ViewfinderMessage, ViewfinderToolbar } from './viewfinder';

type ScanPaneProps = { isCameraRunning: boolean; onCameraScan: (text: string) => void };

/** Readers work in both modes; reader mode only turns the camera off. */
export function ScanPane({ isCameraRunning, onCameraScan }: ScanPaneProps) {
  const { t } = useTranslation(['desk', 'readers']);
  const { isTablet } = useLayout();
  const dispatch = useAppDispatch();
  const { scanMode } = useAppSelector(selectSettings);
  const isReaderDisconnected = useBluetoothReader().pairedReader?.status === 'disconnected';
  const modeControl = (
    <SegmentedControl
      variant="overlay"
      label={t('scan.mode')}
      options={[
        { value: 'camera', label: t('scan.camera'), icon: isTablet ? Camera : undefined },
        { value: 'reader', label: t('scan.reader'), icon: isTablet ? ScanBarcode : undefined },
      ]}
      value={scanMode}
      onChange={(mode) => dispatch(settingsChanged({ scanMode: mode }))}
      className={isTablet ? 'shrink' : 'max-w-52 flex-1'}
    />
  );

  if (scanMode === 'camera') {
    return (
      <CameraScanner
        isRunning={isCameraRunning}
        hint={t('scan.hint')}
        leading={modeControl}
        onScan={onCameraScan}
      />
    );
  }
  return (
    <>
      <ViewfinderToolbar leading={modeControl} />
      <ViewfinderMessage
        icon={ScanBarcode}
        title={t(isReaderDisconnected ? 'readers:indicator.disconnected' : 'scan.readerTitle')}
        message={t('scan.hint')}
      />
    </>
  );
}
