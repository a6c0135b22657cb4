import fc from 'fast-check';
import { Euler, MathUtils, Quaternion, Vector3 } from 'three';
import { expect, it } from 'vitest';
import { computeCameraHeading, convertEulerAngles } from './cameraHeading';

// World axes: x east, y magnetic north, z up. The field is that of central Japan, in µT.
const UP = new Vector3(0, 0, 1);
const MAGNETIC_FIELD = new Vector3(0, 30, -35);
const DECLINATION = -8;

const createRotation = (axis: Vector3, degrees: number) =>
  new Quaternion().setFromAxisAngle(axis, MathUtils.degToRad(degrees));

/** What the sensors of a phone and of a browser report for a pose of the camera, computed by three.js. */
function simulateAttitudes(magneticAzimuth: number, pitch: number, roll: number) {
  const rotation = createRotation(UP, -magneticAzimuth)
    .multiply(createRotation(new Vector3(1, 0, 0), 90 + pitch))
    .multiply(createRotation(UP, roll));
  const toDeviceAxes = (vector: Vector3) => vector.clone().applyQuaternion(rotation.clone().invert());
  const { x, y, z } = new Euler().setFromQuaternion(rotation, 'ZXY');
  return [
    { up: toDeviceAxes(UP).multiplyScalar(9.8), magneticNorth: toDeviceAxes(MAGNETIC_FIELD) },
    convertEulerAngles(MathUtils.radToDeg(z), MathUtils.radToDeg(x), MathUtils.radToDeg(y)),
  ];
}

it('gives the direction of the camera in portrait, in landscape and at any angle between', () => {
  const poses = [fc.nat(359), fc.integer({ min: -64, max: 64 }), fc.nat(359)] as const;
  fc.assert(
    fc.property(...poses, (heading, pitch, roll) => {
      for (const attitude of simulateAttitudes(heading - DECLINATION, pitch, roll)) {
        expect(computeCameraHeading(attitude, DECLINATION)).toBe(heading);
      }
    }),
    { seed: 1, examples: [0, 90, 180, 270].map((roll): [number, number, number] => [0, 0, roll]) },
  );
});

it.each([-90, -66, 66, 90])('gives no direction at a pitch of %d°', (pitch) => {
  for (const attitude of simulateAttitudes(40, pitch, 0)) {
    expect(computeCameraHeading(attitude, DECLINATION)).toBeUndefined();
  }
});

it('gives no direction without a horizontal field', () => {
  const up = { x: 0, y: 1, z: 0 };
  expect(computeCameraHeading({ up, magneticNorth: { x: 0, y: -40, z: 0 } }, DECLINATION)).toBeUndefined();
});
