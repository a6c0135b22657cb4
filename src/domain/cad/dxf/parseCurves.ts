import { normalizeDegrees } from '../../geometry/plane';
import type { ArcEntity } from '../drawing';
import { countArcSegments } from '../tessellation';
import { SplineFlag } from './dxfFlags';
import type { DxfScanner } from './dxfScanner';
import type { EntityParser } from './entityStyles';
import {
  computeCrossProduct,
  convertToWorld,
  normalizeVector,
  readExtrusion,
  readObjectTransform,
  readVector,
} from './objectCoordinates';
import { createPolyline } from './parsePolylines';
import { sampleFitSpline, sampleNurbs, type AxisValues } from './splines';

const FULL_TURN_RADIANS = 2 * Math.PI;
/** Files round 2π to as few as five decimals. */
const FULL_TURN_TOLERANCE = 1e-5;
const CLOSURE_TOLERANCE = 1e-6;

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
  const center = readVector(scanner, 10);
  const majorAxis = readVector(scanner, 11);
  const minorAxis = computeCrossProduct(readExtrusion(scanner), majorAxis);
  const axisRatio = scanner.getNumber(40, 1);
  const start = scanner.getNumber(41);
  const difference = scanner.getNumber(42, FULL_TURN_RADIANS) - start;
  const partialSweep = difference - FULL_TURN_RADIANS * Math.floor(difference / FULL_TURN_RADIANS);
  const isClosed = Math.min(partialSweep, FULL_TURN_RADIANS - partialSweep) < FULL_TURN_TOLERANCE;
  const sweep = isClosed ? FULL_TURN_RADIANS : partialSweep;
  const segmentCount = countArcSegments(Math.hypot(...majorAxis), sweep);

  const vertices: number[] = [];
  for (let index = 0; index < segmentCount + (isClosed ? 0 : 1); index += 1) {
    const parameter = start + (sweep * index) / segmentCount;
    const [east, north, up] = center.map(
      (value, axis) =>
        value + majorAxis[axis] * Math.cos(parameter) + minorAxis[axis] * axisRatio * Math.sin(parameter),
    );
    vertices.push(north, east, up);
  }
  return createPolyline(style, vertices, isClosed);
};

export const parseSpline: EntityParser = (scanner, style) => {
  const vertices = scanner.hasGroup(10) ? sampleControlPoints(scanner) : sampleFitPoints(scanner);
  if (!vertices) return undefined;
  const isClosed = vertices
    .slice(-3)
    .every((value, axis) => Math.abs(value - vertices[axis]) < CLOSURE_TOLERANCE);
  return createPolyline(style, isClosed ? vertices.slice(0, -3) : vertices, isClosed);
};

function sampleControlPoints(scanner: DxfScanner): number[] | undefined {
  return sampleNurbs({
    degree: scanner.getNumber(71, 3),
    knots: scanner.getNumbers(40),
    controlPoints: readAxisValues(scanner, 10),
    weights: scanner.getNumbers(41),
  });
}

function sampleFitPoints(scanner: DxfScanner): number[] {
  const fitPoints = readAxisValues(scanner, 11);
  if (scanner.hasFlag(SplineFlag.Closed)) fitPoints.forEach((values) => values.push(values[0]));
  const tangents = [12, 13].map((code) => {
    const tangent = normalizeVector(readVector(scanner, code));
    return tangent && [tangent[1], tangent[0], tangent[2]];
  });
  return sampleFitSpline(fitPoints, tangents);
}

function readAxisValues(scanner: DxfScanner, code: number): AxisValues {
  const northings = scanner.getNumbers(code + 10);
  const heights = scanner.getNumbers(code + 20);
  return [northings, scanner.getNumbers(code), northings.map((_, index) => heights[index] ?? 0)];
}
