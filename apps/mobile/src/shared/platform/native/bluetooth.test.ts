import { UnsupportedReaderError } from '../unsupported-reader-error';
import { bluetooth } from './bluetooth';

const NORDIC_UART_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const FFE0_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';
const BATTERY_UUID = '0000180f-0000-1000-8000-00805f9b34fb';

const mockManager = {
  onStateChange: jest.fn((listener) => {
    void Promise.resolve('PoweredOn').then(listener);
    return { remove: jest.fn() };
  }),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn().mockResolvedValue(undefined),
  connectToDevice: jest.fn(),
};

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => mockManager),
  State: { PoweredOn: 'PoweredOn', PoweredOff: 'PoweredOff' },
}));

function createCharacteristic(isNotifiable: boolean) {
  return { isNotifiable, isIndicatable: false, monitor: jest.fn(() => ({ remove: jest.fn() })) };
}

function arrangeDevice(serviceUuid = NORDIC_UART_UUID) {
  const notifying = createCharacteristic(true);
  const characteristics = async () => [createCharacteristic(false), notifying];
  const device = {
    id: 'reader-1',
    discoverAllServicesAndCharacteristics: jest.fn(),
    services: async () => [{ uuid: serviceUuid, characteristics }],
    onDisconnected: jest.fn(() => ({ remove: jest.fn() })),
    cancelConnection: jest.fn().mockResolvedValue(undefined),
  };
  mockManager.connectToDevice.mockResolvedValue(device);
  return {
    device,
    listeners: { onData: jest.fn(), onDisconnect: jest.fn() },
    notify: (...args) => notifying.monitor.mock.lastCall[0](...args),
  };
}

function scanAdvertisement(advertisement: object) {
  const onDiscover = jest.fn();
  mockManager.startDeviceScan.mockResolvedValue(undefined);
  bluetooth.startScan(onDiscover, jest.fn());
  mockManager.startDeviceScan.mock.lastCall[2](null, { id: 'reader-1', ...advertisement });
  return onDiscover;
}

test('marks a device that advertises a serial service as a likely reader', () => {
  const onDiscover = scanAdvertisement({ name: 'GateScan', rssi: -50, serviceUUIDs: [FFE0_UUID] });

  expect(onDiscover).toHaveBeenCalledWith({
    bleId: 'reader-1',
    name: 'GateScan',
    rssi: -50,
    isLikelyReader: true,
  });
});

test('skips a device without a name', () => {
  expect(scanAdvertisement({ name: null, localName: null })).not.toHaveBeenCalled();
});

test('reports a scan that cannot start', async () => {
  mockManager.startDeviceScan.mockRejectedValue(new Error('Location services are disabled'));

  const error = await new Promise((resolve) => bluetooth.startScan(jest.fn(), resolve));

  expect(error).toEqual(new Error('Location services are disabled'));
});

test.each([NORDIC_UART_UUID, FFE0_UUID])(
  'decodes the notifications of service %s',
  async (uuid) => {
    const { listeners, notify } = arrangeDevice(uuid);
    await bluetooth.connect('reader-1', listeners);

    notify(null, { value: 'TTEN' });

    expect(listeners.onData).toHaveBeenCalledWith(Uint8Array.of(0x4d, 0x31, 0x0d));
  },
);

test('disconnects from a device without a serial service', async () => {
  const { device, listeners } = arrangeDevice(BATTERY_UUID);

  await expect(bluetooth.connect('reader-1', listeners)).rejects.toThrow(UnsupportedReaderError);
  expect(device.cancelConnection).toHaveBeenCalledTimes(1);
});

test('reports one loss when the monitor fails and the device disconnects', async () => {
  const { device, listeners, notify } = arrangeDevice();
  await bluetooth.connect('reader-1', listeners);

  notify(new Error('Device was disconnected'), null);
  device.onDisconnected.mock.lastCall[0]();

  expect(listeners.onDisconnect).toHaveBeenCalledTimes(1);
});

test('reports a loss when the radio is turned off', async () => {
  const { listeners } = arrangeDevice();
  await bluetooth.connect('reader-1', listeners);

  mockManager.onStateChange.mock.lastCall[0]('PoweredOff');

  expect(listeners.onDisconnect).toHaveBeenCalledTimes(1);
});

test('reports no loss after a requested disconnect', async () => {
  const { listeners, notify } = arrangeDevice();
  const link = await bluetooth.connect('reader-1', listeners);

  link.disconnect();
  notify(new Error('Operation was cancelled'), null);

  expect(listeners.onDisconnect).not.toHaveBeenCalled();
});
