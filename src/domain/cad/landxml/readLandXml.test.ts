import { describe, expect, it } from 'vitest';
import { runTaskSync } from '../../task';
import type { PolylineEntity } from '../drawing';
import { unpackVertices } from '../vertices';
import { readLandXml } from './readLandXml';

const POINTS =
  '<CgPoints><CgPoint name="A">100 200 10</CgPoint><CgPoint name="B">110 200</CgPoint></CgPoints>';

function readBody(body: string) {
  const result = runTaskSync(readLandXml(`<LandXML>${body}</LandXML>`));
  return { ...result, ...result.drawings[0], codes: result.diagnostics.map(({ code }) => code) };
}

const createFeature = (tagName: string, segments: string) =>
  `<${tagName} name="1"><CoordGeom>${segments}</CoordGeom></${tagName}>`;
const createLines = (...positions: string[]) =>
  positions
    .slice(1)
    .map((end, index) => `<Line><Start>${positions[index]}</Start><End>${end}</End></Line>`)
    .join('');

describe('units and frames', () => {
  it('keeps the numbers of a file without Units, and says that no unit is declared', () => {
    expect(readBody(POINTS)).toMatchObject({
      isUnitDeclared: false,
      entities: [{ x: 100, y: 200, h: 10 }, { h: undefined }],
    });
  });

  it.each([
    ['foot', 30.48],
    ['USSurveyFoot', 30.480061],
  ])('converts %s declared after the geometry', (unit, x) => {
    const { entities } = readBody(`${POINTS}<Units><Imperial linearUnit="${unit}"/></Units>`);
    expect(entities[0]).toMatchObject({ x: expect.closeTo(x, 6), h: expect.closeTo(x / 10, 6) });
  });

  it.each([
    ['epsgCode="6677"', 9, 'jgd'],
    ['epsgCode="30169"', 9, 'tokyo'],
    ['horizontalDatum="TD" horizontalCoordinateSystemName="12(X,Y)"', 12, 'tokyo'],
    ['epsgCode="3007"', undefined, undefined],
  ])('reads the frame %s', (attributes, declaredZone, declaredDatum) => {
    expect(readBody(`<CoordinateSystem ${attributes}/>`)).toMatchObject({ declaredZone, declaredDatum });
  });

  it('converts heights from a river datum to T.P.', () => {
    const feature = '<Feature><Property label="differTP" value="-0.8402"/></Feature>';
    expect(
      readBody(`<CoordinateSystem verticalDatum="Y.P">${feature}</CoordinateSystem>${POINTS}`),
    ).toMatchObject({
      entities: [{ h: expect.closeTo(9.1598, 6) }, { h: undefined }],
      codes: ['formats:heightsConverted'],
    });
  });
});

