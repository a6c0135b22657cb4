import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runTask, runTaskSync, TaskCancelledError } from '../../task';
import { decodeText } from '../../text/encoding';
import type { PolylineEntity } from '../drawing';
import { tessellateEntity } from '../tessellation';
import { unpackVertices } from '../vertices';
import { readDxf } from './readDxf';

/** Each run of spaces stands for a line break. */
function createDxf(entities: string, blocks = '', header = '') {
  const text = `0 SECTION 2 HEADER ${header} 0 ENDSEC 0 SECTION 2 BLOCKS ${blocks} 0 ENDSEC
    0 SECTION 2 ENTITIES ${entities} 0 ENDSEC 0 EOF `;
  return text.replace(/\s+/g, '\r\n');
}

const readText = (text: string) => runTaskSync(readDxf(text));
const readEntities = (...parts: Parameters<typeof createDxf>) =>
  readText(createDxf(...parts)).drawings[0].entities;
const matchNumber = (value: number) => expect.closeTo(value, 6);
const createBlock = (name: string, content: string) => `0 BLOCK 2 ${name} ${content} 0 ENDBLK `;

describe('entities', () => {
  it('reads group 10 as the easting, and Z = 0 as an unknown height', () => {
    expect(readEntities('0 POINT 10 -6000 20 -35000 30 12.5 0 POINT 10 1 20 2 30 0.0')).toMatchObject([
      { x: -35000, y: -6000, h: 12.5 },
      { x: 2, y: 1, h: undefined },
    ]);
  });

  it('reads CP932 text in a file without a code page', () => {
    const bytes = Buffer.from(createDxf('0 TEXT 8 \x8b\xab\x8aE 10 0 20 0 40 1 1 \x95\x5cU+0041'), 'latin1');
    expect(readText(decodeText(bytes)).drawings[0].entities).toMatchObject([
      { layer: '境界', text: '表U+0041' },
    ]);
  });

  it('mirrors an ARC and a bulge with extrusion -1, but not a LINE', () => {
    const extrusion = '210 0 220 0 230 -1';
    const entities = readEntities(`0 ARC 10 10 20 5 40 2 50 0 51 90 ${extrusion}
      0 LWPOLYLINE 38 3 10 1 20 2 42 0.5 10 3 20 4 ${extrusion} 0 LINE 10 1 20 2 11 3 21 4 ${extrusion}`);
    expect(entities).toMatchObject([
      { x: 5, y: -10, radius: 2, startAngle: matchNumber(90), sweepAngle: 90 },
      { vertices: [2, -1, -3, 4, -3, -3], bulges: [-0.5, 0] },
      { vertices: [2, 1, NaN, 4, 3, NaN] },
    ]);
  });

  it('samples a rational spline on the circle that it describes', () => {
    const [spline] = readEntities(`0 SPLINE 71 2 40 0 40 0 40 0 40 1 40 1 40 1 41 1 41 ${Math.SQRT1_2} 41 1
      10 10 20 0 10 10 20 10 10 0 20 10`);
    const radii = unpackVertices((spline as PolylineEntity).vertices).map(({ x, y }) => Math.hypot(x, y));
    expect(radii.length).toBeGreaterThan(16);
    expect(radii).toEqual(radii.map(() => matchNumber(10)));
  });

  it('passes a spline through its fit points', () => {
    const [spline] = readEntities('0 SPLINE 11 0 21 0 11 5 21 3 11 10 21 0');
    expect(unpackVertices((spline as PolylineEntity).vertices)).toContainEqual({ x: 3, y: 5 });
  });

  it('joins 3DFACE records into one counterclockwise surface', () => {
    const entities = readEntities(
      '0 3DFACE 10 0 20 0 11 0 21 1 12 1 22 1 13 1 23 1 0 3DFACE 10 0 20 0 11 1 21 0 12 1 22 1',
    );
    expect(entities).toMatchObject([{ type: 'surface', faces: [0, 2, 1, 0, 3, 2] }]);
  });

  it('reads a polyline of any length', () => {
    const corners = Array.from({ length: 20_000 }, (_, index) => `10 ${index} 20 1`);
    const [, polyline] = readEntities(`0 LINE 11 1 0 LWPOLYLINE ${corners.join(' ')}`) as PolylineEntity[];
    expect(unpackVertices(polyline.vertices).map(({ y }) => y)).toEqual([...corners.keys()]);
  });

  it('turns a fitted TEXT towards its second point', () => {
    expect(readEntities('0 TEXT 10 1 20 1 11 3 21 3 72 5 1 A')).toMatchObject([{ x: 1, y: 1, angle: 45 }]);
  });

  it('mirrors the box of an MTEXT with extrusion -1, but not its position', () => {
    expect(readEntities('0 MTEXT 10 7 20 2 50 30 71 7 1 A 210 0 220 0 230 -1')).toMatchObject([
      { x: 2, y: 7, angle: matchNumber(330), anchor: 3 },
    ]);
  });

  it('removes the formatting of MTEXT', () => {
    expect(readEntities('0 MTEXT 10 0 20 0 3 {\\fArial|b0;%%c150} 1 \\P\\U+5883')).toMatchObject([
      { text: 'φ150\n境' },
    ]);
  });

  it('removes an MTEXT colour code that has no semicolon', () => {
    expect(readEntities('0 MTEXT 1 {\\C1市道}\\C3;5号')).toMatchObject([{ text: '市道5号' }]);
  });

  it('counts unsupported and paper space entities', () => {
    expect(readText(createDxf('0 XLINE 0 XLINE 0 LINE 67 1')).skippedCounts).toEqual({ XLINE: 2, LINE: 1 });
  });

  it('reports the median text height, also of labels that became names', () => {
    expect(readText(createDxf('0 POINT 10 0 20 0 0 TEXT 10 0 20 0 40 500 1 K1')).medianTextHeight).toBe(500);
  });

  it('converts feet, and takes millimetres only as a hint', () => {
    expect(readEntities('0 POINT 10 100 20 10', '', '9 $INSUNITS 70 2')).toMatchObject([
      { y: matchNumber(30.48) },
    ]);
    expect(readText(createDxf('', '', '9 $INSUNITS 70 4'))).toMatchObject({
      isUnitDeclared: false,
      unitHint: 'mm',
    });
  });
});

