import { normalizeDegrees, RADIANS_PER_DEGREE } from '../../geometry/plane';
import { computeSweep, type SxfPath } from '../sxf/curves';
import { FULL_SWEEP, type SxfPosition, type SxfShape, type SxfSweep, type SxfText } from '../sxf/sxfModel';
import type { StepEntity } from './stepGraph';
import { parseAnchorName, shiftTextPosition } from './textAnchors';

/** A CARTESIAN_POINT or a DIRECTION. */
function readVector(entity: StepEntity): SxfPosition {
  const values = entity.getNumberList(1);
  if (values.length !== 2) throw entity.createError();
  return { x: values[0], y: values[1] };
}

/** An AXIS2_PLACEMENT_2D, whose direction may be unset. */
export function readAxes(entity: StepEntity): SxfPosition & { angle: number } {
  const { x, y } = readVector(entity.getEntity(1));
  if (entity.values[2] === null) return { x, y, angle: 0 };
  const direction = readVector(entity.getEntity(2));
  return { x, y, angle: normalizeDegrees(Math.atan2(direction.y, direction.x) / RADIANS_PER_DEGREE) };
}

function toPath(positions: SxfPosition[]): SxfPath {
  return { xs: positions.map(({ x }) => x), ys: positions.map(({ y }) => y) };
}

function readPositions(entity: StepEntity, index: number): SxfPosition[] {
  return entity.getIds(index).map((id) => readVector(entity.resolveId(id)[0]));
}

/** A CIRCLE or an ELLIPSE; `sweep` is measured from the direction of its axes. */
function readConic(conic: StepEntity, sweep: SxfSweep): SxfShape {
  const { x, y, angle } = readAxes(conic.getEntity(1));
  const radius = conic.getNumber(2);
  if (conic.type === 'ELLIPSE') {
    return { type: 'ellipse', x, y, angle, radiusX: radius, radiusY: conic.getNumber(3), ...sweep };
  }
  return { type: 'arc', x, y, radius, ...sweep, startAngle: normalizeDegrees(sweep.startAngle + angle) };
}

/** A trim is a point or a parameter value. */
function readLineTrim(curve: StepEntity, index: number, line: StepEntity): SxfPosition {
  const [point] = readPositions(curve, index);
  if (point) return point;
  const origin = readVector(line.getEntity(1));
  const vector = line.getEntity(2);
  const { x, y } = readVector(vector.getEntity(1));
  const scale = (curve.getNumber(index) * vector.getNumber(2)) / Math.hypot(x, y);
  return { x: origin.x + x * scale, y: origin.y + y * scale };
}

/** In degrees. */
function readConicTrim(curve: StepEntity, index: number, conic: StepEntity): number {
  const [point] = readPositions(curve, index);
  if (!point) return curve.getNumber(index) / RADIANS_PER_DEGREE;
  const center = readAxes(conic.getEntity(1));
  const radians = Math.atan2(point.y - center.y, point.x - center.x) - center.angle * RADIANS_PER_DEGREE;
  const axisRatio = conic.type === 'ELLIPSE' ? conic.getNumber(2) / conic.getNumber(3) : 1;
  return Math.atan2(axisRatio * Math.sin(radians), Math.cos(radians)) / RADIANS_PER_DEGREE;
}

function readTrimmedCurve(curve: StepEntity): SxfShape | undefined {
  const basis = curve.getEntity(1);
  switch (basis.type) {
    case 'LINE':
      return { type: 'polyline', ...toPath([readLineTrim(curve, 2, basis), readLineTrim(curve, 3, basis)]) };
    case 'CIRCLE':
    case 'ELLIPSE': {
      const [fromAngle, toAngle] = [2, 3].map((index) => readConicTrim(curve, index, basis));
      return readConic(basis, computeSweep(fromAngle, toAngle, curve.values[4] === '.F.'));
    }
    case 'CLOTHOID':
      return {
        type: 'clothoid',
        ...readAxes(basis.getEntity(1)),
        parameter: basis.getNumber(2),
        // SXF keeps the direction code in the name.
        isClockwise: basis.getString(0) === '1' || basis.getNumber(2) < 0,
        startLength: curve.getNumber(2),
        endLength: curve.getNumber(3),
      };
    default:
      return undefined;
  }
}

function readText(literal: StepEntity): SxfText {
  const extent = literal.getEntity(6);
  const text: SxfText = {
    type: 'text',
    text: literal.getString(1),
    ...readAxes(literal.getEntity(2)),
    width: extent.getNumber(1),
    height: extent.getNumber(2),
    anchor: parseAnchorName(literal.getString(0)),
    isVertical: literal.values[4] === '.DOWN.',
  };
  return { ...text, ...shiftTextPosition(text, 'toAnchor') };
}

/** Returns undefined for geometry that the SXF model does not hold. */
export function readShape(geometry: StepEntity): SxfShape | undefined {
  switch (geometry.type) {
    case 'TRIMMED_CURVE':
      return readTrimmedCurve(geometry);
    case 'POLYLINE':
      return { type: 'polyline', ...toPath(readPositions(geometry, 1)) };
    case 'BEZIER_CURVE':
      return geometry.getNumber(1) === 3
        ? { type: 'spline', ...toPath(readPositions(geometry, 2)) }
        : undefined;
    case 'CIRCLE':
    case 'ELLIPSE':
      return readConic(geometry, FULL_SWEEP);
    case 'TEXT_LITERAL_WITH_EXTENT':
      return readText(geometry);
    case 'DEFINED_SYMBOL': {
      if (geometry.getEntity(1).type !== 'PRE_DEFINED_POINT_MARKER_SYMBOL') return undefined;
      const { x, y } = readAxes(geometry.getEntity(2).getEntity(1));
      return { type: 'marker', x, y };
    }
    default:
      return undefined;
  }
}
