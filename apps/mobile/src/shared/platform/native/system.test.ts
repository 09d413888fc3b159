import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';

import { secureStorage } from './secure-storage';
import { system } from './system';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('releasing the screen deactivates the tag that was activated', () => {
  const releaseScreen = system.keepScreenAwake();

  releaseScreen();

  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([
    jest.mocked(activateKeepAwakeAsync).mock.lastCall,
  ]);
});

test('opens the Bluetooth page of Settings on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  system.openBluetoothSettings();
  platform.restore();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
});

test('a secret is bound to this device', async () => {
  await secureStorage.setItem('refreshToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
