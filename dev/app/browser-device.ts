import { Platform } from 'react-native';

import { createFakeDevice, type FakeDevice } from '@/testing/fake-device';

import { createStandInReader, type StandInReader } from './stand-in-reader';

function createBrowserDevice(): FakeDevice & { reader: StandInReader } {
  const hardware = createFakeDevice(localStorage);
  const device = { ...hardware, reader: createStandInReader(hardware.bluetooth) };
  const reportConnectivity = () => device.setOnline(navigator.onLine);
  reportConnectivity();
  window.addEventListener('online', reportConnectivity);
  window.addEventListener('offline', reportConnectivity);
  device.adapters.system.hasFocusedTextInput = () =>
    document.activeElement?.matches('input, textarea') ?? false;
  // Playwright drives the device through this global.
  Object.assign(globalThis, { fakeDevice: device });
  return device;
}

/** Null in a development build on a phone or tablet, which uses its real hardware. */
export const fakeDevice = Platform.OS === 'web' ? createBrowserDevice() : null;