describe('hatches', () => {
  const CORNERS = '10 0 20 0 10 4 20 0 10 4 20 3';
  const SIDES = '0 LINE 5 A1 11 4 0 LINE 5 A2 10 4 11 4 21 3 0 LINE 5 A3 10 4 20 3';
  const createHatch = (sources = '97 0') =>
    `0 HATCH 10 0 20 0 91 1 92 2 ${CORNERS} ${sources} 75 0 98 1 10 9 20 9`;
  const ASSOCIATIVE_HATCH = createHatch('97 3 330 A1 330 A2 330 A3');

  it('reads the boundary without the seed point, also in a block', () => {
    expect(readEntities('0 INSERT 8 敷地 2 A 10 100', createBlock('A', createHatch()))).toMatchObject([
      { layer: '敷地', isClosed: true, vertices: [0, 100, NaN, 0, 104, NaN, 3, 104, NaN] },
    ]);
  });

  it.each([
    ['its sources precede it', `${SIDES} ${ASSOCIATIVE_HATCH}`, 3],
    ['its sources follow it', `${ASSOCIATIVE_HATCH} ${SIDES}`, 3],
    ['a polyline has its sides', `${createHatch()} 0 LWPOLYLINE 70 1 10 4 20 0 10 0 20 0 10 4 20 3`, 1],
    [
      'a polyline has its arc, from another corner and in reverse',
      `0 HATCH 91 1 92 2 ${CORNERS} 42 0.5 0 LWPOLYLINE 70 1 10 4 20 0 10 0 20 0 42 -0.5 10 4 20 3`,
      1,
    ],
  ])('counts a hatch as skipped when %s', (_, entities, entityCount) => {
    const { drawings, skippedCounts } = readText(createDxf(entities));
    expect(drawings[0].entities).toHaveLength(entityCount);
    expect(skippedCounts).toEqual({ HATCH: 1 });
  });

  it.each([
    ['a source is missing', `${ASSOCIATIVE_HATCH} 0 LINE 5 A1 11 4`],
    ['a source is invisible', `${ASSOCIATIVE_HATCH} ${SIDES} 60 1`],
    ['a polyline through its corners has an arc', `${createHatch()} 0 LWPOLYLINE 70 1 ${CORNERS} 42 0.5`],
  ])('keeps the outline when %s', (_, entities) => {
    expect(readText(createDxf(entities)).diagnostics).toContainEqual({
      code: 'formats:hatchesOutlined',
      parameters: { count: 1 },
    });
  });

  it('leaves a gap between edges open, and omits a path with an unknown edge', () => {
    const edges = '92 0 72 1 11 4 72 1 10 4 11 4 21 3';
    expect(readEntities(`0 HATCH 91 2 ${edges} ${edges} 72 9`)).toMatchObject([
      { isClosed: false, vertices: [0, 0, NaN, 0, 4, NaN, 3, 4, NaN] },
    ]);
  });

  it('gives finite geometry for any sequence of boundary groups', () => {
    const codes = fc.constantFrom(10, 20, 10, 20, 11, 21, 12, 40, 42, 50, 51, 72, 72, 73, 92, 94);
    const group = fc.tuple(codes, fc.constantFrom(0, 1, 2, 3, 4, -1, 0.5, 360, 1e300));
    const property = fc.property(fc.array(group, { minLength: 5, maxLength: 30 }), (groups) => {
      const outlines = readEntities(`0 HATCH 91 1 92 0 ${groups.flat().join(' ')}`) as PolylineEntity[];
      const positions = outlines.flatMap((outline) => unpackVertices(tessellateEntity(outline)));
      expect(positions.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
    });
    fc.assert(property, { seed: 5, numRuns: 1000 });
  });
});

describe('point names', () => {
  it('takes the label beside a point, but no spot height or distant text', () => {
    const entities = readEntities(`0 POINT 10 0 20 0 0 POINT 10 50 20 0 0 TEXT 10 0.2 20 0 40 1 1 12.34
      0 TEXT 10 1 20 1 40 1 1 K1 0 TEXT 10 70 20 0 40 1 1 道路`);
    expect(entities).toMatchObject([
      { name: 'K1' },
      { name: undefined },
      { text: '12.34' },
      { text: '道路' },
    ]);
  });

  it('follows the common label offset where labels are nearer to the next point', () => {
    const eastings = [0, 1.1, 2.3, 3.6];
    const points = eastings.map((y) => `0 POINT 10 ${y} 20 0`);
    const labels = eastings.map((y, index) => `0 TEXT 10 ${y + 1} 20 0 40 1 1 K${index}`);
    expect(readEntities([...points, ...labels].join(' '))).toMatchObject(
      eastings.map((y, index) => ({ y, name: `K${index}` })),
    );
  });

  it('takes a label that ends beside its point, unless it also starts beside another', () => {
    const labelledPoint = '0 POINT 10 0 20 0 0 TEXT 10 -4.5 20 0 40 1 1 K0930140';
    expect(readEntities(labelledPoint)).toMatchObject([{ name: 'K0930140' }]);
    expect(readEntities(`0 POINT 10 -5 20 0 ${labelledPoint}`)).toMatchObject([
      { name: undefined },
      { name: undefined },
      { text: 'K0930140' },
    ]);
  });

  it('takes distant labels when every point has one at the same offset', () => {
    const entities = [0, 20, 50].map((y) => `0 POINT 10 ${y} 20 0 0 TEXT 10 ${y - 6} 20 0 40 1 1 K${y}`);
    expect(readEntities(entities.join(' '))).toMatchObject([0, 20, 50].map((y) => ({ y, name: `K${y}` })));
  });

  it('takes the first line of a label that also gives the height, and keeps that label', () => {
    expect(readEntities('0 POINT 10 0 20 0 0 MTEXT 10 1 20 1 40 1 1 K6\\P12.345')).toMatchObject([
      { name: 'K6' },
      { text: 'K6\n12.345' },
    ]);
  });

  it('takes the name attribute of a block reference', () => {
    const entities = readEntities(
      '0 INSERT 2 杭 10 3 20 4 30 5 66 1 0 ATTRIB 2 点名 1 T-1 0 SEQEND',
      createBlock('杭', ''),
    );
    expect(entities).toMatchObject([{ type: 'point', name: 'T-1', x: 4, y: 3, h: 5 }]);
  });
});

describe('points drawn as symbols', () => {
  const EASTINGS = [0, 20, 50];
  const createLabel = (y: number, text: string) => `0 TEXT 8 点名 10 ${y + 0.6} 20 7.6 40 1 1 ${text}`;
  const createCircle = (y: number, radius = 0.4) => `0 CIRCLE 10 ${y} 20 7 30 12 40 ${radius}`;
  const readPoints = (createEntities: (y: number) => string, blocks = '') =>
    readEntities(EASTINGS.map(createEntities).join(' '), blocks).filter(({ type }) => type === 'point');

  it.each<[string, (y: number) => string]>([
    ['a circle', (y) => createCircle(y)],
    ['concentric circles', (y) => `${createCircle(y)} ${createCircle(y, 0.2)}`],
    ['a circle around a POINT', (y) => `0 POINT 10 ${y} 20 7 30 12 ${createCircle(y)}`],
    ['a block, at its insertion point', (y) => `0 INSERT 2 杭 10 ${y} 20 7 30 12 41 0.1 42 0.1`],
  ])('reads one named point from %s', (_, createSymbol) => {
    const blocks = createBlock('杭', '0 CIRCLE 10 0 20 1 40 4');
    expect(readPoints((y) => `${createSymbol(y)} ${createLabel(y, `K${y}`)}`, blocks)).toMatchObject(
      EASTINGS.map((y) => ({ name: `K${y}`, x: 7, y, h: 12 })),
    );
  });

  it.each<[string, (y: number) => string]>([
    ['a large circle', (y) => `${createCircle(y, 5)} ${createLabel(y, `T${y}`)}`],
    ['a circled number', (y) => `${createCircle(y, 1)} 0 TEXT 10 ${y - 0.4} 20 6.5 40 1 1 ${y}`],
    ['a map annotation', (y) => `${createCircle(y)} ${createLabel(y, y === 0 ? 'M' : `φ${y}0`)}`],
    ['a spot height', (y) => `${createCircle(y)} ${createLabel(y, `${y}.25`)}`],
    ['a mostly unlabelled symbol', (y) => `${createCircle(y)} ${y === 0 ? createLabel(y, 'HP400') : ''}`],
  ])('reads no point from %s', (_, createEntities) => {
    expect(readPoints(createEntities)).toEqual([]);
  });
});

describe('blocks', () => {
  it('subtracts the base point, then scales, rotates and translates', () => {
    const blocks = createBlock('A', '10 1 20 1 0 POINT 8 0 10 2 20 1');
    expect(readEntities('0 INSERT 8 杭 2 a 10 100 20 200 41 3 42 3 50 90', blocks)).toMatchObject([
      { layer: '杭', x: matchNumber(203), y: matchNumber(100) },
    ]);
  });

  it('places a raised text in a tilted block where a point at its position lands', () => {
    const position = '10 1 20 2 30 5';
    const blocks = createBlock('A', `0 TEXT ${position} 1 9.9 0 MTEXT ${position} 1 9.9 0 POINT ${position}`);
    // The block's axes are north, (-0.8, 0, 0.6) and the extrusion.
    const expected = { x: matchNumber(1), y: matchNumber(2 * -0.8 + 5 * 0.6) };
    const extrusion = '210 0.6 220 0 230 0.8';
    expect(readEntities(`0 INSERT 2 A ${extrusion}`, blocks)).toMatchObject([expected, expected, expected]);
    expect(readEntities(`0 TEXT ${position} 1 A ${extrusion}`)).toMatchObject([
      { ...expected, h: undefined },
    ]);
  });

  it('keeps an attribute on its own layer, unless that is layer 0', () => {
    const insert = '0 INSERT 8 杭 2 A 0 ATTRIB 8 標高 1 12.3 0 ATTRIB 8 0 1 鋲 0 SEQEND';
    expect(readEntities(insert, createBlock('A', ''))).toMatchObject([{ layer: '標高' }, { layer: '杭' }]);
  });

  const createChain = (depth: number, fanOut: number) =>
    Array.from({ length: depth }, (_, index) =>
      createBlock(`B${index}`, `0 INSERT 2 B${index + 1} `.repeat(fanOut)),
    ).join('');

  it.each([
    ['cyclicNesting', '', createChain(1, 1) + createBlock('B1', '0 INSERT 2 B0')],
    ['nestingTooDeep', '', createChain(100, 1)],
    ['expansionTooLarge', '', createChain(12, 10)],
    ['expansionTooLarge', '70 30000 71 30000', createBlock('B0', '')],
  ])('refuses with %s', (code, groups, blocks) => {
    expect(() => readEntities(`0 INSERT 2 B0 ${groups}`, blocks)).toThrow(`formats:${code}`);
  });
});

describe('damaged files', () => {
  it('refuses every prefix that ends before the entities do', () => {
    const text = createDxf(
      '0 POINT 10 -1.5e3 20 2 0 POLYLINE 0 VERTEX 10 1 20 1 0 VERTEX 10 2 20 2 0 SEQEND',
    );
    for (let length = 0; length < text.lastIndexOf('ENDSEC') + 5; length += 1) {
      expect(() => readText(text.slice(0, length))).toThrow('formats:truncatedFile');
    }
  });

  it.each([
    ['formats:invalidNumber {"line":20,"value":"1,5"}', createDxf('0 POINT 10 1,5 20 2')],
    ['formats:invalidGroupCode {"line":19}', createDxf('0 POINT x 1')],
  ])('refuses with %s', (message, text) => {
    expect(() => readText(text)).toThrow(message);
  });
});

it('reports rising progress and can be cancelled', async () => {
  const text = createDxf('0 POINT 10 1 20 2 '.repeat(5000));
  const fractions = [...readDxf(text)];
  expect(fractions.length).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  await expect(runTask(readDxf(text), { signal: AbortSignal.abort() })).rejects.toThrow(TaskCancelledError);
});