describe('geometry', () => {
  const referencingLine = createFeature('PlanFeature', '<Line><Start pntRef="A"/><End pntRef="B"/></Line>');

  it('resolves references to points that come later', () => {
    const [first, second, line] = readBody(referencingLine + POINTS).entities;
    expect(line).toMatchObject({ vertexPoints: [first, second], vertices: [100, 200, 10, 110, 200, NaN] });
  });

  it('does not guess between different points of one name', () => {
    const result = readBody(`${referencingLine}${POINTS}<CgPoint name="A">5 5</CgPoint>`);
    expect(result).toMatchObject({
      skippedCounts: { PlanFeature: 1 },
      codes: ['formats:incompleteGeometry'],
    });
  });

  it('invents no side for a parcel that does not close', () => {
    const { entities, codes } = readBody(createFeature('Parcel', createLines('0 0', '0 9', '9 9', '9 0')));
    expect(entities).toMatchObject([{ isClosed: false }]);
    expect(codes).toEqual(['formats:parcelNotClosed']);
  });

  it('reads an inner ring as a hole', () => {
    const rings = createLines('1 2', '1 4', '2 4', '1 2') + createLines('0 0', '0 9', '9 9', '0 0');
    expect(readBody(createFeature('Parcel', rings)).entities).toMatchObject([
      { role: 'parcel', holes: [[1, 2, NaN, 1, 4, NaN, 2, 4, NaN]] },
    ]);
  });

  it.each([
    ['ccw', Math.SQRT2 - 1],
    ['cw', -Math.SQRT2 - 1],
  ])('reads a %s curve from east to north', (rotation, bulge) => {
    const curve = `<Curve rot="${rotation}"><Start>0 5</Start><Center>0 0</Center><End>5 0</End></Curve>`;
    expect(readBody(createFeature('Alignment', curve)).entities).toMatchObject([
      { role: 'alignment', bulges: [expect.closeTo(bulge, 9), 0] },
    ]);
  });

  it('follows the series expansion of a clothoid', () => {
    const computePosition = (length: number) => {
      const angle = length ** 2 / (2 * 125 ** 2);
      return {
        x: length * (angle / 3 - angle ** 3 / 42),
        y: length * (1 - angle ** 2 / 10 + angle ** 4 / 216),
      };
    };
    const end = computePosition(62.5);
    const spiral = `<Spiral length="62.5" radiusStart="INF" radiusEnd="250" rot="ccw"><Start>0 0</Start><End>${end.x} ${end.y}</End></Spiral>`;
    const vertices = unpackVertices(
      (readBody(createFeature('Alignment', spiral)).entities[0] as PolylineEntity).vertices,
    );
    expect(vertices.length).toBeGreaterThan(10);
    vertices.forEach(({ x, y }, index) => {
      const expected = computePosition((62.5 * index) / (vertices.length - 1));
      expect(Math.hypot(x - expected.x, y - expected.y)).toBeLessThan(1e-4);
    });
  });

  it('reads pipes at their inverts and never at a rim, with diameters in millimetres', () => {
    const { entities } =
      readBody(`<Units><Metric linearUnit="meter" diameterUnit="meter"/></Units><PipeNetwork name="汚水">
      <Struct name="M1" elevRim="10"><Center>0 0</Center><Invert refPipe="P" elev="8"/></Struct>
      <Struct name="M2" elevRim="11"><Center>0 9 11</Center></Struct>
      <Pipe name="P" refStart="M1" refEnd="M2"><CircPipe diameter="0.15"/></Pipe></PipeNetwork>`);
    expect(entities).toMatchObject([
      { h: 10 },
      { h: 11 },
      { layer: '汚水', pipeDiameterMm: 150, vertices: [0, 0, 8, 0, 9, NaN] },
    ]);
  });

  it.each(['', '<Invert refPipe="P" elev="NaN"/>'])(
    'reads a pipe at its centres without a level in "%s"',
    (invert) => {
      const { entities } = readBody(`<PipeNetwork><Struct name="M1"><Center>0 0 8</Center>${invert}</Struct>
      <Struct name="M2"><Center>0 9 7</Center></Struct><Pipe name="P" refStart="M1" refEnd="M2"/></PipeNetwork>`);
      expect(entities[2]).toMatchObject({ role: 'pipe', vertices: [0, 0, 8, 0, 9, 7] });
    },
  );

  it('turns clockwise faces, and drops invisible and unresolved ones', () => {
    const result = readBody(`<Surface><Pnts><P id="5">0 0 1</P><P id="7">9 0 1</P><P id="9">0 9 1</P></Pnts>
      <Faces><F>5 7 9</F><F i="1">5 9 7</F><F>5 7 8</F></Faces></Surface>`);
    expect(result).toMatchObject({ entities: [{ faces: [0, 2, 1] }], skippedCounts: { F: 1 } });
  });
});

describe('damaged files', () => {
  it('refuses every prefix as truncated', () => {
    const text = `<?xml version="1.0"?><LandXML>${POINTS}</LandXML>`;
    for (let length = 0; length < text.length; length += 1) {
      expect(() => runTaskSync(readLandXml(text.slice(0, length)))).toThrow('formats:truncatedFile');
    }
  });

  it('refuses a large truncated file in its first step', () => {
    expect(() => readLandXml(`<LandXML>${POINTS.repeat(5000)}`).next()).toThrow('formats:truncatedFile');
  });

  it.each([
    ['invalidNumber {"line":2,"value":"1,5"}', '<LandXML>\n<CgPoint>1,5 2,5</CgPoint></LandXML>'],
    ['invalidXml', '<!DOCTYPE LandXML [<!ENTITY a "1 2">]><LandXML><CgPoint>&a;</CgPoint></LandXML>'],
    ['xmlTooDeep', `<LandXML>${'<Parcel>'.repeat(100)}`],
    ['unsupportedUnit', '<LandXML><Metric linearUnit="ken"/></LandXML>'],
    ['unexpectedXmlRoot', '<kml/>'],
  ])('refuses with %s', (message, text) => {
    expect(() => runTaskSync(readLandXml(text))).toThrow(`formats:${message}`);
  });
});
