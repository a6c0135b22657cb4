import Flatbush from 'flatbush';
import { MAX_NAME_LENGTH } from '@/types/primitives';
import { computeDistance } from '../geometry/plane';
import type { Task } from '../task';
import { visitInBatches } from './batches';
import type { DrawingEntity, PointEntity, TextEntity } from './drawing';
import type { DrawingBuilder } from './drawingBuilder';
import { measureTextDistances } from './textBox';
import { getFirstLine } from './textLines';

/** From the label's box, since a label on the left of its point has its anchor at the far end. */
const MAX_DISTANCE_IN_TEXT_HEIGHTS = 3;
/** Up to this distance a label counts only if nearly every point has one at the same offset. */
const MAX_STYLED_DISTANCE_IN_TEXT_HEIGHTS = 10;
const MIN_DISTANT_STYLE_SHARE = 0.9;
/** Another point competes for a label if it is less than this much further from the label's box. */
const AMBIGUITY_IN_TEXT_HEIGHTS = 0.5;
const NEIGHBOR_COUNT = 4;
/** Divisible by the usual fractions of a text height, so that common offsets avoid rounding boundaries. */
const OFFSET_STEPS_PER_TEXT_HEIGHT = 120;
/** An offset between label and point that occurs this often is the drawing's label style. */
const MIN_STYLE_OCCURRENCES = 3;
/** A spot height, a length, an area or a coordinate, such as `12.34`, `(12.34)` or `H=12.3`. */
const MEASUREMENT = /^\(?(?:[A-Z]{1,3}\s*=\s*[+-]?[\d.]+|[+-]?\d+\.\d+)\s?(?:m2?)?\)?$/i;
const MEASUREMENT_SIGN = /[.=．＝]/;

export interface LabelMatch<Point> {
  label: TextEntity;
  point: Point;
}

interface Candidate<Point = PointEntity> extends LabelMatch<Point> {
  labelIndex: number;
  pointIndex: number;
  isAdjacent: boolean;
  isNearest: boolean;
  /** Of the other points that are about as near to the label. Only the nearest candidate has them. */
  alternativeIndexes?: number[];
  distance: number;
  /** Equal for candidates with the same offset from point to label. */
  offsetKey: number;
  /** The number of candidates with that offset if it is a label style, and otherwise 0. */
  styleWeight: number;
}

/** A text that can be a name, alone or above the point's height or coordinates. */
export function isNameLabel(label: TextEntity): boolean {
  const name = getFirstLine(label);
  if (label.height <= 0 || name.length > MAX_NAME_LENGTH || isMeasurement(name)) return false;
  return name === label.text || label.text.split('\n').slice(1).every(isMeasurement);
}

function isMeasurement(text: string): boolean {
  return MEASUREMENT_SIGN.test(text) && MEASUREMENT.test(text.normalize('NFKC').trim());
}

/** Adds `label` to `consumedLabels` unless it says more than the name. */
export function namePoint(point: PointEntity, label: TextEntity, consumedLabels: Set<DrawingEntity>): void {
  point.name = getFirstLine(label);
  if (point.name === label.text) consumedLabels.add(label);
}

/** Adds `entity`, unless it is the name of the point just added. File order tells coincident points apart. */
export function addEntityOrName(builder: DrawingBuilder, entity: DrawingEntity): void {
  const { entities } = builder;
  if (entity.type === 'text' && entities.length > 0) {
    const previous = entities[entities.length - 1];
    if (isUnnamedPoint(previous) && isCoincidentName(entity, previous)) {
      previous.name = entity.text;
      return;
    }
  }
  builder.addEntity(entity);
}

export function isUnnamedPoint(entity: DrawingEntity): entity is PointEntity {
  return entity.type === 'point' && entity.name === undefined;
}

/**
 * Pairs points and labels one to one, in the order of `points`. In a dense survey a label can be nearer to another
 * point than to its own, so an offset that many labels share ranks above distance.
 */
export function* matchLabels<Point extends PointEntity>(
  points: Point[],
  labels: TextEntity[],
): Task<LabelMatch<Point>[]> {
  if (points.length === 0 || labels.length === 0) return [];
  const matchesByPointIndex = new Array<LabelMatch<Point> | undefined>(points.length);
  const isLabelMatched = new Uint8Array(labels.length);
  for (const candidate of rankCandidates(yield* findCandidates(points, labels), points.length, labels)) {
    if (matchesByPointIndex[candidate.pointIndex] || isLabelMatched[candidate.labelIndex]) continue;
    matchesByPointIndex[candidate.pointIndex] = candidate;
    isLabelMatched[candidate.labelIndex] = 1;
  }
  return matchesByPointIndex.filter((match) => match !== undefined);
}

function isCoincidentName(label: TextEntity, point: PointEntity): boolean {
  const { x, y, text } = label;
  if (x !== point.x || y !== point.y || text.length > MAX_NAME_LENGTH || text.includes('\n')) return false;
  return !(MEASUREMENT.test(text) && isHeightOf(label, point));
}

