import Camera from 'lucide-react-native/icons/camera';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';

import { useBluetoothReader } from '@/features/readers/lib/reader-context';
import { SegmentedControl } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import {
  selectHasDownloadFailure,
  selectIsOnline,
  selectSettings,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
} from '@/store';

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
      className="shrink"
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

/** Replaces the scanner until the first sync, because an empty cache would refuse everyone. */
export function NotSyncedPane() {
  const { t } = useTranslation('desk');
  const isOnline = useAppSelector(selectIsOnline);
  const hasDownloadFailure = useAppSelector(selectHasDownloadFailure);
  const openTab = useOpenTab();
  const isLoading = isOnline && !hasDownloadFailure;
  const failureMessage = t(isOnline ? 'notSynced.failedMessage' : 'notSynced.message');
  return (
    <ViewfinderMessage
      icon={isLoading ? CloudDownload : CloudOff}
      title={t(isLoading ? 'notSynced.loadingTitle' : 'notSynced.title')}
      message={isLoading ? t('notSynced.loadingMessage') : failureMessage}
      action={{ label: t('notSynced.action'), onPress: () => openTab('/sync') }}
    />
  );
}
