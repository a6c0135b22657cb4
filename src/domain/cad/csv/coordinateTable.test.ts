import { describe, expect, it } from 'vitest';
import { readCoordinateTable } from './coordinateTable';

const EXPECTED_POINTS = [
  { name: 'K1', x: -35000.123, y: -6000.456, h: 12.345 },
  { name: 'K2', x: -34990.5, y: -5990.25, h: undefined },
];
const ROWS = 'K1,-35000.123,-6000.456,12.345\nK2,-34990.5,-5990.25,\n';

function readPositions(...input: Parameters<typeof readCoordinateTable>) {
  return readCoordinateTable(...input).points.map(({ name, x, y, h }) => ({ name, x, y, h }));
}

describe('readCoordinateTable', () => {
  it.each([
    ['no header', ROWS],
    ['a Japanese header with units', `点名,Ｘ座標（ｍ）,Ｙ座標（ｍ）,標高\n${ROWS}`],
    ['a byte order mark and CRLF', `\ufeffName,Northing,Easting,Elevation\n${ROWS}`.replaceAll('\n', '\r\n')],
    ['CR line ends', ROWS.replaceAll('\n', '\r')],
    ['tabs', ROWS.replaceAll(',', '\t')],
    ['semicolons', `sep=;\n${ROWS.replaceAll(',', ';')}`],
    ['aligned columns', ROWS.replaceAll(',', '  　')],
    ['spaces after commas', ROWS.replaceAll(',', ', ')],
    ['title, unit and empty rows', `座標一覧,,,\n\n点名,X,Y,Z\n,m,m,m\n,,,\n${ROWS}  \n,,,\n`],
    ['serial numbers', '1,K1,-35000.123,-6000.456,12.345\n2,K2,-34990.5,-5990.25,'],
    ['reversed columns', 'H,Y,X,点名\n12.345,-6000.456,-35000.123,K1\n—,-5990.25,-34990.5,K2'],
    ['full-width text', 'K1，－３５０００．１２３，−6000.456，１２．３４５\nK2，△34990.5，-5990.25'],
    ['thousands separators', 'K1\t-35,000.123\t-6,000.456\t12.345\nK2\t-34,990.500\t-5,990.250'],
    [
      'millimetres and an unlabelled whole height',
      '点名,X(mm),Y(mm),H\nK1,-35000123,-6000456,12345\nK2,-34990500,-5990250',
    ],
    [
      'millimetres and an unlabelled decimal height',
      '点名,X(mm),Y(mm),H\nK1,-35000123,-6000456,12.345\nK2,-34990500,-5990250',
    ],
    ['millimetres', '点名,X(mm),Y(mm),H(m)\nK1,-35000123,-6000456,12.345\nK2,-34990500,-5990250'],
    [
      'a unit in the title',
      '座標一覧（単位：mm）\n点名,X,Y,H\nK1,-35000123,-6000456,12345\nK2,-34990500,-5990250',
    ],
    ['unlabelled millimetres', '点名,X,Y,H\nK1,-35000123,-6000456,12345\nK2,-34990500,-5990250\n合計,0,0'],
    ['justified headers', `点　名,Ｘ　座　標,Ｙ　座　標,標　高\n${ROWS}`],
    ['merged header cells', `点名,座標値,,標高\n,X(m),Y(m),(m)\n${ROWS}`],
    ['a no-data height', ROWS.replace(',\n', ',-999.999\n')],
    ...['東距,北距', 'E座標,N座標', 'Local Easting,Local Northing'].map((headers) => [
      `the easting first, as ${headers}`,
      `点名,${headers},Ortho Height\nK1,-6000.456,-35000.123,12.345\nK2,-5990.25,-34990.5`,
    ]),
    ['a repeated header', `点名,X,Y,H\n${ROWS.replace('\n', '\n点名,X,Y,H\n')}`],
  ])('reads a table with %s', (_, text) => {
    expect(readPositions(text)).toEqual(EXPECTED_POINTS);
  });

  it('takes a leading column of whole numbers as names', () => {
    expect(readPositions('101,10.5,20.5\n205,11.5,21.5')[1]).toEqual({ name: '205', x: 11.5, y: 21.5 });
  });

  it.each([
    ['単位：mm\nK1,0,0\nK2,23456,12000', { x: 23.456, y: 12 }],
    ['Unit: m\nK1,0,0\nK2,23456,12000', { x: 23456, y: 12000 }],
    ['K1,-35000,-6000\nK2,-34900,-5950', { x: -34900, y: -5950 }],
  ])('reads the whole numbers of %j', (text, expectedPosition) => {
    expect(readPositions(text)[1]).toMatchObject(expectedPosition);
  });

  it('reports a totals row instead of reading it as a point', () => {
    const { points, diagnostics } = readCoordinateTable(`${ROWS}合計,-69990.623,-11990.706,12.345`);
    expect(points).toHaveLength(2);
    expect(diagnostics).toMatchObject([{ code: 'tables:skippedRows', parameters: { total: 1, line: 3 } }]);
  });

  it('follows a chosen mapping', () => {
    expect(readPositions('100,200,7', { name: 2, x: 1, y: 0 })).toEqual([{ name: '7', x: 200, y: 100 }]);
  });

  it.each([
    ['日本測地系 平面直角座標系 第Ⅸ系', 'tokyo', 9],
    ['日本測地系2011 公共座標12系', 'jgd', 12],
    ['任意座標', 'arbitrary', undefined],
  ])('reads the frame from the title %s', (title, datum, zone) => {
    const { declaredDatum, declaredZone } = readCoordinateTable(`${title}\n${ROWS}`);
    expect([declaredDatum, declaredZone]).toEqual([datum, zone]);
  });

  it('counts lines across quoted line breaks and blocks', () => {
    const text = `name,x,y,note\n${'K,1.5,2.5,"a\nb"\n'.repeat(5000)}K,1.5,2.5,c`;
    expect(readCoordinateTable(text).points.at(-1)).toMatchObject({ note: 'c', lineNumber: 10_002 });
  });

  it.each([
    ['K1;12,345;20.5', 'ambiguousNumber', { line: 1, column: 2, value: '12,345' }],
    [`name,x,y,h\n\nK0,n/a,5.5,1\n${ROWS}`, 'invalidNumber', { line: 3, value: 'n/a' }],
    [`K0,abc,5.5\n${ROWS}`, 'invalidNumber', { line: 1, value: 'abc' }],
    [`${ROWS}K3,,5.5`, 'missingCoordinate', { line: 3, column: 2 }],
    ['name,x,y\nK1,-35,000.123,-6,000.456', 'extraCells', { line: 2 }],
    ['100,200,5\n130,210,6', 'ambiguousColumns', { line: 1 }],
    ['name,old x,old y,new x,new y\nK1,1,2,3,4', 'ambiguousColumns', { line: 1 }],
    ['name,X (Easting),Y (Northing)\nK1,1,2', 'ambiguousColumns', { line: 1 }],
    ['点名,緯度,経度\nK1,35.68,139.76', 'geographic', { line: 1 }],
    [`${ROWS}"K3,1.5,2.5`, 'unclosedQuote', { line: 3 }],
    ['K1,-35000123.0,-6000456.0', 'outOfRange', { line: 1, column: 2 }],
    ['K1,0,0\nK2,23456,12000', 'ambiguousUnit', { meterExtent: 23456, millimeterExtent: 23.456 }],
    ['K1,-35000123,-6000456,12.345\nK2,-34990500,-5990250', 'ambiguousUnit', {}],
    ['name,x,y', 'noCoordinates', {}],
    ['', 'noCoordinates', {}],
  ])('refuses %j as %s', (text, code, parameters) => {
    expect(() => readCoordinateTable(text)).toThrow(
      expect.objectContaining({ code: `tables:${code}`, parameters: expect.objectContaining(parameters) }),
    );
  });
});

it.each(['測量日,2026,10', '測量年月日,2026,10,1', '座標系,9', 'Survey date,2026,10,1'])(
  'reads no point from the title %s',
  (title) => {
    const { points } = readCoordinateTable(`${title}\nK1,100.123,200.456\nK2,110.5,210.25`);
    expect(points).toMatchObject([
      { name: 'K1', x: 100.123, y: 200.456 },
      { name: 'K2', x: 110.5, y: 210.25 },
    ]);
  },
);
