import { useEffect, useState } from 'react';

import { type NearbyDevice, usePlatform } from '@/shared/platform';

const SCAN_DURATION_MS = 15_000;

type ScanPhase = 'idle' | 'scanning' | 'finished' | 'failed';

/** Likely readers come first. Otherwise a device keeps its index, so that rows do not move. */
function addDevice(devices: NearbyDevice[], device: NearbyDevice): NearbyDevice[] {
  if (devices.some(({ bleId }) => bleId === device.bleId)) return devices;
  return [...devices, device].sort(
    (first, second) => Number(second.isLikelyReader) - Number(first.isLikelyReader),
  );
}

/** A started scan runs only while `canScan` is true. */
export function useDeviceScan(canScan: boolean) {
  const { bluetooth } = usePlatform();
  const [phase, setPhase] = useState<ScanPhase>('idle');
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const isRunning = canScan && phase === 'scanning';

  useEffect(() => {
    if (!isRunning) return undefined;
    const stopScan = bluetooth.startScan(
      (device) => setDevices((knownDevices) => addDevice(knownDevices, device)),
      () => setPhase('failed'),
    );
    const timer = setTimeout(() => setPhase('finished'), SCAN_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [bluetooth, isRunning]);

  function startScan() {
    setDevices([]);
    setPhase('scanning');
  }

  return { phase, devices, startScan, stopScan: () => setPhase('finished') };
}
