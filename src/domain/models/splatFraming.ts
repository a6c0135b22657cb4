import type { SplatFormat } from './splatFile';

export type Vector = [x: number, y: number, z: number];

/** The conventions in use, with the rotation about X that turns each to +Y. No format records its own. */
export const UP_AXES = [
  { name: '-y', rotationX: Math.PI },
  { name: '+y', rotationX: 0 },
  { name: '+z', rotationX: -Math.PI / 2 },
  { name: '-z', rotationX: Math.PI / 2 },
] as const;

/** Training leaves stray splats for the sky and the distance, far outside the subject. */
const OUTLIER_FRACTION = 0.03;

interface Framing {
  center: Vector;
  radius: number;
  /** Into UP_AXES. */
  upAxisIndex: number;
}

/** The sphere that holds the subject. A site is flat, so a model that is thinnest along Z has Z up. */
export function computeFraming(positions: readonly Vector[], format: SplatFormat): Framing {
  const finitePositions = positions.filter((position) => position.every(Number.isFinite));
  if (finitePositions.length === 0) throw new RangeError('positions has no finite element');
  const outlierCount = Math.floor(finitePositions.length * OUTLIER_FRACTION);
  const ranges = [0, 1, 2].map((axis) => {
    const values = Float64Array.from(finitePositions, (position) => position[axis]).sort();
    return [values[outlierCount], values[values.length - 1 - outlierCount]];
  });
  const [sizeX, sizeY, sizeZ] = ranges.map(([minimum, maximum]) => maximum - minimum);
  const defaultAxis = format === 'spz' ? '+y' : '-y';
  const upAxis = sizeZ < Math.min(sizeX, sizeY) / 2 ? '+z' : defaultAxis;
  return {
    center: ranges.map(([minimum, maximum]) => (minimum + maximum) / 2) as Vector,
    radius: Math.hypot(sizeX, sizeY, sizeZ) / 2 || 1,
    upAxisIndex: UP_AXES.findIndex(({ name }) => name === upAxis),
  };
}
