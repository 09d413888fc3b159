import { Platform } from 'react-native';
import type { Characteristic, Device } from 'react-native-ble-plx';

import type { BluetoothAdapter, BluetoothLink, BluetoothLinkListeners } from '../types';
import { UnsupportedReaderError } from '../unsupported-reader-error';
import { getManager, waitForRadioState, watchRadio } from './ble-manager';
import { androidPermission, iosPermission } from './bluetooth-permission';

/** Shorter than the reconnect interval, so that attempts do not overlap. */
const CONNECTION_TIMEOUT_MS = 8000;

/** Nordic UART, then the serial services FFE0, FFF0 and 18F0, in order of preference. */
const SERIAL_SERVICE_UUIDS = [
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  '0000ffe0-0000-1000-8000-00805f9b34fb',
  '0000fff0-0000-1000-8000-00805f9b34fb',
  '000018f0-0000-1000-8000-00805f9b34fb',
];

function decodeBase64(value: string): Uint8Array {
  return Uint8Array.from(atob(value), (character) => character.charCodeAt(0));
}

async function findSerialCharacteristic(device: Device): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  for (const serviceUuid of SERIAL_SERVICE_UUIDS) {
    const service = services.find(({ uuid }) => uuid.toLowerCase() === serviceUuid);
    const characteristics = (await service?.characteristics()) ?? [];
    const characteristic = characteristics.find((item) => item.isNotifiable || item.isIndicatable);
    if (characteristic) return characteristic;
  }
  throw new UnsupportedReaderError(device.id);
}

function cancelConnection(device: Device): void {
  // The call rejects when the device has already disconnected.
  device.cancelConnection().catch(() => undefined);
}

function openLink(
  device: Device,
  characteristic: Characteristic,
  { onData, onDisconnect }: BluetoothLinkListeners,
): BluetoothLink {
  let isOpen = true;
  const disconnection = device.onDisconnected(handleLoss);
  const notifications = characteristic.monitor((error, notification) => {
    if (error) handleLoss();
    else if (isOpen && notification?.value) onData(decodeBase64(notification.value));
  });
  const unwatchRadio = watchRadio((state) => {
    if (state !== 'on') handleLoss();
  });

  function disconnect() {
    if (!isOpen) return;
    isOpen = false;
    disconnection.remove();
    notifications.remove();
    unwatchRadio();
    cancelConnection(device);
  }

  /** One loss can be reported by all three subscriptions. */
  function handleLoss() {
    if (!isOpen) return;
    disconnect();
    onDisconnect();
  }

  return { disconnect };
}

export const bluetooth: BluetoothAdapter = {
  ...(Platform.OS === 'android' ? androidPermission : iosPermission),
  watchRadio,

  startScan(onDiscover, onError) {
    const manager = getManager();
    // Many readers do not advertise their serial service, so the scan has no service filter.
    manager
      .startDeviceScan(null, null, (error, device) => {
        if (error) return onError();
        const name = (device?.localName ?? device?.name)?.trim();
        if (!device || !name) return;
        const isLikelyReader = (device.serviceUUIDs ?? []).some((uuid) =>
          SERIAL_SERVICE_UUIDS.includes(uuid.toLowerCase()),
        );
        onDiscover({ bleId: device.id, name, rssi: device.rssi, isLikelyReader });
      })
      .catch(onError);
    return () => void manager.stopDeviceScan().catch(() => undefined);
  },

  async connect(bleId, listeners) {
    await waitForRadioState();
    const device = await getManager().connectToDevice(bleId, { timeout: CONNECTION_TIMEOUT_MS });
    try {
      return openLink(device, await findSerialCharacteristic(device), listeners);
    } catch (error) {
      cancelConnection(device);
      throw error;
    }
  },
};
