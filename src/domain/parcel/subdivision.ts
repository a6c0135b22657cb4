import type { PlanePosition } from '@/types/primitives';
import { AppError } from '../AppError';
import { computeOffset, computeStation, type DirectedLine } from '../geometry/directedLine';
import { computeDistance } from '../geometry/plane';
import { isSelfIntersecting, listRingSides } from '../geometry/ring';
import {
  addScaledVector,
  computeCrossProduct,
  computeDirection,
  rotateRight,
  roundPosition,
  subtractVectors,
} from '../geometry/vector';
import { computeLegalArea, computeRingArea, computeSignedDoubleArea, truncateArea } from './area';
import { roundNewCorners, roundToTargetArea } from './areaAdjustment';
import { assertSimpleRing } from './lot';
import { type Chord, type CutVertex, intersectRing, SNAP_DISTANCE_METERS, splitAlongChords } from './ringCut';

/** The side at `sideIndex` runs from the vertex at that index to the next. Lengths are metres, areas m². */
export type SubdivisionRule =
  | { method: 'two_points'; start: PlanePosition; end: PlanePosition }
  | { method: 'offset'; sideIndex: number; offset: number }
  | { method: 'area'; sideIndex: number; targetArea: number; landCategory?: string };

type Ring = readonly PlanePosition[];

const BISECTION_COUNT = 48;

/** The chosen side, directed so that the lot lies to its right. */
function getBaseLine(ring: Ring, sideIndex: number): DirectedLine {
  const side = listRingSides(ring)[sideIndex];
  const [start, end] = computeSignedDoubleArea(ring) > 0 ? side : side.reverse();
  return { origin: start, direction: computeDirection(start, end) };
}

/** The piece along the side comes first. Other arms of a concave lot that the line crosses stay uncut. */
function cutParallel(
  ring: Ring,
  sideIndex: number,
  offset: number,
): { pieces: CutVertex[][]; chords: Chord[] } {
  const { origin, direction } = getBaseLine(ring, sideIndex);
  const cut = intersectRing(ring, {
    origin: addScaledVector(origin, rotateRight(direction), offset),
    direction,
  });
  const hasBaseSide = (piece: CutVertex[]): boolean =>
    [sideIndex, (sideIndex + 1) % ring.length].every((index) =>
      piece.some(({ sourceIndex }) => sourceIndex === index),
    );
  const basePiece = splitAlongChords(cut).find(hasBaseSide) ?? [];
  const chords = cut.chords.filter((chord) => chord.every((end) => basePiece.includes(end)));
  const pieces = splitAlongChords({ ...cut, chords });
  return {
    pieces: pieces.sort((left, right) => Number(hasBaseSide(right)) - Number(hasBaseSide(left))),
    chords,
  };
}

/** Area without rounding to millimetres, which would make it a step function of the offset. */
function computeUnroundedArea(ring: Ring): number {
  const sides = listRingSides(ring.map((vertex) => subtractVectors(vertex, ring[0])));
  return Math.abs(sides.reduce((sum, [start, end]) => sum + computeCrossProduct(start, end), 0)) / 2;
}

function cutToArea(ring: Ring, rule: Extract<SubdivisionRule, { method: 'area' }>): CutVertex[][] {
  const { sideIndex, targetArea, landCategory } = rule;
  const totalArea = computeLegalArea(ring);
  if (!(targetArea > 0 && targetArea < totalArea)) {
    throw new AppError('parcel:targetOutOfRange', { area: totalArea.toFixed(2) });
  }
  const registrableArea = truncateArea(targetArea, landCategory);
  if (registrableArea !== targetArea)
    throw new AppError('parcel:targetTooPrecise', { area: registrableArea });

  // The area grows with the offset, and jumps where the line passes the bottom of a notch.
  const baseLine = getBaseLine(ring, sideIndex);
  let [low, high] = [
    SNAP_DISTANCE_METERS,
    Math.max(...ring.map((vertex) => computeOffset(baseLine, vertex))),
  ];
  for (let step = 0; step < BISECTION_COUNT; step += 1) {
    const middle = (low + high) / 2;
    if (computeUnroundedArea(cutParallel(ring, sideIndex, middle).pieces[0]) < targetArea) low = middle;
    else high = middle;
  }
  for (const offset of [high, low]) {
    const { pieces, chords } = cutParallel(ring, sideIndex, offset);
    for (const chord of chords) {
      const roundedPieces = roundToTargetArea(pieces, { chord, targetArea, totalArea });
      if (roundedPieces) return roundedPieces;
    }
  }
  throw new AppError('parcel:targetUnreachable');
}

/** Cuts where the line runs between the two points or, when that is outside the lot, along its extension. */
function cutThroughPoints(ring: Ring, start: PlanePosition, end: PlanePosition): CutVertex[][] {
  const length = computeDistance(start, end);
  if (length < SNAP_DISTANCE_METERS) throw new AppError('parcel:coincidentPoints');
  const line = { origin: start, direction: computeDirection(start, end) };
  const cut = intersectRing(ring, line);
  const spannedChords = cut.chords.filter(
    ([from, to]) =>
      computeStation(line, from) < length - SNAP_DISTANCE_METERS &&
      computeStation(line, to) > SNAP_DISTANCE_METERS,
  );
  const pieces = splitAlongChords(spannedChords.length > 0 ? { ...cut, chords: spannedChords } : cut);
  return pieces.sort((left, right) => computeRingArea(left) - computeRingArea(right));
}

function cutRing(ring: Ring, rule: SubdivisionRule): CutVertex[][] {
  switch (rule.method) {
    case 'two_points':
      return roundNewCorners(cutThroughPoints(ring, rule.start, rule.end));
    case 'offset':
      if (!(rule.offset > SNAP_DISTANCE_METERS)) throw new AppError('parcel:lineMissesLot');
      return roundNewCorners(cutParallel(ring, rule.sideIndex, rule.offset).pieces);
    case 'area':
      return cutToArea(ring, rule);
  }
}

/**
 * Divides a lot (分筆) into two or, when it is concave, more pieces whose new corners are whole millimetres. The
 * piece that is split off comes first: the one along the chosen side, or the smallest. Throws AppError when
 * `rule` does not divide the lot.
 */
export function subdivideRing(ring: Ring, rule: SubdivisionRule): CutVertex[][] {
  assertSimpleRing(ring);
  const pieces = cutRing(ring.map(roundPosition), rule);
  if (pieces.length < 2) throw new AppError('parcel:lineMissesLot');
  if (pieces.some(isSelfIntersecting)) throw new AppError('parcel:sliver');
  return pieces;
}

const MAX_SIDE_OFFSET_METERS = 0.002;

/** Whether a new corner lies on no side of `ring`, and so bends the dividing line. */
export function isInteriorCorner(corner: PlanePosition, ring: Ring): boolean {
  return [...ring.keys()].every(
    (sideIndex) => Math.abs(computeOffset(getBaseLine(ring, sideIndex), corner)) > MAX_SIDE_OFFSET_METERS,
  );
}
