import { RADIANS_PER_DEGREE } from '../geometry/plane';
import { computeCrossProduct, normalizeVector, type SpaceVector } from '../geometry/spaceVector';

/** In the device's axes: x to the right, y to the top edge and z out of the screen. The rear camera faces −z. */
export interface DeviceVector {
  x: number;
  y: number;
  z: number;
}

export interface DeviceAttitude {
  /** Opposite to gravity. Its length is ignored. */
  up: DeviceVector;
  /** Only its horizontal part is used, so it can be the magnetic field. */
  magneticNorth: DeviceVector;
}

/** A steeper photo shows the ground or the sky, and a slight tilt changes its azimuth arbitrarily. */
const MAX_CAMERA_PITCH_DEGREES = 65;

const listComponents = ({ x, y, z }: DeviceVector): SpaceVector => [x, y, z];

/** The arguments are the intrinsic Z-X'-Y'' angles of the W3C Device Orientation specification, in degrees. */
export function convertEulerAngles(alpha: number, beta: number, gamma: number): DeviceAttitude {
  const angles = [alpha, beta, gamma].map((degrees) => degrees * RADIANS_PER_DEGREE);
  const [sinAlpha, sinBeta, sinGamma] = angles.map(Math.sin);
  const [cosAlpha, cosBeta, cosGamma] = angles.map(Math.cos);
  return {
    up: { x: -cosBeta * sinGamma, y: sinBeta, z: cosBeta * cosGamma },
    magneticNorth: {
      x: sinAlpha * cosGamma + cosAlpha * sinBeta * sinGamma,
      y: cosAlpha * cosBeta,
      z: sinAlpha * sinGamma - cosAlpha * sinBeta * cosGamma,
    },
  };
}

/**
 * The direction of the rear camera in whole degrees clockwise from true north, however the device is rotated about
 * that axis. Undefined if the camera points steeply up or down. `declinationDegrees` is positive to the east.
 */
export function computeCameraHeading(
  attitude: DeviceAttitude,
  declinationDegrees: number,
): number | undefined {
  const up = normalizeVector(listComponents(attitude.up));
  const east = up && normalizeVector(computeCrossProduct(listComponents(attitude.magneticNorth), up));
  if (!up || !east) return undefined;
  const north = computeCrossProduct(up, east);
  const pitch = Math.asin(-up[2]) / RADIANS_PER_DEGREE;
  const azimuth = Math.atan2(-east[2], -north[2]) / RADIANS_PER_DEGREE;
  if (Math.abs(pitch) > MAX_CAMERA_PITCH_DEGREES) return undefined;
  return Math.round(azimuth + declinationDegrees + 720) % 360;
}
