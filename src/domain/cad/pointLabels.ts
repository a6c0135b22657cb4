import Flatbush from 'flatbush';
import { MAX_NAME_LENGTH } from '@/types/primitives';
import { computeDistance } from '../geometry/plane';
import { scaleProgress, type Task } from '../task';
import { filterInBatches, visitInBatches } from './batches';
import type { DrawingEntity, PointEntity, TextEntity } from './drawing';
import type { DrawingBuilder } from './drawingBuilder';
import { measureTextDistances } from './textBox';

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

export interface LabelMatch<Point> {
  label: TextEntity;
  point: Point;
}

interface Candidate<Point = PointEntity> extends LabelMatch<Point> {
  isAdjacent: boolean;
  /** Other points that are about as near to the label. */
  alternativePoints: Point[];
  isNearest: boolean;
  distance: number;
  /** Shared by all candidates with the same offset from point to label. */
  offset: { occurrenceCount: number };
}

/** A text that can be a name, alone or above the point's height or coordinates. */
export function isNameLabel(entity: DrawingEntity): entity is TextEntity {
  if (entity.type !== 'text' || entity.height <= 0) return false;
  const [name, ...values] = entity.text.split('\n');
  return name.length <= MAX_NAME_LENGTH && !isMeasurement(name) && values.every(isMeasurement);
}

function isMeasurement(text: string): boolean {
  return MEASUREMENT.test(text.normalize('NFKC').trim());
}

/** Adds `label` to `consumedLabels` unless it says more than the name. */
export function namePoint(point: PointEntity, label: TextEntity, consumedLabels: Set<DrawingEntity>): void {
  [point.name] = label.text.split('\n');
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

function isUnnamedPoint(entity: DrawingEntity): entity is PointEntity {
  return entity.type === 'point' && entity.name === undefined;
}

/** Gives each unnamed point, in place, the text of the label beside it. Returns `entities` without those labels. */
export function* namePointsByLabels(entities: DrawingEntity[]): Task<DrawingEntity[]> {
  const points = yield* scaleProgress(filterInBatches(entities, isUnnamedPoint), 0, 0.1);
  if (points.length === 0) return entities;
  const labels = yield* scaleProgress(filterInBatches(entities, isNameLabel), 0.1, 0.2);
  const consumedLabels = new Set<DrawingEntity>();
  for (const { point, label } of yield* scaleProgress(matchLabels(points, labels), 0.2, 1))
    namePoint(point, label, consumedLabels);
  return entities.filter((entity) => entity.type !== 'text' || !consumedLabels.has(entity));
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
  const matchesByPoint = new Map<Point, LabelMatch<Point>>();
  const matchedLabels = new Set<TextEntity>();
  for (const candidate of yield* rankCandidates(points, labels)) {
    if (matchesByPoint.has(candidate.point) || matchedLabels.has(candidate.label)) continue;
    matchesByPoint.set(candidate.point, candidate);
    matchedLabels.add(candidate.label);
  }
  return points.flatMap((point) => matchesByPoint.get(point) ?? []);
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

function* rankCandidates<Point extends PointEntity>(
  points: Point[],
  labels: TextEntity[],
): Task<Candidate<Point>[]> {
  const spatialIndex = new Flatbush(points.length);
  for (const { x, y } of points) spatialIndex.add(x, y);
  spatialIndex.finish();

  const offsets = new Map<number, Candidate['offset']>();
  const candidates: Candidate<Point>[] = [];
  yield* visitInBatches(labels, (label) => {
    const maxDistance = label.height * MAX_STYLED_DISTANCE_IN_TEXT_HEIGHTS;
    const step = label.height / OFFSET_STEPS_PER_TEXT_HEIGHT;
    const neighbors = spatialIndex
      .neighbors(label.x, label.y, NEIGHBOR_COUNT, maxDistance)
      .map((index) => points[index]);
    const gaps = neighbors.map((point) => measureTextDistances(label, point).toBox / label.height);
    neighbors.forEach((point, rank) => {
      const key = Math.round((label.x - point.x) / step) * 0x10000 + Math.round((label.y - point.y) / step);
      const offset = offsets.get(key) ?? { occurrenceCount: 0 };
      offsets.set(key, offset);
      offset.occurrenceCount += 1;
      const distance = computeDistance(label, point);
      const isAdjacent = gaps[rank] <= MAX_DISTANCE_IN_TEXT_HEIGHTS;
      const alternativePoints = neighbors.filter(
        (_, index) => distance > 0 && index !== rank && gaps[index] < gaps[rank] + AMBIGUITY_IN_TEXT_HEIGHTS,
      );
      candidates.push({
        label,
        point,
        offset,
        distance,
        alternativePoints,
        isAdjacent,
        isNearest: isAdjacent && rank === 0,
      });
    });
  });

  // Among many hand-placed labels some offsets coincide by chance, so a style also needs a share of the labels.
  const minOccurrenceCount = Math.max(MIN_STYLE_OCCURRENCES, Math.min(labels.length, points.length) / 10);
  const minDistantCount = Math.max(minOccurrenceCount, points.length * MIN_DISTANT_STYLE_SHARE);
  const getStyleWeight = ({ offset: { occurrenceCount }, isAdjacent }: Candidate): number =>
    occurrenceCount >= (isAdjacent ? minOccurrenceCount : minDistantCount) ? occurrenceCount : 0;
  const nameLayers = findNameLayers(labels, candidates, points.length);
  const labelledPoints = new Set<PointEntity>(
    candidates.filter(({ isNearest }) => isNearest).map(({ point }) => point),
  );
  // No name is safer than the name of the next boundary marker.
  const isPlausibleName = ({ label, point, alternativePoints }: Candidate): boolean =>
    (label.layer === point.layer || nameLayers.has(label.layer)) &&
    alternativePoints.every((alternative) => labelledPoints.has(alternative));
  return candidates
    .filter(
      (candidate) => (candidate.isNearest && isPlausibleName(candidate)) || getStyleWeight(candidate) > 0,
    )
    .sort((left, right) => getStyleWeight(right) - getStyleWeight(left) || left.distance - right.distance);
}
