import { expect, it } from 'vitest';
import type { PlanePosition } from '@/types/primitives';
import { runTaskSync } from '../task';
import { type ImportChoices, resolveImportSettings } from './importPreview';
import { readSource, resolveSourceDrawings } from './readSource';

const METER_TEMPLATE = '9 $INSUNITS 70 6';
const MILLIMETER_TEMPLATE = '9 $INSUNITS 70 4';

function createSquare(side: number, east = 0, north = 0) {
  const corners = [0, 1, 3, 2].map(
    (corner) => `10 ${east + side * (corner % 2)} 20 ${north + side * (corner >> 1)}`,
  );
  return `0 LWPOLYLINE 70 1 ${corners.join(' ')}`;
}

/** 5 km in plane coordinates, in lines of 20 m. */
const ROAD = Array.from(
  { length: 250 },
  (_, index) => `0 LINE 10 ${index * 20} 20 -35000 11 ${index * 20 + 20} 21 -35000`,
).join(' ');

function proposeUnit(
  entities: string,
  header = '',
  positions: PlanePosition[] = [],
  choices: ImportChoices = {},
) {
  const text = `0 SECTION 2 HEADER ${header} 0 ENDSEC 0 SECTION 2 ENTITIES ${entities} 0 ENDSEC 0 EOF`;
  const source = runTaskSync(readSource(new TextEncoder().encode(text.replace(/ +/g, '\n'))));
  const site = { zone: 9, isLocalFrame: false, positions };
  const { placement, unitQuestion } = runTaskSync(
    resolveImportSettings(runTaskSync(resolveSourceDrawings(source)), site, choices),
  );
  return { unit: placement.unit, question: unitQuestion?.parameters };
}

it.each([
  ['a lot at the origin', 'mm', createSquare(20_000), ''],
  ['a small lot at the origin', 'mm', createSquare(6_000), ''],
  ['a lot on a template in metres', 'mm', createSquare(20_000), METER_TEMPLATE],
  [
    'a distant lot with scaled dimensions',
    'mm',
    createSquare(20_000, 3e5, 5e5),
    '9 $DIMSCALE 40 250 9 $DIMTXT 40 2.5',
  ],
  ['a distant lot with heights', 'mm', `${createSquare(20_000, 3e5, 5e5)} 38 12345`, ''],
  ['a lot on a template in millimetres', 'm', createSquare(20), `${MILLIMETER_TEMPLATE} 9 $DIMTXT 40 250`],
  ['a forest lot at the origin', 'm', createSquare(450), MILLIMETER_TEMPLATE],
  ['a long road', 'm', ROAD, MILLIMETER_TEMPLATE],
])('reads %s, without text, in %s', (_, unit, entities, header) => {
  expect(proposeUnit(entities, header)).toEqual({ unit });
});

it('does not take a lot in millimetres as metres because it also touches a site at the origin', () => {
  expect(proposeUnit(createSquare(20_000), '', [{ x: 5, y: 5 }])).toEqual({ unit: 'mm' });
});

it.each([
  ['a manhole, or a forest', createSquare(1_500), [], 1_500],
  ['a lot, or a sheet index', createSquare(20_000, 1e5, 1e5), [], 20_000],
  ['markers, or a control network', '0 POINT 10 0 20 0 0 POINT 10 8000 20 0 0 POINT 10 0 20 7000', [], 8_000],
  ['a lot that lands on the site only in metres', createSquare(20_000), [{ x: 19_000, y: 20_000 }], 20_000],
])('asks for the unit of %s, until it is chosen', (_, entities, positions, extent) => {
  expect(proposeUnit(entities, '', positions).question).toEqual({
    meterExtent: extent,
    millimeterExtent: extent / 1000,
  });
  expect(proposeUnit(entities, '', positions, { unit: 'm' })).toEqual({ unit: 'm' });
});

it('does not ask when only the likelier unit lands on the site', () => {
  const network = '0 POINT 10 -6000 20 -35000 0 POINT 10 -9000 20 -35000 0 POINT 10 -6000 20 -39000';
  expect(proposeUnit(network).question).toBeDefined();
  expect(proposeUnit(network, '', [{ x: -35_000, y: -6_000 }])).toEqual({ unit: 'm' });
});
