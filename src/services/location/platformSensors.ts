import * as Location from 'expo-location';
import type { LocationSensors } from './LocationSensors';

/** A watch that fails to start, as with location services switched off, reports nothing. */
function createStopFunction(pendingSubscription: Promise<Location.LocationSubscription>): () => void {
  const subscription = pendingSubscription.catch(() => undefined);
  return () => void subscription.then((startedSubscription) => startedSubscription?.remove());
}

export const locationSensors: LocationSensors = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  watchLocation: (listener) =>
    createStopFunction(
      Location.watchPositionAsync(
        {
          accuracy: Location.Accuracy.Highest,
          timeInterval: 1000,
          distanceInterval: 0,
          // Android's dialog suspends the app, whose return starts the watch and the dialog again.
          mayShowUserSettingsDialog: false,
        },
        listener,
      ),
    ),
  // trueHeading is −1 until the phone knows its position, and with it the magnetic declination.
  watchHeading: (listener) =>
    createStopFunction(
      Location.watchHeadingAsync(({ trueHeading }) => listener(trueHeading < 0 ? undefined : trueHeading)),
    ),
};
