import { computeDistance } from '../geometry/plane';
import { isSelfIntersecting, listRingSides } from '../geometry/ring';
import {
  addScaledVector,
  computeDirection,
  interpolatePosition,
  rotateRight,
  roundPosition,
} from '../geometry/vector';
import { computeLegalArea } from './area';
import type { Chord, CutVertex } from './ringCut';

/** How far a new corner may slide along its side. */
const MAX_SLIDE_METERS = 0.003;
const SLIDE_STEP_COUNT = 12;

const BEND_STEP_COUNT = 1_000;
const BEND_OFFSETS_METERS = [0, 0.001, -0.001, 0.002, -0.002];

type Pieces = CutVertex[][];

/** Replaces each new corner by its entry of `overrides`, or else rounds it to millimetres. */
export function roundNewCorners(pieces: Pieces, overrides: [CutVertex, CutVertex][] = []): Pieces {
  const newCorners = pieces.flat().filter(({ sourceIndex }) => sourceIndex === undefined);
  const replacements = new Map([
    ...newCorners.map((corner): [CutVertex, CutVertex] => [corner, roundPosition(corner)]),
    ...overrides,
  ]);
  return pieces.map((piece) => piece.map((vertex) => replacements.get(vertex) ?? vertex));
}

/** Each is the rounding of a position on the corner's side, so the outer boundary keeps its line. */
function listSlidePositions(corner: CutVertex): CutVertex[] {
  const { sideDirection } = corner;
  if (sideDirection === undefined) return [corner];
  const positions = Array.from({ length: 2 * SLIDE_STEP_COUNT + 1 }, (_, step) =>
    roundPosition(addScaledVector(corner, sideDirection, (step / SLIDE_STEP_COUNT - 1) * MAX_SLIDE_METERS)),
  );
  return [...new Map(positions.map((position) => [`${position.x},${position.y}`, position])).values()];
}

/** In ascending order of displacement. */
function listSlideCandidates(pieces: Pieces, [start, end]: Chord): Pieces[] {
  const endPositions = listSlidePositions(end);
  return listSlidePositions(start)
    .flatMap((newStart) =>
      endPositions.map((newEnd) => ({
        displacement: Math.hypot(computeDistance(start, newStart), computeDistance(end, newEnd)),
        candidate: roundNewCorners(pieces, [
          [start, newStart],
          [end, newEnd],
        ]),
      })),
    )
    .sort((left, right) => left.displacement - right.displacement)
    .map(({ candidate }) => candidate);
}

/** Adds a corner on the chord, from its middle outwards, while one end slides by up to a millimetre. */
function* generateBendCandidates(pieces: Pieces, chord: Chord): Generator<Pieces> {
  const [start, end] = chord[0].sideDirection ? chord : [chord[1], chord[0]];
  const normal = rotateRight(computeDirection(start, end));
  const newStarts = listSlidePositions(start).filter((position) => computeDistance(start, position) < 0.0015);
  for (let step = 0; step < BEND_STEP_COUNT; step += 1) {
    const fraction = 0.5 + ((step % 2 === 0 ? 0.45 : -0.45) * step) / BEND_STEP_COUNT;
    for (const offset of BEND_OFFSETS_METERS) {
      const bend = addScaledVector(interpolatePosition(start, end, fraction), normal, offset);
      const bentPieces = pieces.map((piece) =>
        listRingSides(piece).flatMap(([from, to]) =>
          chord.includes(from) && chord.includes(to) ? [from, bend] : from,
        ),
      );
      for (const newStart of newStarts) yield roundNewCorners(bentPieces, [[start, newStart]]);
    }
  }
}

interface AreaTarget {
  /** The chord that is adjusted; it bounds the first piece. */
  chord: Chord;
  /** Of the first piece, in m² with at most two decimals. */
  targetArea: number;
  /** Of the undivided lot, truncated to 0.01 m². */
  totalArea: number;
}

/**
 * Rounds the new corners to millimetres so that the first piece's area, truncated to 0.01 m², is `targetArea`.
 * The chord's ends slide along their sides, preferably so that the truncated areas still add up to `totalArea`.
 * Where one millimetre changes the area by more than 0.01 m² and no slide fits, the chord gets one more corner.
 */
export function roundToTargetArea(
  pieces: Pieces,
  { chord, targetArea, totalArea }: AreaTarget,
): Pieces | undefined {
  const isOnTarget = (candidate: Pieces): boolean =>
    computeLegalArea(candidate[0]) === targetArea && !candidate.some(isSelfIntersecting);
  const preservesTotal = (candidate: Pieces): boolean =>
    Math.abs(candidate.reduce((sum, piece) => sum + computeLegalArea(piece), 0) - totalArea) < 0.005;

  const slideCandidates = listSlideCandidates(pieces, chord).filter(isOnTarget);
  if (slideCandidates.length > 0) return slideCandidates.find(preservesTotal) ?? slideCandidates[0];
  for (const candidate of generateBendCandidates(pieces, chord)) {
    if (isOnTarget(candidate)) return candidate;
  }
  return undefined;
}
