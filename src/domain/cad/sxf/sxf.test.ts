import { describe, expect, it } from 'vitest';
import { runTaskSync } from '../../task';
import { decodeText, encodeCp932 } from '../../text/encoding';
import type { DrawingEntity, PolylineEntity } from '../drawing';
import { readP21 } from '../p21/readP21';
import { writeP21 } from '../p21/writeP21';
import { readSfc } from '../sfc/readSfc';
import { writeSfc } from '../sfc/writeSfc';

const OPTIONS = { title: '現場', zone: 9, isLocalFrame: false, createdAt: new Date(0) };
const POINT = { type: 'point', layer: '境界', name: 'K1', x: -35000, y: -6000 } as const;
const TEXT = {
  type: 'text',
  layer: '文字',
  x: -34980,
  y: -5980,
  text: '求積表',
  height: 1,
  angle: -30,
  anchor: 5,
  color: 0x123456,
} as const;
const ARC = {
  type: 'arc',
  layer: '境界',
  x: -34990,
  y: -5990,
  radius: 2.5,
  startAngle: 350,
  sweepAngle: 40,
  color: 0xff8000,
} as const;
const RING: PolylineEntity = {
  type: 'polyline',
  layer: '境界',
  isClosed: true,
  vertices: [-35000, -6000, NaN, -34990, -6000, NaN, -34990, -5990, NaN],
};

/** Each record is a feature name and its arguments. An argument in brackets is a string. */
function createSfc(...records: string[]) {
  const blocks = [...records, 'drawing_sheet [a] 3 1 420 297', 'layer [A] 1', 'layer [B] 1'].map(
    (record, index) => {
      const [name, ...values] = record.split(' ');
      const formatted = values.map((value) =>
        value.startsWith('[') ? `\\'${value.slice(1, -1)}\\'` : `'${value}'`,
      );
      return `/*SXF\n#${index + 1}0 = ${name}_feature(${formatted.join(',')})\nSXF*/\n`;
    },
  );
  return `ISO-10303-21;\nDATA;\n${blocks.join('')}ENDSEC;\nEND-ISO-10303-21;\n`;
}

const readRecords = (...records: string[]) => runTaskSync(readSfc(createSfc(...records)));

function writeEntities(write: typeof writeSfc, entities: DrawingEntity[], options = OPTIONS) {
  return runTaskSync(write({ layers: [{ name: '境界', color: 0xff0000 }], entities }, options));
}

describe('readSfc', () => {
  it('reads a geodetic partial drawing easting first, without its placement on the sheet', () => {
    const { drawings } = readRecords(
      'point_marker 2 2 -6000456 -35000123 3 0 1',
      'sfig_org [平面図] 2',
      'sfig_locate 0 [平面図] 100 50 90 0.002 0.002',
    );
    expect(drawings).toMatchObject([
      { name: '平面図', entities: [{ x: -35000.123, y: -6000.456, layer: 'B', color: 0xff0000 }] },
    ]);
  });

  it('applies the placements of nested parts', () => {
    const { drawings } = readRecords(
      ...['point_marker 1 2 1000 0 3 0 1', 'sfig_org [inner] 4'],
      ...['sfig_locate 1 [inner] 0 0 0 2 2', 'sfig_org [outer] 4'],
      ...[
        'sfig_locate 1 [outer] 10000 20000 90 1 1',
        'sfig_org [plan] 1',
        'sfig_locate 0 [plan] 0 0 0 0.01 0.01',
      ],
    );
    expect(drawings[0].entities).toMatchObject([{ x: expect.closeTo(22, 9), y: expect.closeTo(10, 9) }]);
  });

  it('reads a string that ends in 表, whose second CP932 byte is a backslash', () => {
    const bytes = encodeCp932(createSfc("text_string 1 2 1 [a,(b)'求積表] 0 0 1 1 0 0 0 1 1"));
    expect(Buffer.from(bytes).includes(Buffer.from([0x95, 0x5c, 0x5c, 0x27]))).toBe(true);
    expect(runTaskSync(readSfc(decodeText(bytes))).drawings[0].entities).toMatchObject([
      { text: "a,(b)'求積表" },
    ]);
  });

  it('turns a clockwise arc into the same counterclockwise arc, and counts what it skips', () => {
    const { drawings, skippedCounts } = readRecords(
      'arc 1 1 1 1 0 0 1000 1 90 0',
      'linear_dim 1',
      'linear_dim 1',
    );
    expect(drawings[0].entities).toMatchObject([{ radius: 1, startAngle: 0, sweepAngle: 90 }]);
    expect(skippedCounts).toEqual({ linear_dim: 2 });
  });

  it('ends a unit clothoid at the tabulated position', () => {
    const { vertices } = readRecords('clothoid 1 1 1 1 0 0 1000 0 0 0 1000').drawings[0]
      .entities[0] as PolylineEntity;
    expect(vertices.slice(-3, -1)).toEqual([expect.closeTo(0.163714, 6), expect.closeTo(0.975288, 6)]);
  });

  it('refuses cyclic and explosive nesting', () => {
    const locatePart = (level: number) => `sfig_locate 1 [part${level}] 0 0 0 1 1`;
    expect(() => readRecords(locatePart(0), 'sfig_org [part0] 4', locatePart(0))).toThrow('cyclicNesting');
    const levels = Array.from({ length: 12 }, (_, level) => [
      ...Array<string>(10).fill(locatePart(level)),
      `sfig_org [part${level + 1}] 4`,
    ]);
    expect(() =>
      readRecords('line 1 1 1 1 0 0 1 1', 'sfig_org [part0] 4', ...levels.flat(), locatePart(12)),
    ).toThrow('expansionTooLarge');
  });

  it('names the line and value of a bad number', () => {
    expect(() => readRecords('line 1 1 1 1 0 0 1O 1')).toThrow(/malformed.*"line":4.*1O/);
  });
});

