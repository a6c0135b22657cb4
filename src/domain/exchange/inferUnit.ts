import type { PlanePosition } from '@/types/primitives';
import { MAX_PLAUSIBLE_HEIGHT_METERS } from '../cad/csv/columnMapping';
import type { DrawingEntity } from '../cad/drawing';
import { computeExtent, isPlanExtent } from '../cad/drawingBounds';
import { getVertex, type Vertex } from '../cad/vertices';
import { sampleEvenly } from '../collections';
import { MAX_PLANE_COORDINATE_METERS } from '../geodesy/planeZones';
import { computeBounds, computeDistance } from '../geometry/plane';
import { computeMedian } from '../math';
import type { LengthUnit, SourceDrawing } from './readSource';

export interface UnitInference {
  unit: LengthUnit;
  /** False when the evidence is weak or contradictory. */
  isConclusive: boolean;
}

const ENTITY_SAMPLE_COUNT = 200;
const SEGMENTS_PER_ENTITY = 8;
/** In median distances from the drawing's centre. */
const OUTLIER_DISTANCE_FACTOR = 20;
/** A drawing whose centre is within this many extents of the origin has local coordinates. */
const LOCAL_ORIGIN_DISTANCE_FACTOR = 2;
/** One strong sign, or several weak ones that agree. */
const CONCLUSIVE_SCORE = 3;

/** Of a circle or an arc, its diameter. */
function listSegmentLengths(entity: DrawingEntity): number[] {
  if (entity.type === 'arc') return [2 * entity.radius];
  if (entity.type !== 'polyline') return [];
  const { vertices } = entity;
  return Array.from({ length: Math.min(SEGMENTS_PER_ENTITY, vertices.length / 3 - 1) }, (_, index) =>
    computeDistance(getVertex(vertices, index), getVertex(vertices, index + 1)),
  );
}

/** The upper quartile, since symbols and curves consist of many short segments. 0 without linework. */
function computeSegmentLength(entities: DrawingEntity[]): number {
  const lengths = sampleEvenly(entities, ENTITY_SAMPLE_COUNT).flatMap(listSegmentLengths);
  return lengths.sort((left, right) => left - right)[Math.floor(lengths.length * 0.75)] ?? 0;
}

/** Without outliers, such as a title block or a stray entity at the origin. */
function measureCore(positions: PlanePosition[]): { center: PlanePosition; extent: number } {
  const center = {
    x: computeMedian(positions.map(({ x }) => x)),
    y: computeMedian(positions.map(({ y }) => y)),
  };
  const distances = positions.map((position) => computeDistance(position, center));
  const maxDistance = OUTLIER_DISTANCE_FACTOR * computeMedian(distances);
  const corePositions = positions.filter((_, index) => distances[index] <= maxDistance);
  return { center, extent: computeExtent(computeBounds(corePositions)!) };
}

/** Positive for millimetres and negative for metres. Every threshold is in the file's own numbers. */
function scoreEvidence(source: SourceDrawing, positions: Vertex[]): number {
  const { unitHint, medianTextHeight = 0, dimensionTextHeight = 0 } = source;
  const segmentLength = computeSegmentLength(source.drawing.entities);
  const core = measureCore(positions);
  const extent = Math.max(core.extent, segmentLength);
  const isLocal = Math.hypot(core.center.x, core.center.y) <= LOCAL_ORIGIN_DISTANCE_FACTOR * extent;
  const signs: [isPresent: boolean, score: number][] = [
    // In millimetres it would be smaller than any structure, or than any lot.
    [extent < 500, -Infinity],
    [!isPlanExtent(extent, 'mm'), -2],
    // Few sites span 10 km, and few in local coordinates 2 km.
    [extent >= 10_000, 1],
    [isLocal && isPlanExtent(extent, 'mm'), 1],
    // Away from the origin, the numbers are valid plane coordinates in metres.
    [!isLocal, -1],
    // Sides of 500 m occur only in control networks and sheet indexes, and sides of 10 cm only in details.
    [segmentLength >= 500, 2],
    [segmentLength > 0 && segmentLength < 100, -3],
    // Lettering of 2.5 mm is 100 high at 1:40 in millimetres, but at 1:40,000 in metres.
    [medianTextHeight >= 100, 3],
    [medianTextHeight > 0 && medianTextHeight < 50, -3],
    // Higher than any land, unless it is a no-data value.
    [computeMedian(positions.flatMap(({ h }) => h ?? [])) > MAX_PLAUSIBLE_HEIGHT_METERS, 1],
    // A template presets these, whatever is then drawn.
    [dimensionTextHeight >= 100, 1],
    [unitHint === 'mm', 1],
    [unitHint === 'm', -1],
  ];
  return signs.reduce((sum, [isPresent, score]) => (isPresent ? sum + score : sum), 0);
}

/** The likelier unit of `source`, from the file alone. `positions` is a sample of its geometry. */
export function inferUnit(source: SourceDrawing, positions: Vertex[]): UnitInference {
  if (source.isUnitDeclared) return { unit: 'm', isConclusive: true };
  const remoteCount = positions.filter(({ x, y }) => Math.hypot(x, y) > MAX_PLANE_COORDINATE_METERS).length;
  if (remoteCount * 2 > positions.length) {
    const isMillimeter =
      isPlanExtent(computeExtent(computeBounds(positions)!), 'mm') || source.unitHint === 'mm';
    return { unit: isMillimeter ? 'mm' : 'm', isConclusive: true };
  }
  const score = scoreEvidence(source, positions);
  return { unit: score > 0 ? 'mm' : 'm', isConclusive: Math.abs(score) >= CONCLUSIVE_SCORE };
}
