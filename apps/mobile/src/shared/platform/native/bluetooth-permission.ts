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

function toAndroidStatus(results: string[]): PermissionStatus {
  if (results.includes('never_ask_again')) return 'blocked';
  return results.includes('denied') ? 'denied' : 'granted';
}

/** `check` does not tell a refused permission from one that was never requested. */
let ungrantedStatus: PermissionStatus = 'undetermined';

export const androidPermission: PermissionAdapter = {
  async getPermission() {
    const grants = await Promise.all(
      listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    return grants.every(Boolean) ? 'granted' : ungrantedStatus;
  },
  async requestPermission() {
    const results = await PermissionsAndroid.requestMultiple(listAndroidPermissions());
    const status = toAndroidStatus(Object.values(results));
    ungrantedStatus = status === 'granted' ? 'undetermined' : status;
    return status;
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
