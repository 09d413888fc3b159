import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { PermissionAdapter, PermissionStatus } from '../types';
import { hasManager, waitForRadioState } from './ble-manager';

const ANDROID_12_API_LEVEL = 31;

/**
 * The manifest does not declare `neverForLocation`, so a scan needs precise location on every
 * Android version. Android 12 grants it only when approximate location is requested with it.
 */
function listAndroidPermissions(): Permission[] {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]
    : [ACCESS_FINE_LOCATION];
}

export const androidPermission: PermissionAdapter = {
  async getPermission() {
    const grants = await Promise.all(
      listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    return grants.every(Boolean) ? 'granted' : 'undetermined';
  },
  async requestPermission() {
    const results = Object.values(
      await PermissionsAndroid.requestMultiple(listAndroidPermissions()),
    );
    if (results.includes('never_ask_again')) return 'blocked';
    return results.includes('denied') ? 'denied' : 'granted';
  },
};

async function requestIosPermission(): Promise<PermissionStatus> {
  return (await waitForRadioState()) === 'unauthorized' ? 'blocked' : 'granted';
}

/** The library reports the permission only as a state of the manager, whose creation prompts. */
export const iosPermission: PermissionAdapter = {
  getPermission: async () => (hasManager() ? requestIosPermission() : 'undetermined'),
  requestPermission: requestIosPermission,
};
