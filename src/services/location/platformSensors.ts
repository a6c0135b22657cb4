import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { computeCameraHeading, type DeviceVector } from '@/domain/photos/cameraHeading';
import type { LocationSensors } from './LocationSensors';

/** expo-location's `trueHeading` until it knows the position, and with it the magnetic declination. */
const UNKNOWN_HEADING = -1;
const ATTITUDE_INTERVAL_MS = 100;
/** At rest, iOS reports gravity and Android its opposite. */
const UP_SIGN = Platform.OS === 'ios' ? -1 : 1;
/** The Earth's field is 44 to 52 µT in Japan. Outside this range a magnet or steel deflects the compass. */
const FIELD_RANGE_MICROTESLAS = { min: 35, max: 60 };

/** A watch that fails to start, as with location services switched off, reports nothing. */
function createStopFunction(pendingSubscription: Promise<Location.LocationSubscription>): () => void {
  const subscription = pendingSubscription.catch(() => undefined);
  return () => void subscription.then((startedSubscription) => startedSubscription?.remove());
}

const compassListeners = new Set<Location.LocationHeadingCallback>();
let stopCompass: (() => void) | undefined;

/** On Android a second heading watch silences the first, so all listeners share the latest one. */
function watchCompass(listener: Location.LocationHeadingCallback): () => void {
  compassListeners.add(listener);
  stopCompass?.();
  stopCompass = createStopFunction(
    Location.watchHeadingAsync((heading) => compassListeners.forEach((notify) => notify(heading))),
  );
  return () => {
    compassListeners.delete(listener);
    if (compassListeners.size > 0) return;
    stopCompass?.();
    stopCompass = undefined;
  };
}

function isEarthField({ x, y, z }: DeviceVector): boolean {
  const strength = Math.hypot(x, y, z);
  return strength >= FIELD_RANGE_MICROTESLAS.min && strength <= FIELD_RANGE_MICROTESLAS.max;
}

/** expo-location's heading is that of the top edge in portrait, so it supplies only the declination. */
function watchCameraHeading(listener: (headingDegrees: number | undefined) => void): () => void {
  let declination: number | undefined;
  let up: DeviceVector | undefined;
  const stopDeclination = watchCompass(({ trueHeading, magHeading }) => {
    declination = trueHeading === UNKNOWN_HEADING ? undefined : trueHeading - magHeading;
  });
  Accelerometer.setUpdateInterval(ATTITUDE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(ATTITUDE_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => (up = { x: UP_SIGN * x, y: UP_SIGN * y, z: UP_SIGN * z })),
    Magnetometer.addListener((field) =>
      listener(
        up && declination !== undefined && isEarthField(field)
          ? computeCameraHeading({ up, magneticNorth: field }, declination)
          : undefined,
      ),
    ),
  ];
  return () => {
    stopDeclination();
    subscriptions.forEach((subscription) => subscription.remove());
  };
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
  // Just west of north, Android's sum of magnetic heading and declination is negative.
  watchHeading: (listener) =>
    watchCompass(({ trueHeading }) =>
      listener(trueHeading === UNKNOWN_HEADING ? undefined : (trueHeading + 360) % 360),
    ),
  watchCameraHeading,
};
