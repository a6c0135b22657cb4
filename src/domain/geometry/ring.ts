import type { PlanePosition } from '@/types/primitives';
import { toMillimeters } from '../text/numbers';
import { computeTriangleDoubleArea } from './plane';

// A ring is a closed outline that does not repeat its first vertex.

export type Side<Vertex = PlanePosition> = [start: Vertex, end: Vertex];

export function listRingSides<Vertex>(ring: readonly Vertex[]): Side<Vertex>[] {
  return ring.map((vertex, index) => [vertex, ring[(index + 1) % ring.length]]);
}

/** Integer millimetres relative to the first position, so that products of coordinates are exact. */
export function toMillimeterGrid(positions: readonly PlanePosition[]): PlanePosition[] {
  if (positions.length === 0) return [];
  const originX = toMillimeters(positions[0].x);
  const originY = toMillimeters(positions[0].y);
  return positions.map(({ x, y }) => ({ x: toMillimeters(x) - originX, y: toMillimeters(y) - originY }));
}

function computeOrientation([start, end]: Side, position: PlanePosition): number {
  return Math.sign(computeTriangleDoubleArea(start, end, position));
}

function isOnSide(side: Side, position: PlanePosition): boolean {
  const [start, end] = side;
  const { x, y } = position;
  const isBetween = (start.x - x) * (end.x - x) <= 0 && (start.y - y) * (end.y - y) <= 0;
  return isBetween && computeOrientation(side, position) === 0;
}

function hasCommonPoint(first: Side, second: Side): boolean {
  const isCrossing =
    computeOrientation(first, second[0]) * computeOrientation(first, second[1]) < 0 &&
    computeOrientation(second, first[0]) * computeOrientation(second, first[1]) < 0;
  return (
    isCrossing || second.some((end) => isOnSide(first, end)) || first.some((end) => isOnSide(second, end))
  );
}

/** Whether sides cross, touch or overlap, or a vertex repeats, at millimetre resolution. */
export function isSelfIntersecting(ring: readonly PlanePosition[]): boolean {
  const sides = listRingSides(toMillimeterGrid(ring));
  const hasReversal = listRingSides(sides).some(
    ([side, nextSide]) => isOnSide(side, nextSide[1]) || isOnSide(nextSide, side[0]),
  );
  if (hasReversal) return true;

  // A sweep along X compares only the sides whose X ranges overlap.
  const entries = sides
    .map((side, index) => ({
      side,
      index,
      minX: Math.min(side[0].x, side[1].x),
      maxX: Math.max(side[0].x, side[1].x),
    }))
    .sort((left, right) => left.minX - right.minX);
  return entries.some((entry, rank) => {
    for (let next = rank + 1; next < entries.length && entries[next].minX <= entry.maxX; next += 1) {
      const indexGap = Math.abs(entry.index - entries[next].index);
      const isAdjacent = indexGap === 1 || indexGap === sides.length - 1;
      if (!isAdjacent && hasCommonPoint(entry.side, entries[next].side)) return true;
    }
    return false;
  });
}

/** Y of each crossing of the ring with the east-west line at `x`, in ascending order. */
function listCrossings(ring: readonly PlanePosition[], x: number): number[] {
  return listRingSides(ring)
    .filter(([start, end]) => start.x > x !== end.x > x)
    .map(([start, end]) => start.y + ((x - start.x) / (end.x - start.x)) * (end.y - start.y))
    .sort((left, right) => left - right);
}

/** Even-odd rule. The result for a position exactly on a side is unspecified. */
export function isPointInRing(position: PlanePosition, ring: readonly PlanePosition[]): boolean {
  return listCrossings(ring, position.x).filter((y) => y > position.y).length % 2 === 1;
}

/** A position inside the ring, also when it is concave: the middle of its widest span at `fraction` of its X range. */
export function findLabelPosition(ring: readonly PlanePosition[], fraction: number = 0.5): PlanePosition {
  const northings = ring.map(({ x }) => x);
  const x = (1 - fraction) * Math.min(...northings) + fraction * Math.max(...northings);
  const crossings = listCrossings(ring, x);
  let widest = { y: ring[0].y, width: 0 };
  for (let index = 0; index + 1 < crossings.length; index += 2) {
    const width = crossings[index + 1] - crossings[index];
    if (width > widest.width) widest = { y: crossings[index] + width / 2, width };
  }
  return { x, y: widest.y };
}
