import { computeDistance } from '../../geometry/plane';
import { createInvalidNumberError } from '../numberFields';
import { arePositionsJoined, computeSubtendedAngle, createStraightPath, type Path } from '../paths';
import { countArcSegments } from '../tessellation';
import type { Vertex } from '../vertices';
import { findChild, parseNumberAttribute, parseNumberList, type XmlElement } from '../xmlRecords';
import { readPointReference, type PointReference, type PointTable } from './pointTable';

/** A child of CoordGeom. */
export interface Segment {
  /** From start to end; for an arc, its start, end and centre. */
  references: PointReference[];
  arc?: { direction: number; length?: number };
  spiral?: Spiral;
}

/** Curvatures are positive counterclockwise. */
interface Spiral {
  length: number;
  startCurvature: number;
  endCurvature: number;
}

/** Returns undefined for a child without geometry, such as Feature. */
export function readSegment(element: XmlElement, isRing: boolean): Segment | undefined {
  const start = readPointReference(element, 'Start');
  const end = readPointReference(element, 'End');
  const { rot, radiusStart, radiusEnd } = element.attributes;
  const direction = rot === 'cw' ? -1 : 1;
  const isCurved = element.name === 'Curve' || element.name === 'Spiral';
  if (isCurved && rot !== 'cw' && rot !== 'ccw') return { references: [] };
  switch (element.name) {
    case 'Line':
      return { references: [start, end] };
    case 'IrregularLine':
      return {
        references: [start, ...readPointList(element), end].filter(({ position, name }) => position ?? name),
      };
    case 'Chain': {
      const references = element.text
        .trim()
        .split(/\s+/)
        .map((name) => ({ name }));
      return { references: isRing ? [...references, references[0]] : references };
    }
    case 'Curve':
      return {
        references: [start, end, readPointReference(element, 'Center')],
        arc: { direction, length: parseNumberAttribute(element, 'length') },
      };
    case 'Spiral': {
      // The radius of a straight end is written as INF or 0.
      const [startCurvature, endCurvature] = [radiusStart, radiusEnd].map(
        (radius) => direction / (Math.abs(Number(radius)) || Infinity),
      );
      const length = parseNumberAttribute(element, 'length') ?? 0;
      return { references: [start, end], spiral: { length, startCurvature, endCurvature } };
    }
    default:
      return undefined;
  }
}

function readPointList(element: XmlElement): PointReference[] {
  const list = findChild(element, 'PntList3D') ?? findChild(element, 'PntList2D');
  if (!list?.text) return [];
  const dimension = list.name === 'PntList3D' ? 3 : 2;
  const values = parseNumberList(list);
  if (values.length % dimension !== 0) throw createInvalidNumberError(list.text, list.line);
  return Array.from({ length: values.length / dimension }, (_, index) => {
    const [x, y, h] = values.slice(index * dimension, (index + 1) * dimension);
    return { position: { x, y, h } };
  });
}

/** Returns undefined for an incomplete segment. */
export function resolveSegment({ references, arc, spiral }: Segment, points: PointTable): Path | undefined {
  const positions = references.map((reference) => points.resolveReference(reference));
  if (positions.length < 2 || !positions.every((position) => position !== undefined)) return undefined;
  if (arc) return createArcPath(positions, arc.direction, arc.length);
  if (spiral) return createStraightPath(sampleSpiral(positions[0], positions[1], spiral));
  if (positions.length === 2) return createStraightPath(positions);
  // A point list may or may not repeat the Start and End around it.
  return createStraightPath(
    positions.filter((position, index) => index === 0 || computeDistance(position, positions[index - 1]) > 0),
  );
}

function createArcPath([start, end, center]: Vertex[], direction: number, length: number = Infinity): Path {
  if (arePositionsJoined(start, end)) {
    if (length <= computeDistance(start, center)) return createStraightPath([start, end]);
    const opposite = { x: 2 * center.x - start.x, y: 2 * center.y - start.y, h: start.h };
    return { positions: [start, opposite, end], bulges: [direction, direction] };
  }
  const angle = computeSubtendedAngle(center, start, end);
  const sweep = angle * direction >= 0 ? angle : angle + direction * 2 * Math.PI;
  return { positions: [start, end], bulges: [Math.tan(sweep / 4)] };
}

/** Integrates a clothoid by Simpson's rule, then fits it onto the chord so that both ends are exact. */
function sampleSpiral(
  start: Vertex,
  end: Vertex,
  { length, startCurvature, endCurvature }: Spiral,
): Vertex[] {
  const maxCurvature = Math.max(Math.abs(startCurvature), Math.abs(endCurvature));
  const stepCount = countArcSegments(1 / maxCurvature, length * maxCurvature);
  const computeHeading = (fraction: number): number =>
    length * fraction * (startCurvature + ((endCurvature - startCurvature) * fraction) / 2);
  const samples: Vertex[] = [];
  let left = 0;
  let forward = 0;
  for (let step = 0; step < stepCount; step += 1) {
    const [first, middle, last] = [0, 0.5, 1].map((share) => computeHeading((step + share) / stepCount));
    left += Math.sin(first) + 4 * Math.sin(middle) + Math.sin(last);
    forward += Math.cos(first) + 4 * Math.cos(middle) + Math.cos(last);
    samples.push({ x: left, y: forward });
  }
  const squaredChord = left * left + forward * forward;
  const cosine = ((end.y - start.y) * forward + (end.x - start.x) * left) / squaredChord;
  const sine = ((end.x - start.x) * forward - (end.y - start.y) * left) / squaredChord;
  const interior = samples.slice(0, -1).map(({ x, y }, index) => ({
    x: start.x + x * cosine + y * sine,
    y: start.y + y * cosine - x * sine,
    h:
      start.h === undefined || end.h === undefined
        ? undefined
        : start.h + ((end.h - start.h) * (index + 1)) / stepCount,
  }));
  return [start, ...interior, end];
}
