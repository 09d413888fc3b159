import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/ui';
import { usePermission, usePlatform } from '@/shared/platform';

import { AimingFrame, ViewfinderMessage, ViewfinderToolbar } from './viewfinder';

/** The camera reports a barcode on every frame. It counts again after this long out of view. */
const REPEAT_TIMEOUT_MS = 2000;

type CameraScannerProps = {
  isRunning: boolean;
  hint: string;
  /** Shown at the start of the toolbar. */
  leading?: ReactNode;
  onScan: (text: string) => void;
};

/** The camera preview with its controls, or its permission state. It fills a `Viewfinder`. */
export function CameraScanner({ isRunning, hint, leading, onScan }: CameraScannerProps) {
  const { t } = useTranslation(['desk', 'common']);
  const { camera, system } = usePlatform();
  const { status, requestPermission } = usePermission(camera);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenAtByText = useRef(new Map<string, number>());
  const isGranted = status === 'granted';
  const allowCamera = { label: t('scan.allowCamera'), onPress: requestPermission };
  const openSettings = { label: t('common:actions.openSettings'), onPress: system.openSettings };

  function handleFrame(text: string) {
    const now = performance.now();
    const recentReads = [...lastSeenAtByText.current].filter(
      ([, seenAt]) => now - seenAt < REPEAT_TIMEOUT_MS,
    );
    lastSeenAtByText.current = new Map(recentReads).set(text, now);
    if (!recentReads.some(([recentText]) => recentText === text)) onScan(text);
  }

  return (
    <>
      {isGranted && isRunning && (
        <View style={StyleSheet.absoluteFill}>
          <camera.Scanner
            facing={facing}
            isTorchOn={isTorchOn && facing === 'back'}
            onScan={handleFrame}
          />
        </View>
      )}
      <ViewfinderToolbar leading={leading}>
        {isGranted && facing === 'back' && (
          <IconButton
            icon={Flashlight}
            variant={isTorchOn ? 'primary' : 'overlay'}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
        {isGranted && (
          <IconButton
            icon={SwitchCamera}
            variant="overlay"
            label={t('scan.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        )}
      </ViewfinderToolbar>
      {isGranted && <AimingFrame hint={hint} />}
      {status === 'undetermined' && (
        <ViewfinderMessage
          icon={Camera}
          title={t('scan.cameraRequest')}
          message={t('scan.cameraRequestHint')}
          action={allowCamera}
        />
      )}
      {(status === 'denied' || status === 'blocked') && (
        <ViewfinderMessage
          icon={CameraOff}
          title={t('scan.cameraOff')}
          message={t('scan.cameraOffHint')}
          action={status === 'denied' ? allowCamera : openSettings}
        />
      )}
    </>
  );
}
