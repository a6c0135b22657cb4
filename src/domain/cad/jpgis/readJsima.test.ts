import { expect, it } from 'vitest';
import { runTaskSync } from '../../task';
import type { PolylineEntity } from '../drawing';
import { computePolylineArea } from '../paths';
import { readJsima } from './readJsima';

const readBody = (body: string) => runTaskSync(readJsima(`<j:GI>${body}</j:GI>`));

function createCurve(id: string, type: string, positions: string[]) {
  const columns = positions.map(
    (position) => `<column><direct><coordinate>${position}</coordinate></direct></column>`,
  );
  return `<GM_Curve id="${id}"><segment><${type}><controlPoint>${columns.join('')}</controlPoint></${type}></segment></GM_Curve>`;
}

it('reads a nested parcel with a reversed arc, and keeps no name of a person', () => {
  const result = readBody(`<GenbaJoho><Name>現場</Name><Client>山田</Client></GenbaJoho>
    ${createCurve('a', 'GM_LineString', ['0 10', '-10 0', '0 -10'])}${createCurve('b', 'GM_Arc', ['0 10', '8 6', '0 -10'])}
    <GM_OrientableCurve id="_b"><orientation>-</orientation><primitive idref="b"/></GM_OrientableCurve>
    <GM_Surface id="s"><GM_Polygon><exterior><generator idref="a"/><generator idref="_b"/></exterior></GM_Polygon></GM_Surface>
    <Chiban><Owner><Name>山田</Name></Owner><RefKakuchi><Kakuchi><Name>3-1</Name><RefSurface idref="s"/></Kakuchi></RefKakuchi></Chiban>`);
  const [parcel] = result.drawings[0].entities as PolylineEntity[];
  expect(parcel.name).toBe('3-1');
  expect(computePolylineArea(parcel)).toBeCloseTo(100 + 50 * Math.PI, 1);
  expect(JSON.stringify(result)).not.toContain('山田');
});

it('reads an empty altitude as unknown, and the Tokyo Datum from a point', () => {
  const result =
    readBody(`<GM_Point id="p"><CRS uuidref="jpsuuid:TD.pl09"/><coordinate>1 2</coordinate></GM_Point>
    <Sokuten><Name>K1</Name><Altitude/><RefPoint idref="p"/></Sokuten>`);
  expect(result).toMatchObject({ declaredZone: 9, declaredDatum: 'tokyo' });
  expect(result.drawings[0].entities).toMatchObject([{ name: 'K1', x: 1, y: 2, h: undefined }]);
});
