import {
  type BluetoothAdapter,
  type BluetoothLinkListeners,
  type NearbyDevice,
  type PermissionAdapter,
  type RadioState,
  UnsupportedReaderError,
} from '@/shared/platform';

import { createObservable } from './observable';

/** An in-memory radio. Only devices with `isLikelyReader` have a serial service. */
export function createFakeBluetooth(permission: PermissionAdapter) {
  const radio = createObservable<RadioState>('on');
  const devices = createObservable<NearbyDevice[]>([]);
  const links = new Map<string, BluetoothLinkListeners>();

  function dropLink(bleId: string) {
    const link = links.get(bleId);
    links.delete(bleId);
    link?.onDisconnect();
  }

  const adapter: BluetoothAdapter = {
    ...permission,
    watchRadio: radio.subscribe,
    startScan: (onDiscover) =>
      devices.subscribe((nearbyDevices) => nearbyDevices.forEach((device) => onDiscover(device))),
    async connect(bleId, listeners) {
      const device = devices.getValue().find((candidate) => candidate.bleId === bleId);
      if (!device || radio.getValue() !== 'on') throw new Error(`Device ${bleId} is unreachable.`);
      if (!device.isLikelyReader) throw new UnsupportedReaderError(bleId);
      links.set(bleId, listeners);
      return { disconnect: () => void links.delete(bleId) };
    },
  };

  return {
    adapter,
    getRadioState: radio.getValue,
    setRadioState(state: RadioState) {
      radio.setValue(state);
      if (state !== 'on') [...links.keys()].forEach(dropLink);
    },
    addDevice: (device: NearbyDevice) => devices.setValue([...devices.getValue(), device]),
    removeDevice(bleId: string) {
      devices.setValue(devices.getValue().filter((device) => device.bleId !== bleId));
      dropLink(bleId);
    },
    isConnected: (bleId: string) => links.has(bleId),
    sendNotification: (bleId: string, bytes: Uint8Array) => links.get(bleId)?.onData(bytes),
  };
}

export type FakeBluetooth = ReturnType<typeof createFakeBluetooth>;
