import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { PlanePosition } from '@/types/primitives';
import { roundPosition } from '../geometry/vector';
import { isInteriorCorner, subdivideRing, type SubdivisionRule } from './subdivision';

function parseRing(text: string, degrees = 0): PlanePosition[] {
  const [cosine, sine] = [Math.cos, Math.sin].map((compute) => compute((degrees * Math.PI) / 180));
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return roundPosition({ x: -35123.456 + cosine * x - sine * y, y: -6789.012 + sine * x + cosine * y });
  });
}

/** Truncated to 0.01 m², in exact arithmetic that shares no code with the module under test. */
function computeExactArea(ring: PlanePosition[]): number {
  const vertices = ring.map(({ x, y }) => [x, y].map((meters) => BigInt(meters.toFixed(3).replace('.', ''))));
  const sum = vertices.reduce(
    (total, [x], index) => total + x * (vertices[(index + 1) % ring.length][1] - vertices.at(index - 1)![1]),
    0n,
  );
  return Number((sum < 0 ? -sum : sum) / 20_000n) / 100;
}

const RECTANGLE = '0,0 10,0 10,20 0,20';
const L_SHAPE = '0,0 20,0 20,6 8,6 8,16 0,16';
const U_SHAPE = '0,0 30,0 30,20 20,20 20,5 10,5 10,20 0,20';
const listAreas = (text: string, rule: SubdivisionRule) =>
  subdivideRing(parseRing(text), rule).map(computeExactArea);

it('cuts parallel to a side, in either direction of the ring', () => {
  expect(listAreas(RECTANGLE, { method: 'offset', sideIndex: 0, offset: 12.3 })).toEqual([123, 77]);
  expect(listAreas('10,0 0,0 0,20 10,20', { method: 'offset', sideIndex: 0, offset: 12.3 })).toEqual([
    123, 77,
  ]);
});

it('separates both arms of a concave lot, or only the arm at the chosen side', () => {
  expect(listAreas(U_SHAPE, { method: 'offset', sideIndex: 0, offset: 10 })).toEqual([250, 100, 100]);
  expect(listAreas(U_SHAPE, { method: 'offset', sideIndex: 2, offset: 4 })).toEqual([40, 410]);
  expect(listAreas(L_SHAPE, { method: 'offset', sideIndex: 0, offset: 6 })).toEqual([120, 80]);
});

it.each([
  [RECTANGLE, '0,0 10,20', [100, 100]],
  [RECTANGLE, '-5,3 -1,3', [30, 170]],
  [U_SHAPE, '-1,12 11,12', [80, 370]],
])('cuts %s through %s', (ringText, lineText, expectedAreas) => {
  const [start, end] = parseRing(lineText);
  expect(listAreas(ringText, { method: 'two_points', start, end })).toEqual(expectedAreas);
});

it('gives exactly the target area after rounding to millimetres', () => {
  const lots = fc.constantFrom(
    RECTANGLE,
    L_SHAPE,
    U_SHAPE,
    '0,0 15.612,0.448 16.205,6.973 15.874,11.236 9.046,11.512 8.637,14.018 -0.208,13.387',
  );
  const property = fc.property(
    lots,
    fc.nat(359),
    fc.integer({ min: 500, max: 19_000 }),
    (text, degrees, hundredths) => {
      const ring = parseRing(text, degrees);
      const pieces = subdivideRing(ring, { method: 'area', sideIndex: 0, targetArea: hundredths / 100 });
      expect(computeExactArea(pieces[0])).toBe(hundredths / 100);
      for (const vertex of pieces.flat()) expect(vertex).toMatchObject(roundPosition(vertex));
      const totalArea = pieces.reduce((sum, piece) => sum + computeExactArea(piece), 0);
      expect(Math.abs(totalArea - computeExactArea(ring))).toBeLessThan(0.045);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 300 });
});

it('bends a long line on the grid, which moves 0.06 m² with each millimetre at one end', () => {
  const ring = parseRing('0,0 120,0 120,50 0,50');
  const [piece] = subdivideRing(ring, { method: 'area', sideIndex: 0, targetArea: 1200.03 });
  expect(computeExactArea(piece)).toBe(1200.03);
  expect(piece.filter((vertex) => isInteriorCorner(vertex, ring))).toHaveLength(1);
});

it.each<[SubdivisionRule, string]>([
  [{ method: 'offset', sideIndex: 0, offset: 20 }, 'lineMissesLot'],
  [{ method: 'offset', sideIndex: 0, offset: -1 }, 'lineMissesLot'],
  [{ method: 'area', sideIndex: 0, targetArea: 200 }, 'targetOutOfRange'],
  [{ method: 'area', sideIndex: 0, targetArea: 80.5, landCategory: '畑' }, 'targetTooPrecise'],
  [{ method: 'two_points', start: { x: 0, y: 0 }, end: { x: 0, y: 0 } }, 'coincidentPoints'],
])('refuses %j', (rule, code) => {
  expect(() => listAreas(RECTANGLE, rule)).toThrow(`parcel:${code}`);
});
