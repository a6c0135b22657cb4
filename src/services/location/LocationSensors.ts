export type LocationPermission = 'undetermined' | 'granted' | 'denied';

/** The fields that expo-location and the browser's Geolocation API share. `accuracy` is in metres. */
export interface PhoneLocation {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

/** The phone's own GPS and compass. Each watch returns the function that stops it. */
export interface LocationSensors {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Reports about once per second while a position is available. */
  watchLocation(listener: (location: PhoneLocation) => void): () => void;
  /** The direction of the device's top edge, in degrees clockwise from true north; undefined while unknown. */
  watchHeading(listener: (headingDegrees: number | undefined) => void): () => void;
  /** The same for the direction in which the rear camera faces. */
  watchCameraHeading(listener: (headingDegrees: number | undefined) => void): () => void;
}