describe('writeSfc', () => {
  const { text } = writeEntities(writeSfc, [POINT, TEXT]);

  it('writes millimetres, easting first', () => {
    expect(text).toContain("point_marker_feature('1','2','-6000000.000000','-35000000.000000','3',");
  });

  it('declares every colour and writes no negative angle', () => {
    expect(text).toContain("pre_defined_colour_feature(\\'red\\')");
    expect(text).toContain("user_defined_colour_feature('18','52','86')");
    expect(text).toMatch(
      /text_string_feature\('2','17','1',\\'求積表\\',.*,'1000.000000','3000.000000','0.000000','330.000000000000',/,
    );
  });

  it('centres the drawing on the sheet', () => {
    const [offsetX, offsetY, , scale] = /sfig_locate_feature\('0',\\'平面図\\','(.*)'\)/
      .exec(text)![1]
      .split("','")
      .map(Number);
    expect([offsetX - 5_990_000 * scale, offsetY - 34_990_000 * scale]).toEqual([210, 148.5]);
  });
});

describe('writeP21', () => {
  const { text } = writeEntities(writeP21, [POINT, TEXT, ARC, RING]);

  it('writes an ASCII AP202 graph in which every instance precedes its uses', () => {
    expect(text).toMatch(/^[ -~\r\n]+$/);
    expect(text).toContain("CARTESIAN_POINT(' ',(-6000000.000000,-35000000.000000))");
    expect(text).toContain("PRESENTATION_LAYER_ASSIGNMENT('\\X2\\5883754C\\X0\\'");
    const definedIds = new Set<string>();
    for (const [, id, body] of text.matchAll(/^(#\d+)=([^;]*);/gm)) {
      expect((body.match(/#\d+/g) ?? []).filter((reference) => !definedIds.has(reference))).toEqual([]);
      definedIds.add(id);
    }
    expect(definedIds.size).toBeGreaterThan(50);
  });

  it('is read the same with its instances in reverse order, and refused with one missing', () => {
    const instances = text.match(/^#\d+=[^;]*;/gm)!;
    const readInstances = (list: string[]) =>
      runTaskSync(readP21(`DATA;${list.join('/* ; */')}END-ISO-10303-21;`));
    expect(readInstances([...instances].reverse())).toEqual(runTaskSync(readP21(text)));
    expect(() => readInstances(instances.filter((instance) => !instance.includes('=POLYLINE')))).toThrow(
      'malformed',
    );
  });
});

describe.each([
  ['SFC', writeSfc, readSfc],
  ['P21', writeP21, readP21],
])('%s', (_, write, read) => {
  const roundTrip = (entities: DrawingEntity[], options = OPTIONS) =>
    runTaskSync(read(writeEntities(write, entities, options).text));

  it('carries geometry, layers, colours and the zone', () => {
    const result = roundTrip([POINT, TEXT, ARC, RING]);
    expect(result.declaredZone).toBe(9);
    expect(result.drawings[0].entities).toMatchObject([
      { ...POINT, color: 0xff0000 },
      { ...TEXT, angle: expect.closeTo(330, 9) },
      { ...ARC, startAngle: expect.closeTo(350, 9), sweepAngle: expect.closeTo(40, 9) },
      RING,
    ]);
  });

  it('labels a local frame', () => {
    const result = roundTrip([POINT], { ...OPTIONS, isLocalFrame: true });
    expect([result.declaredDatum, result.declaredZone]).toEqual(['arbitrary', undefined]);
  });

  it('writes a clockwise bulge as an exact arc, and no segment of zero length', () => {
    const line = {
      ...RING,
      isClosed: false,
      vertices: [0, 0, NaN, 0, 10, NaN, 0, 10, NaN, 0, 20, NaN],
      bulges: [-1, 0, 0, 0],
    };
    expect(roundTrip([line]).drawings[0].entities).toMatchObject([
      {
        type: 'arc',
        x: 0,
        y: 5,
        radius: 5,
        startAngle: expect.closeTo(0, 9),
        sweepAngle: expect.closeTo(180, 9),
      },
      { vertices: [0, 10, NaN, 0, 20, NaN] },
    ]);
  });

  it('stays within 256 layers and 240 colours, and reports that and the lost heights', () => {
    const points = Array.from({ length: 300 }, (_, index) => ({
      ...POINT,
      x: index,
      h: 1,
      layer: `L${index}`,
      color: index + 1,
    }));
    const codes = writeEntities(write, points).diagnostics.map(({ code }) => code);
    expect(codes).toEqual(['sxf:heightsOmitted', 'sxf:lostColors', 'sxf:mergedLayers']);
    expect(roundTrip(points).drawings[0]).toMatchObject({
      layers: { length: 256 },
      entities: { length: 300 },
    });
  });

  it('refuses a truncated file', () => {
    expect(() => runTaskSync(read(writeEntities(write, [POINT]).text.slice(0, -200)))).toThrow(
      'truncatedFile',
    );
  });
});

it('reports an SFC name that contains the string delimiter', () => {
  const drawing = { layers: [], entities: [{ ...POINT, name: "K\\'1" }] };
  expect(runTaskSync(writeSfc(drawing, OPTIONS)).diagnostics).toEqual([
    { code: 'sxf:apostrophesChanged', parameters: { count: 1 } },
  ]);
});
