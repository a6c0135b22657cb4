import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runTaskSync } from '../task';
import { decodeText, encodeCp932 } from '../text/encoding';
import type { ArcEntity, DrawingEntity, PointEntity, PolylineEntity, Vertices } from './drawing';
import { readDxf } from './dxf/readDxf';
import { writeDxf } from './dxf/writeDxf';
import { readLandXml } from './landxml/readLandXml';
import { writeLandXml } from './landxml/writeLandXml';
import { tessellateEntity } from './tessellation';
import { packVertices } from './vertices';

const PARAMETERS = { seed: 5, numRuns: 150 };
const generateMeters = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const coordinate = generateMeters(-300_000, 300_000);
const position = {
  x: coordinate,
  y: coordinate,
  h: fc.oneof(fc.constantFrom(undefined, 0), generateMeters(-50, 3776)),
};
const name = fc
  .array(fc.constantFrom(...'K1-表ソ髙①ｱ𠮷%^<&"\' ,', '\\U+0041', '%%d'), { minLength: 1 })
  .map((parts) => parts.join('').trim() || 'K');

function matchVertices(vertices: Vertices) {
  return Array.from(vertices, (value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, 3)));
}

describe.each([
  { format: 'DXF', unit: 'm', write: writeDxf, read: readDxf },
  { format: 'DXF', unit: 'mm', write: writeDxf, read: readDxf },
  { format: 'LandXML', unit: 'm', write: writeLandXml, read: readLandXml },
  { format: 'LandXML', unit: 'mm', write: writeLandXml, read: readLandXml },
] as const)('$format in $unit', ({ unit, write, read }) => {
  function convertEntities<Entity extends DrawingEntity>(entities: Entity[]) {
    const options = { title: '現場', zone: 9, isLocalFrame: false, createdAt: new Date(0), unit };
    const { text, encoding } = runTaskSync(write({ layers: [], entities }, options));
    return runTaskSync(read(encoding === 'cp932' ? decodeText(encodeCp932(text)) : text)).drawings[0]
      .entities as Entity[];
  }

  it('keeps the names, coordinates and unknown heights of points', () => {
    const records = fc.uniqueArray(fc.record({ ...position, name }), { selector: (point) => point.name });
    const property = fc.property(records, (values) => {
      const points = convertEntities(
        values.map((value): PointEntity => ({ type: 'point', layer: '境界', ...value })),
      );
      expect(points.map((point) => point.name)).toEqual(values.map((value) => value.name));
      expect(packVertices(points)).toEqual(matchVertices(packVertices(values)));
    });
    fc.assert(property, PARAMETERS);
  });

  it('keeps the vertices, bulges and closure of polylines', () => {
    const steps = fc.array(fc.tuple(generateMeters(-50, 50), fc.constantFrom(0, 0, 0.25, -1, 2)), {
      minLength: 3,
    });
    const property = fc.property(
      fc.record(position),
      steps,
      fc.boolean(),
      ({ x, y, h }, values, isClosed) => {
        const vertices = packVertices(
          values.map(([offset], index) => ({ x: x + offset, y: y + index * 10, h })),
        );
        const bulges = values.map(([, bulge], index) => (isClosed || index < values.length - 1 ? bulge : 0));
        const [line] = convertEntities<PolylineEntity>([
          { type: 'polyline', layer: '線', vertices, bulges, isClosed },
        ]);
        expect(line).toMatchObject({ layer: '線', isClosed, vertices: matchVertices(vertices) });
        expect(line.bulges ?? bulges.map(() => 0)).toEqual(matchVertices(bulges));
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it('keeps the course of arcs', () => {
    const angle = generateMeters(1, 359).map((degrees) => degrees + 0.0001);
    const record = fc.record({
      ...position,
      radius: generateMeters(1, 500),
      startAngle: angle,
      sweepAngle: angle,
    });
    const property = fc.property(record, (value) => {
      const arc: ArcEntity = { type: 'arc', layer: '線', ...value };
      expect(tessellateEntity(convertEntities([arc])[0])).toEqual(matchVertices(tessellateEntity(arc)));
    });
    fc.assert(property, PARAMETERS);
  });
});
