import { computeBounds, computeDistance } from '@/domain/geometry/plane';
import { findLabelPosition, listRingSides, type Side } from '@/domain/geometry/ring';
import { computeSignedDoubleArea } from '@/domain/parcel/area';
import { formatMeters } from '@/domain/text/numbers';
import type { MapShape } from '@/types/mapContent';
import type { Label } from '../canvas/LabelLayout';
import { clipSegment, interpolatePoint } from '../canvas/paths';
import type { Viewport } from '../Viewport';

type ShapeLabel = Omit<Label, 'color' | 'opacity'>;

const SIDE_LABEL_OFFSET = 13;
/** Room for the symbols at both ends of a side. */
const SIDE_END_CLEARANCE = 16;
/** In pixels. The label of a shorter arrow would cover the names at its ends. */
const MIN_LABELLED_ARROW_LENGTH = 64;

/**
 * Along the visible part of `side` and never upside down; empty when the side is out of view. The label is above the
 * side, or outside its ring when `winding` is 1 for a clockwise ring or -1 for a counterclockwise one.
 */
function placeAlongSide(
  text: string,
  [from, to]: Side,
  viewport: Viewport,
  winding: number = 0,
): (ShapeLabel & { maxWidth: number })[] {
  const segment = clipSegment(viewport.toScreen(from), viewport.toScreen(to), viewport, 0);
  if (!segment) return [];
  const [start, end] = segment;
  const angle = Math.atan((end.top - start.top) / (end.left - start.left)) || 0;
  const { left, top } = interpolatePoint(start, end, 0.5);
  const maxWidth = Math.hypot(end.left - start.left, end.top - start.top) - SIDE_END_CLEARANCE;
  const isUpsideDown =
    (end.left - start.left) * Math.cos(angle) + (end.top - start.top) * Math.sin(angle) < 0;
  const offset = SIDE_LABEL_OFFSET * ((isUpsideDown ? -winding : winding) || 1);
  return [
    { text, angle, maxWidth, left: left + offset * Math.sin(angle), top: top - offset * Math.cos(angle) },
  ];
}

/** In ascending order of precedence. */
export function listShapeLabels(shape: MapShape, viewport: Viewport): ShapeLabel[] {
  const { label: text } = shape;
  if (shape.type === 'circle') {
    const { center, radius } = shape;
    return text ? [{ text, ...viewport.toScreen({ x: center.x + radius, y: center.y }) }] : [];
  }
  if (shape.type === 'arrow') {
    if (computeDistance(shape.from, shape.to) * viewport.pixelsPerMeter < MIN_LABELLED_ARROW_LENGTH)
      return [];
    const segment = clipSegment(viewport.toScreen(shape.from), viewport.toScreen(shape.to), viewport, 0);
    return text && segment ? [{ text, ...interpolatePoint(...segment, 0.5), symbolRadius: 8 }] : [];
  }
  const { type, positions, hasSideLengths } = shape;
  if (positions.length === 0 || (!text && !hasSideLengths)) return [];
  const sides = listRingSides(positions).slice(0, type === 'polygon' ? undefined : -1);
  const winding = type === 'polygon' && hasSideLengths ? Math.sign(computeSignedDoubleArea(positions)) : 0;
  const labels: ShapeLabel[] = hasSideLengths
    ? sides.flatMap((side) => placeAlongSide(formatMeters(computeDistance(...side)), side, viewport, winding))
    : [];
  if (!text) return labels;
  if (type === 'polygon') {
    const { min_y, max_y } = computeBounds(positions)!;
    const maxWidth = (max_y - min_y) * viewport.pixelsPerMeter * 0.8;
    return [...labels, { text, maxWidth, ...viewport.toScreen(findLabelPosition(positions)) }];
  }
  const placements = sides.flatMap((side) => placeAlongSide(text, side, viewport));
  const [longest] = placements.sort((left, right) => right.maxWidth - left.maxWidth);
  return longest ? [...labels, { ...longest, isSecondary: true }] : labels;
}
