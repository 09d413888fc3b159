import * as Location from 'expo-location';

import type { LocationAdapter } from '../types';
import { toPermissionStatus } from './permission';

export const location: LocationAdapter = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),

  watchPosition(onFix, onError) {
    const pendingSubscription = Location.watchPositionAsync(
      // A stationary tablet must still receive fixes as their accuracy improves.
      { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 },
      ({ coords: { latitude, longitude, accuracy } }) => onFix({ latitude, longitude, accuracy }),
      onError,
    ).catch(() => {
      onError();
      return null;
    });
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
