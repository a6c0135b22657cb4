import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildPlanRings,
  buildTableOrderOutlines,
  formatPlanPoints,
  listCustomOutlines,
  parsePlanPoints,
} from './plan';
import { readPlanFile } from './planInput';

const POINTS = [
  { name: 'K1', x: 100, y: -5.5 },
  { name: 'K2', x: 110, y: -5.5 },
  { name: 'K3', x: 110, y: 4.25 },
  { name: 'K4', x: 100, y: 4.25 },
];

it.each([
  'K1 100 -5.5\nK2 110 -5.5\n\nK3 110 4.25\nK4 100 4.25\nK1 100 -5.5',
  '求積表\n点名\tX\tY\nK1\t１００．０００\t△5.500\nK2\t110.000\t−5.500\nK3\t110.000\t4.250\nK4\t100.000\t4.250\n倍面積\t195.0',
])('reads a typed or pasted table: %j', (text) => {
  expect(parsePlanPoints(text).points).toEqual(POINTS);
});

it('names the line on which a name repeats with other coordinates', () => {
  expect(() => parsePlanPoints('K1,0,0\nK2,5,0\nK1,5,5')).toThrow(
    'restoration:duplicateName {"name":"K1","line":3}',
  );
});

it('reads back what it writes for editing', () => {
  const coordinate = fc.integer({ min: -2e9, max: 2e9 }).map((value) => value / 10_000);
  const name = fc.constantFrom('K1', '1', '002', '12-3', '境界 A', 'a,b', '"q"', 'X', '1.5');
  const point = fc.record(
    { name, x: coordinate, y: coordinate, h: fc.nat(3_000) },
    { requiredKeys: ['name', 'x', 'y'] },
  );
  const plans = fc.uniqueArray(point, { minLength: 1, selector: (value) => value.name });
  fc.assert(
    fc.property(
      plans,
      (points) => void expect(parsePlanPoints(formatPlanPoints(points)).points).toEqual(points),
    ),
    { seed: 6 },
  );
});

it('follows the table order unless that crosses itself', () => {
  const rings = buildPlanRings(POINTS, buildTableOrderOutlines(POINTS, '12-3'));
  expect(rings).toEqual([{ name: '12-3', point_indexes: [0, 1, 2, 3] }]);
  expect(listCustomOutlines({ points: POINTS, rings })).toBeUndefined();
  expect(
    buildTableOrderOutlines(
      [0, 2, 1, 3].map((index) => POINTS[index]),
      '12-3',
    ),
  ).toEqual([]);
});

it('refuses an outline that crosses itself or names a missing point', () => {
  expect(() => buildPlanRings(POINTS, [{ name: 'A', pointNames: ['K1', 'K3', 'K2', 'K4'] }])).toThrow(
    'parcel:selfIntersecting',
  );
  expect(() => buildPlanRings(POINTS, [{ name: 'A', pointNames: ['K1', 'K2', 'K9'] }])).toThrow(
    'restoration:unknownOutlinePoint',
  );
});

it('reads the points and parcels of a SIMA file, and refers a drawing to the import screen', () => {
  const lines = [
    'G00,01,Plan,',
    'A00,',
    ...POINTS.map(({ name, x, y }, index) => `A01,${index + 1},${name},${x},${y},,`),
    'A99,',
    'D00,1,12-3,1,',
    'B01,1,K1,',
    'B01,2,K2,',
    'B01,4,K4,',
    'D99,',
  ];
  const { text, customOutlines } = readPlanFile(Buffer.from(lines.join('\r\n')));
  expect(parsePlanPoints(text).points).toEqual(POINTS);
  expect(customOutlines).toEqual([{ name: '12-3', pointNames: ['K1', 'K2', 'K4'] }]);
  expect(() => readPlanFile(Buffer.from('0\nSECTION\n2\nENTITIES\n'))).toThrow('restoration:drawingFile');
});
