import { normalizeDegrees } from '../../geometry/plane';
import { computeCrossProduct, normalizeVector, type SpaceVector } from '../../geometry/spaceVector';
import type { ArcEntity, PolylineEntity } from '../drawing';
import { countArcSegments } from '../tessellation';
import { SplineFlag } from './dxfFlags';
import type { DxfScanner } from './dxfScanner';
import type { EntityParser, EntityStyle } from './entityStyles';
import { convertToWorld, readExtrusion, readObjectTransform, readVector } from './objectCoordinates';
import { createPolyline } from './parsePolylines';
import { sampleFitSpline, sampleNurbs, type AxisValues } from './splines';

const FULL_TURN_RADIANS = 2 * Math.PI;
/** Files round 2π to as few as five decimals. */
const FULL_TURN_TOLERANCE = 1e-5;
const CLOSURE_TOLERANCE = 1e-6;

/** A record, or an edge of a hatch, which uses mostly the same codes. */
type CurveGroups = Pick<DxfScanner, 'getNumber' | 'getNumbers'>;

/** ARC or CIRCLE. */
export const parseArc: EntityParser = (scanner, { layer, color }) => {
  const radius = Math.abs(scanner.getNumber(40));
  const startAngle = scanner.getNumber(50);
  const endAngle = scanner.getNumber(51, 360);
  if (radius === 0 || startAngle === endAngle) return undefined;
  const arc: ArcEntity = {
    type: 'arc',
    layer,
    color,
    x: scanner.getNumber(20),
    y: scanner.getNumber(10),
    h: scanner.getNumber(30),
    radius,
    startAngle: normalizeDegrees(startAngle),
    sweepAngle: normalizeDegrees(endAngle - startAngle) || 360,
  };
  return convertToWorld(arc, readObjectTransform(scanner));
};

/** The centre and major axis are in world coordinates; the extrusion decides only the minor axis. */
export const parseEllipse: EntityParser = (scanner, style) => {
  const end = scanner.getNumber(42, FULL_TURN_RADIANS);
  return createCurve(style, sampleEllipse(scanner, readExtrusion(scanner), scanner.getNumber(41), end));
};

export const parseSpline: EntityParser = (scanner, style) => {
  const vertices = sampleSpline(scanner, {
    degree: scanner.getNumber(71, 3),
    weights: scanner.getNumbers(41),
    isClosed: scanner.hasFlag(SplineFlag.Closed),
  });
  return vertices && createCurve(style, vertices);
};

function createCurve(style: EntityStyle, vertices: number[]): PolylineEntity | undefined {
  const isClosed = vertices
    .slice(-3)
    .every((value, axis) => Math.abs(value - vertices[axis]) < CLOSURE_TOLERANCE);
  return createPolyline(style, isClosed ? vertices.slice(0, -3) : vertices, isClosed);
}

/** Vertices from parameter `start` to `end`, both included, counterclockwise about `normal`. Equal ends are a turn. */
export function sampleEllipse(
  groups: CurveGroups,
  normal: SpaceVector,
  start: number,
  end: number,
): number[] {
  const center = readVector(groups, 10);
  const majorAxis = readVector(groups, 11);
  const minorAxis = computeCrossProduct(normal, majorAxis);
  const axisRatio = groups.getNumber(40, 1);
  const partialSweep = end - start - FULL_TURN_RADIANS * Math.floor((end - start) / FULL_TURN_RADIANS);
  const isClosed = Math.min(partialSweep, FULL_TURN_RADIANS - partialSweep) < FULL_TURN_TOLERANCE;
  const sweep = isClosed ? FULL_TURN_RADIANS : partialSweep;
  const segmentCount = countArcSegments(Math.hypot(...majorAxis), sweep);

  const vertices: number[] = [];
  for (let index = 0; index <= segmentCount; index += 1) {
    const parameter = start + (sweep * index) / segmentCount;
    const [east, north, up] = center.map(
      (value, axis) =>
        value + majorAxis[axis] * Math.cos(parameter) + minorAxis[axis] * axisRatio * Math.sin(parameter),
    );
    vertices.push(north, east, up);
  }
  return vertices;
}

/** From the control points or, without any, through the fit points. Undefined for an inconsistent curve. */
export function sampleSpline(
  groups: CurveGroups,
  { degree, weights, isClosed }: { degree: number; weights: number[]; isClosed: boolean },
): number[] | undefined {
  const controlPoints = readAxisValues(groups, 10);
  if (controlPoints[1].length > 0)
    return sampleNurbs({ degree, knots: groups.getNumbers(40), controlPoints, weights });
  const fitPoints = readAxisValues(groups, 11);
  if (isClosed) fitPoints.forEach((values) => values.push(values[0]));
  const tangents = [12, 13].map((code) => {
    const tangent = normalizeVector(readVector(groups, code));
    return tangent && [tangent[1], tangent[0], tangent[2]];
  });
  return sampleFitSpline(fitPoints, tangents);
}

function readAxisValues(groups: CurveGroups, code: number): AxisValues {
  const northings = groups.getNumbers(code + 10);
  const heights = groups.getNumbers(code + 20);
  return [northings, groups.getNumbers(code), northings.map((_, index) => heights[index] ?? 0)];
}
