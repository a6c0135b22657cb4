import type { PlanePosition } from '@/types/primitives';
import { computeOffset, computeStation, type DirectedLine } from '../geometry/directedLine';
import { isPointInRing, listRingSides, type Side } from '../geometry/ring';
import { computeDirection, interpolatePosition, type PlaneVector } from '../geometry/vector';

/** Pieces share their common vertices by reference. */
export interface CutVertex extends PlanePosition {
  /** Index in the original ring; absent for a new corner. */
  sourceIndex?: number;
  /** For a new corner on an original side: the unit vector along that side. */
  sideDirection?: PlaneVector;
}

/** A stretch of the cut line through the ring's interior, from one boundary vertex to the next. */
export type Chord = Side<CutVertex>;

interface RingCut {
  /** The ring with a vertex at each crossing of the line. */
  vertices: CutVertex[];
  chords: Chord[];
}

/** A vertex this close to the line is on it: a new corner beside it would round to the same millimetre. */
export const SNAP_DISTANCE_METERS = 0.00075;

/** Intersects a simple ring, convex or concave, with an infinite line. */
export function intersectRing(ring: readonly PlanePosition[], line: DirectedLine): RingCut {
  const offsets = ring.map((position) => {
    const offset = computeOffset(line, position);
    return Math.abs(offset) < SNAP_DISTANCE_METERS ? 0 : offset;
  });
  const vertices = listRingSides(ring).flatMap(([start, end], index): CutVertex[] => {
    const vertex = { x: start.x, y: start.y, sourceIndex: index };
    const [startOffset, endOffset] = [offsets[index], offsets[(index + 1) % ring.length]];
    if (startOffset * endOffset >= 0) return [vertex];
    const crossing = interpolatePosition(start, end, startOffset / (startOffset - endOffset));
    return [vertex, { ...crossing, sideDirection: computeDirection(start, end) }];
  });

  const nodes = vertices
    .filter(({ sourceIndex }) => sourceIndex === undefined || offsets[sourceIndex] === 0)
    .sort((left, right) => computeStation(line, left) - computeStation(line, right));
  const chords = listRingSides(nodes)
    .slice(0, -1)
    .filter(([start, end]) => {
      const indexGap = Math.abs(vertices.indexOf(start) - vertices.indexOf(end));
      const isRingSide = indexGap === 1 || indexGap === vertices.length - 1;
      return !isRingSide && isPointInRing(interpolatePosition(start, end, 0.5), ring);
    });
  return { vertices, chords };
}

/** Returns one more piece than there are chords. Crossings that end no chord are dropped. */
export function splitAlongChords({ vertices, chords }: RingCut): CutVertex[][] {
  const chordEnds = chords.flat();
  const ring = vertices.filter((vertex) => vertex.sourceIndex !== undefined || chordEnds.includes(vertex));
  return chords.reduce(
    (pieces, chord) =>
      pieces.flatMap((piece) => {
        const [from, to] = chord.map((end) => piece.indexOf(end)).sort((left, right) => left - right);
        return from < 0
          ? [piece]
          : [piece.slice(from, to + 1), [...piece.slice(0, from + 1), ...piece.slice(to)]];
      }),
    [ring],
  );
}
