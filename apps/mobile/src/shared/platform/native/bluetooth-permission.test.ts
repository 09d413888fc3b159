import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { androidPermission, iosPermission } from './bluetooth-permission';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => ({
    onStateChange(listener) {
      void Promise.resolve('Unknown')
        .then(listener)
        .then(() => listener('Unauthorized'));
      return { remove: jest.fn() };
    },
  })),
  State: { Unauthorized: 'Unauthorized' },
}));

function arrangeAndroid(apiLevel: number, results: Record<string, string> = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results);
}

test('iOS: reading the permission does not create the manager, which would prompt', async () => {
  expect(await iosPermission.getPermission()).toBe('undetermined');
  expect(BleManager).not.toHaveBeenCalled();
});

test('iOS: a request waits for the answer to the prompt', async () => {
  expect(await iosPermission.requestPermission()).toBe('blocked');
});

test('Android 12 requests scan, connect and location', async () => {
  const requestMultiple = arrangeAndroid(31);

  await androidPermission.requestPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith([
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test('Android 11 requests only location', async () => {
  const requestMultiple = arrangeAndroid(30);

  await androidPermission.requestPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith(['android.permission.ACCESS_FINE_LOCATION']);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
])('Android: one %s result among grants is %s', async (result, expectedStatus) => {
  arrangeAndroid(31, { scan: 'granted', connect: result });

  expect(await androidPermission.requestPermission()).toBe(expectedStatus);
});

test('Android: a refusal is still reported when the app returns from the prompt', async () => {
  arrangeAndroid(31, { scan: 'never_ask_again' });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  await androidPermission.requestPermission();

  expect(await androidPermission.getPermission()).toBe('blocked');
});
