import { describe, expect, it } from 'vitest';
import {
  CORNERS,
  createSectionWithK1,
  LOT,
  sectionScope,
  TestSection,
} from '../../../tests/support/importSection';
import type { PolylineEntity } from '../cad/drawing';
import { buildEntityCopy, listStakeTargets } from './copyEntity';
import { measureEntity } from './entityMeasures';

describe('an entity of a stored drawing', () => {
  const neighbor = { ...LOT, name: '12-4', vertices: [0, 0, NaN, 10, 10, NaN, 0, 10, NaN] };
  const drawing = { layers: [], entities: [...CORNERS, LOT, neighbor] };
  const hole = [6, 1, NaN, 8, 1, NaN, 8, 3, NaN];
  const copyEntity = (section: TestSection, entity: PolylineEntity) =>
    section.applyChanges(buildEntityCopy(entity, { ...section.getRecords(), drawing, sectionScope, now: 1 }));

  it('is copied once, with its corners’ names, sharing corners with its neighbour', () => {
    const section = copyEntity(copyEntity(createSectionWithK1(), LOT), neighbor);
    expect(section.describePoints()).toEqual(['K1 0.05', 'K1_2 0', 'K2 10', 'K3 10', 'P1 0']);
    expect(section.listRecords('features').map(({ lot }) => lot?.lot_number)).toEqual(['12-3', '12-4']);
    expect(() => copyEntity(section, LOT)).toThrow('alreadyCopied');
  });

  it('is not registered as a lot when it has a hole', () => {
    const features = copyEntity(new TestSection(), { ...LOT, holes: [hole] }).listRecords('features');
    expect(features.map(({ type, lot }) => [type, lot])).toEqual(Array(2).fill(['polygon', undefined]));
  });

  it('is measured without its holes and with its arcs', () => {
    expect(measureEntity({ ...LOT, holes: [hole] }).area).toBe(48);
    expect(measureEntity({ ...LOT, bulges: [-1, 0, 0] })).toEqual({
      area: expect.closeTo(50 + 12.5 * Math.PI, 6),
      length: expect.closeTo(5 * Math.PI + 10 + 10 * Math.SQRT2, 6),
    });
  });

  it('is staked from the pressed vertex', () => {
    const { targets, activeIndex } = listStakeTargets(neighbor, drawing, { x: 10, y: 10 });
    expect([targets.map(({ name }) => name), activeIndex]).toEqual([['K1', 'K3', '12-4#3'], 1]);
  });
});
