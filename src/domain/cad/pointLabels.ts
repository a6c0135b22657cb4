import Flatbush from 'flatbush';
import { MAX_NAME_LENGTH } from '@/types/primitives';
import { computeDistance } from '../geometry/plane';
import { scaleProgress, type Task } from '../task';
import { visitInBatches } from './batches';
import type { DrawingEntity, PointEntity, TextEntity } from './drawing';

const MAX_DISTANCE_IN_TEXT_HEIGHTS = 3;
const NEIGHBOR_COUNT = 4;
/** Divisible by the usual fractions of a text height, so that common offsets avoid rounding boundaries. */
const OFFSET_STEPS_PER_TEXT_HEIGHT = 120;
/** An offset between label and point that occurs this often is the drawing's label style. */
const MIN_STYLE_OCCURRENCES = 3;
/** A spot height, a length or a coordinate, such as `12.34`, `(12.34)` or `H=12.3`. */
const MEASUREMENT = /^\(?(?:[A-Z]{1,3}\s*=\s*[+-]?[\d.]+|[+-]?\d+\.\d+)m?\)?$/i;

interface Candidate {
  label: TextEntity;
  point: PointEntity;
  isNearest: boolean;
  distance: number;
  /** Shared by all candidates with the same offset from point to label. */
  offset: { occurrenceCount: number };
}

/**
 * Gives each unnamed point, in place, the text of the label beside it. Returns `entities` without those labels.
 * In a dense survey a label can be nearer to another point than to its own, so an offset that many labels share
 * ranks above distance.
 */
export function* namePointsByLabels(entities: DrawingEntity[]): Task<DrawingEntity[]> {
  const points: PointEntity[] = [];
  const labels: TextEntity[] = [];
  const remaining: DrawingEntity[] = [];
  const classifyEntity = (entity: DrawingEntity, index: number): void => {
    if (entity.type === 'point' && entity.name === undefined) points.push(entity);
    if (entity.type === 'text' && entity.text.length <= MAX_NAME_LENGTH && !entity.text.includes('\n')) {
      const point = points[points.length - 1];
      if (index > 0 && point === entities[index - 1] && isCoincidentName(entity, point)) {
        point.name = entity.text;
        points.pop();
        return;
      }
      if (entity.height > 0 && !MEASUREMENT.test(entity.text)) labels.push(entity);
    }
    remaining.push(entity);
  };
  yield* scaleProgress(visitInBatches(entities, classifyEntity), 0, 0.2);
  if (points.length === 0 || labels.length === 0) return remaining;

  const usedLabels = new Set<DrawingEntity>();
  for (const { label, point } of yield* scaleProgress(rankCandidates(points, labels), 0.2, 1)) {
    if (point.name !== undefined || usedLabels.has(label)) continue;
    point.name = label.text;
    usedLabels.add(label);
  }
  return remaining.filter((entity) => entity.type !== 'text' || !usedLabels.has(entity));
}

/** File order identifies such a label, even among coincident points. */
function isCoincidentName(label: TextEntity, point: PointEntity): boolean {
  return (
    label.x === point.x && label.y === point.y && !(MEASUREMENT.test(label.text) && isHeightOf(label, point))
  );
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

function* rankCandidates(points: PointEntity[], labels: TextEntity[]): Task<Candidate[]> {
  const spatialIndex = new Flatbush(points.length);
  for (const { x, y } of points) spatialIndex.add(x, y);
  spatialIndex.finish();

  const offsets = new Map<number, Candidate['offset']>();
  const candidates: Candidate[] = [];
  yield* visitInBatches(labels, (label) => {
    const maxDistance = label.height * MAX_DISTANCE_IN_TEXT_HEIGHTS;
    const step = label.height / OFFSET_STEPS_PER_TEXT_HEIGHT;
    spatialIndex.neighbors(label.x, label.y, NEIGHBOR_COUNT, maxDistance).forEach((pointIndex, rank) => {
      const point = points[pointIndex];
      const key = Math.round((label.x - point.x) / step) * 0x10000 + Math.round((label.y - point.y) / step);
      const offset = offsets.get(key) ?? { occurrenceCount: 0 };
      offsets.set(key, offset);
      offset.occurrenceCount += 1;
      candidates.push({
        label,
        point,
        offset,
        isNearest: rank === 0,
        distance: computeDistance(label, point),
      });
    });
  });

  // Among many hand-placed labels some offsets coincide by chance, so a style also needs a share of the labels.
  const minOccurrenceCount = Math.max(MIN_STYLE_OCCURRENCES, Math.min(labels.length, points.length) / 10);
  const getStyleWeight = ({ offset }: Candidate): number =>
    offset.occurrenceCount >= minOccurrenceCount ? offset.occurrenceCount : 0;
  const nameLayers = findNameLayers(labels, candidates, points.length);
  const isPlausibleName = ({ label, point }: Candidate): boolean =>
    label.layer === point.layer || nameLayers.has(label.layer);
  return candidates
    .filter(
      (candidate) => (candidate.isNearest && isPlausibleName(candidate)) || getStyleWeight(candidate) > 0,
    )
    .sort((left, right) => getStyleWeight(right) - getStyleWeight(left) || left.distance - right.distance);
}
