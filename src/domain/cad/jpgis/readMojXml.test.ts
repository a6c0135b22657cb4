import { expect, it } from 'vitest';
import { runTaskSync } from '../../task';
import { readMojXml } from './readMojXml';

const POSITIONS = [
  [0, 0],
  [10, 0],
  [10, 20],
  [5, 0],
];

function readMap({ frame = '公共座標9系', ring = [0, 1, 2, 0], lot = '<地番>10-1</地番>', useCount = 1 }) {
  const points = POSITIONS.map(
    ([x, y], index) => `<z:GM_Point id="P${index}"><z:X>${x}</z:X><z:Y>${y}</z:Y></z:GM_Point>`,
  );
  const columns = ring.map(
    (index) => `<z:GM_PointArray.column><z:GM_PointRef.point idref="P${index}"/></z:GM_PointArray.column>`,
  );
  const result = runTaskSync(
    readMojXml(`<地図><座標系>${frame}</座標系>${points.join('')}
      <z:GM_Curve id="C"><z:GM_LineString.controlPoint>${columns.join('')}</z:GM_LineString.controlPoint></z:GM_Curve>
      <z:GM_Surface id="F"><z:GM_Polygon><z:GM_SurfaceBoundary.exterior>
        ${'<z:GM_CompositeCurve.generator idref="C"/>'.repeat(useCount)}
      </z:GM_SurfaceBoundary.exterior></z:GM_Polygon></z:GM_Surface>
      <筆>${lot}<形状 idref="F"/></筆><筆界点><点番名>007</点番名><形状 idref="P2"/></筆界点></地図>`),
  );
  const [point, ...parcels] = result.drawings[0].entities;
  return { ...result, point, parcels, codes: result.diagnostics.map(({ code }) => code) };
}

it('reads a lot with its own number, locality and boundary point', () => {
  const lot = '<大字名>本町</大字名><地番>筆界未定地-1</地番><筆界未定構成筆><地番>5</地番></筆界未定構成筆>';
  expect(readMap({ lot })).toMatchObject({
    declaredZone: 9,
    declaredDatum: 'jgd',
    point: { name: '007', x: 10, y: 20 },
    parcels: [
      { role: 'parcel', layer: '本町', name: '筆界未定地-1', vertices: [0, 0, NaN, 10, 0, NaN, 10, 20, NaN] },
    ],
  });
});

it('flags 任意座標系, and refuses a map without a coordinate system', () => {
  expect(readMap({ frame: '任意座標系' })).toMatchObject({
    declaredDatum: 'arbitrary',
    declaredZone: undefined,
  });
  expect(() => readMap({ frame: '' })).toThrow('formats:missingCoordinateSystem');
});

it.each([
  [{ ring: [0, 3, 1, 0] }, 'zeroAreaRing'],
  [{ ring: [0, 1, 0] }, 'zeroAreaRing'],
  [{ ring: [0, 1, 9, 0] }, 'incompleteGeometry'],
  [{ ring: [0, 1, 2] }, 'incompleteGeometry'],
  [{ lot: '<地番>地区外-1</地番>' }, 'fillerParcelsSkipped'],
])('leaves out the lot %o and reports %s', (options, code) => {
  expect(readMap(options)).toMatchObject({ parcels: [], codes: [`formats:${code}`] });
});

it('refuses a ring that repeats a long curve beyond the vertex limit', () => {
  const ring = Array.from({ length: 4000 }, (_, index) => index % 3);
  expect(() => readMap({ ring, useCount: 3000 })).toThrow('formats:tooManyVertices');
});
