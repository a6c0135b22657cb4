import { computeCameraHeading, convertEulerAngles } from '@/domain/photos/cameraHeading';
import type { LocationPermission, LocationSensors } from './LocationSensors';

const REPORT_INTERVAL_MS = 1000;
const PERMISSION_PROBE_TIMEOUT_MS = 1000;
/** A browser's compass points to magnetic north, which is 5° to 10° west of true north across Japan. */
const MEAN_DECLINATION_DEGREES = -8;

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function watchOrientation(listener: (event: DeviceOrientationEvent) => void): () => void {
  window.addEventListener('deviceorientationabsolute', listener);
  return () => window.removeEventListener('deviceorientationabsolute', listener);
}

/** expo-location's web module loses its callback when the browser's watch id differs from its own, and has no compass. */
export const locationSensors: LocationSensors = {
  getPermission,
  async requestPermission() {
    const permission = await getPermission();
    if (permission !== 'undetermined') return permission;
    return new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { maximumAge: Infinity, timeout: PERMISSION_PROBE_TIMEOUT_MS },
      ),
    );
  },
  watchLocation(listener) {
    // A browser reports only changes, so a position holds until the next one or an error.
    let coords: GeolocationCoordinates | undefined;
    const reportLocation = (): void => coords && listener({ coords, timestamp: Date.now() });
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        coords = position.coords;
        reportLocation();
      },
      () => (coords = undefined),
      { enableHighAccuracy: true },
    );
    const intervalId = setInterval(reportLocation, REPORT_INTERVAL_MS);
    return () => {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(intervalId);
    };
  },
  watchHeading: (listener) =>
    watchOrientation(({ alpha }) =>
      listener(alpha === null ? undefined : (720 - alpha + MEAN_DECLINATION_DEGREES) % 360),
    ),
  watchCameraHeading: (listener) =>
    watchOrientation(({ alpha, beta, gamma }) =>
      listener(
        alpha === null || beta === null || gamma === null
          ? undefined
          : computeCameraHeading(convertEulerAngles(alpha, beta, gamma), MEAN_DECLINATION_DEGREES),
      ),
    ),
};