/** The label is in metres, and the point in metres or millimetres. */
function isHeightOf({ text }: TextEntity, { h = NaN }: PointEntity): boolean {
  const value = parseFloat(text.slice(text.indexOf('=') + 1));
  return Math.abs(value - h) <= 0.05 || Math.abs(value - h / 1000) <= 0.05;
}

/** The layers that label most points, or whose texts mostly lie beside one. Other layers annotate other things. */
function findNameLayers(labels: TextEntity[], candidates: Candidate[], pointCount: number): Set<string> {
  const counts = new Map<string, { labelCount: number; matchCount: number }>();
  for (const { layer } of labels) {
    if (!counts.has(layer)) counts.set(layer, { labelCount: 0, matchCount: 0 });
    counts.get(layer)!.labelCount += 1;
  }
  for (const { label, isNearest } of candidates) if (isNearest) counts.get(label.layer)!.matchCount += 1;
  const nameLayers = [...counts].filter(
    ([, { labelCount, matchCount }]) => matchCount * 2 >= Math.min(labelCount, pointCount),
  );
  return new Set(nameLayers.map(([layer]) => layer));
}

function* findCandidates<Point extends PointEntity>(
  points: Point[],
  labels: TextEntity[],
): Task<Candidate<Point>[]> {
  const spatialIndex = new Flatbush(points.length);
  points.forEach(({ x, y }) => spatialIndex.add(x, y));
  spatialIndex.finish();

  const candidates: Candidate<Point>[] = [];
  yield* visitInBatches(labels, (label, labelIndex) => {
    const maxDistance = label.height * MAX_STYLED_DISTANCE_IN_TEXT_HEIGHTS;
    const step = label.height / OFFSET_STEPS_PER_TEXT_HEIGHT;
    const pointIndexes = spatialIndex.neighbors(label.x, label.y, NEIGHBOR_COUNT, maxDistance);
    let nearestGap = 0;
    for (let rank = 0; rank < pointIndexes.length; rank += 1) {
      const pointIndex = pointIndexes[rank];
      const point = points[pointIndex];
      const gap = measureTextDistances(label, point).toBox / label.height;
      const isAdjacent = gap <= MAX_DISTANCE_IN_TEXT_HEIGHTS;
      candidates.push({
        label,
        point,
        labelIndex,
        pointIndex,
        isAdjacent,
        isNearest: isAdjacent && rank === 0,
        alternativeIndexes: undefined,
        distance: computeDistance(label, point),
        offsetKey: Math.round((label.x - point.x) / step) * 0x10000 + Math.round((label.y - point.y) / step),
        styleWeight: 0,
      });
      const nearest = candidates[candidates.length - 1 - rank];
      if (rank === 0) nearestGap = gap;
      else if (nearest.distance > 0 && gap < nearestGap + AMBIGUITY_IN_TEXT_HEIGHTS)
        (nearest.alternativeIndexes ??= []).push(pointIndex);
    }
  });
  return candidates;
}

/** Sets `styleWeight`, and returns the plausible candidates from the best to the worst. */
function rankCandidates<Point extends PointEntity>(
  candidates: Candidate<Point>[],
  pointCount: number,
  labels: TextEntity[],
): Candidate<Point>[] {
  const countsByOffset = new Map<number, number>();
  const isPointLabelled = new Uint8Array(pointCount);
  candidates.forEach(({ offsetKey, isNearest, pointIndex }) => {
    countsByOffset.set(offsetKey, (countsByOffset.get(offsetKey) ?? 0) + 1);
    if (isNearest) isPointLabelled[pointIndex] = 1;
  });
  // Among many hand-placed labels some offsets coincide by chance, so a style also needs a share of the labels.
  const minOccurrenceCount = Math.max(MIN_STYLE_OCCURRENCES, Math.min(labels.length, pointCount) / 10);
  const minDistantCount = Math.max(minOccurrenceCount, pointCount * MIN_DISTANT_STYLE_SHARE);
  candidates.forEach((candidate) => {
    const occurrenceCount = countsByOffset.get(candidate.offsetKey)!;
    if (occurrenceCount >= (candidate.isAdjacent ? minOccurrenceCount : minDistantCount))
      candidate.styleWeight = occurrenceCount;
  });
  const nameLayers = findNameLayers(labels, candidates, pointCount);
  // No name is safer than the name of the next boundary marker.
  const isPlausibleName = ({ label, point, alternativeIndexes = [] }: Candidate): boolean =>
    (label.layer === point.layer || nameLayers.has(label.layer)) &&
    alternativeIndexes.every((pointIndex) => isPointLabelled[pointIndex]);
  return candidates
    .filter((candidate) => candidate.styleWeight > 0 || (candidate.isNearest && isPlausibleName(candidate)))
    .sort((left, right) => right.styleWeight - left.styleWeight || left.distance - right.distance);
}
