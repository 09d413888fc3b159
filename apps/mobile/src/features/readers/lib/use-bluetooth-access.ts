import { useEffect, useState } from 'react';

import { type RadioState, usePermission, usePlatform } from '@/shared/platform';

export type BluetoothAccessError = 'denied' | 'blocked' | 'off' | 'unsupported';

const RADIO_ERRORS: Record<RadioState, BluetoothAccessError | null> = {
  on: null,
  off: 'off',
  unauthorized: 'blocked',
  unsupported: 'unsupported',
};

/** The radio is watched only once the permission is granted, so that nothing prompts unasked. */
export function useBluetoothAccess() {
  const { bluetooth } = usePlatform();
  const { status, requestPermission } = usePermission(bluetooth);
  const [radioState, setRadioState] = useState<RadioState | null>(null);
  const isGranted = status === 'granted';

  useEffect(
    () => (isGranted ? bluetooth.watchRadio(setRadioState) : undefined),
    [bluetooth, isGranted],
  );

  const isRefused = status === 'denied' || status === 'blocked';
  return {
    error: isRefused ? status : radioState && RADIO_ERRORS[radioState],
    isReady: isGranted && radioState === 'on',
    requestPermission,
  };
}

export type BluetoothAccess = ReturnType<typeof useBluetoothAccess>;
