import { normalizeDegrees, RADIANS_PER_DEGREE } from '../../geometry/plane';
import { countArcSegments } from '../tessellation';
import type { SxfClothoid, SxfEllipse, SxfPosition, SxfSpline, SxfSweep } from './sxfModel';

export interface SxfPath {
  xs: number[];
  ys: number[];
}

const SEGMENTS_PER_BEZIER = 8;
const CLOTHOID_SEGMENT_COUNT = 64;
const CLOTHOID_TERM_COUNT = 60;
/** Radians written with 15 digits differ from a whole turn by about 1e-13 degrees. */
const ANGLE_TOLERANCE_DEGREES = 1e-9;

/** Equal angles are a whole turn. */
export function computeSweep(fromAngle: number, toAngle: number, isClockwise: boolean): SxfSweep {
  const sweepAngle = normalizeDegrees(isClockwise ? fromAngle - toAngle : toAngle - fromAngle);
  const isWholeTurn = Math.min(sweepAngle, 360 - sweepAngle) < ANGLE_TOLERANCE_DEGREES;
  return {
    startAngle: normalizeDegrees(isClockwise ? toAngle : fromAngle),
    sweepAngle: isWholeTurn ? 360 : sweepAngle,
  };
}

/** Samples a curve that is defined in the axes of `origin`. */
function samplePath(
  origin: SxfPosition & { angle: number },
  segmentCount: number,
  evaluate: (fraction: number) => SxfPosition,
): SxfPath {
  const cosine = Math.cos(origin.angle * RADIANS_PER_DEGREE);
  const sine = Math.sin(origin.angle * RADIANS_PER_DEGREE);
  const path: SxfPath = { xs: [], ys: [] };
  for (let index = 0; index <= segmentCount; index += 1) {
    const { x, y } = evaluate(index / segmentCount);
    path.xs.push(origin.x + x * cosine - y * sine);
    path.ys.push(origin.y + x * sine + y * cosine);
  }
  return path;
}

export function tessellateEllipse(ellipse: SxfEllipse): SxfPath {
  const { radiusX, radiusY, startAngle, sweepAngle } = ellipse;
  // Whole degrees make the count the same for an angle in degrees (SFC) and in rounded radians (P21).
  const sweepRadians = Math.round(sweepAngle) * RADIANS_PER_DEGREE;
  return samplePath(
    ellipse,
    countArcSegments(Math.max(radiusX, radiusY) / 1000, sweepRadians),
    (fraction) => {
      const radians = (startAngle + ((sweepAngle * fraction) % 360)) * RADIANS_PER_DEGREE;
      return { x: radiusX * Math.cos(radians), y: radiusY * Math.sin(radians) };
    },
  );
}

/** x + iy = L Σ (iτ)ⁿ / (n! (2n + 1)), with the tangent angle τ = L² / 2A². */
export function tessellateClothoid(clothoid: SxfClothoid): SxfPath {
  const { parameter, startLength, endLength, isClockwise } = clothoid;
  return samplePath(clothoid, CLOTHOID_SEGMENT_COUNT, (fraction) => {
    const length = startLength + (endLength - startLength) * fraction;
    const tangentRadians = (length * length) / (2 * parameter * parameter);
    const sums = [0, 0];
    let term = length;
    for (let order = 0; order < CLOTHOID_TERM_COUNT && Math.abs(term) > 1e-9; order += 1) {
      sums[order % 2] += (order % 4 < 2 ? term : -term) / (2 * order + 1);
      term *= tangentRadians / (order + 1);
    }
    return { x: sums[0], y: isClockwise ? -sums[1] : sums[1] };
  });
}

function sampleBezierValues(controls: number[]): number[] {
  const values = controls.slice(0, 1);
  for (let offset = 0; offset + 3 < controls.length; offset += 3) {
    for (let index = 1; index <= SEGMENTS_PER_BEZIER; index += 1) {
      const fraction = index / SEGMENTS_PER_BEZIER;
      const rest = 1 - fraction;
      values.push(
        rest * rest * (rest * controls[offset] + 3 * fraction * controls[offset + 1]) +
          fraction * fraction * (3 * rest * controls[offset + 2] + fraction * controls[offset + 3]),
      );
    }
  }
  return values;
}

export function tessellateBezierSpline({ xs, ys }: SxfSpline): SxfPath {
  return { xs: sampleBezierValues(xs), ys: sampleBezierValues(ys) };
}
