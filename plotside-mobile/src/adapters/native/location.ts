import * as Location from 'expo-location';
import type { LocationPermissionStatus, LocationProvider } from '../location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1_000,
  // Android's dialog about network location pauses the app, which would restart the subscription.
  mayShowUserSettingsDialog: false,
};

function convertPermission(
  response: Location.LocationPermissionResponse,
): LocationPermissionStatus {
  return {
    isGranted: response.granted,
    canRequest: response.canAskAgain,
    isPrecise: response.android?.accuracy === 'fine' || response.ios?.accuracy === 'full',
  };
}

export function createNativeLocation(): LocationProvider {
  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
    isServiceEnabled: Location.hasServicesEnabledAsync,
    async watchPosition(listener) {
      // Fixes flagged `mocked` are kept: Bluetooth Classic receivers reach Android apps that way.
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        ({ coords, timestamp }) =>
          listener({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
            timestampMs: timestamp,
          }),
      );
      return () => subscription.remove();
    },
  };
}
