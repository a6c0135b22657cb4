import { expect, it } from 'vitest';
import type { DrawingEntity } from '../cad/drawing';
import { decodeBatch, encodeDrawing } from './drawingBatches';

function transferEntities(entities: DrawingEntity[]) {
  const batches = [...encodeDrawing({ layers: [{ name: '境界', color: 0xff0000 }], entities })];
  const decoded: DrawingEntity[] = [];
  for (const { batch } of batches) decodeBatch(JSON.parse(JSON.stringify(batch)), decoded);
  return { batches, decoded };
}

it('carries each kind of entity through JSON, with the colour of its layer', () => {
  const layer = '境界';
  const vertices = [-115_300.123, 24_180.456, NaN, 1, 2, NaN, 3, 4, NaN];
  const entities: DrawingEntity[] = [
    { type: 'point', layer, x: 1.001, y: -2.002, name: 'K1' },
    {
      type: 'polyline',
      layer,
      vertices,
      isClosed: true,
      role: 'parcel',
      name: '12-3',
      bulges: [0.5, 0, 0],
      holes: [vertices],
    },
    { type: 'arc', layer, color: 0, x: 5, y: 6, radius: 7, startAngle: 30, sweepAngle: 90 },
    { type: 'text', layer, x: 8, y: 9, text: '表\n裏', height: 2.5, angle: -15, anchor: 5 },
    { type: 'surface', layer, vertices: [0, 0, -1.234, 1, 2, NaN, 3, 4, 0], faces: [0, 1, 2] },
  ];
  expect(transferEntities(entities).decoded).toEqual(
    entities.map((entity) => ({ color: 0xff0000, ...entity })),
  );
});

it('keeps order and accumulates no rounding error across batches', () => {
  const entities = Array.from(
    { length: 30_000 },
    (_, index) => ({ type: 'point', layer: '', x: index * 0.33337, y: 0 }) as const,
  );
  const { batches, decoded } = transferEntities(entities);
  expect(batches.map(({ isLast }) => isLast)).toEqual([false, false, true]);
  const errors = entities.map(({ x }, index) => Math.abs((decoded[index] as { x: number }).x - x));
  expect(Math.max(...errors)).toBeLessThan(0.000051);
});

it('splits a large surface into small batches and keeps the entity indexes', () => {
  const vertices = Array.from({ length: 100_002 }, (_, index) => (index % 977) / 4);
  const faces = Array.from({ length: 200_001 }, (_, index) => index % 33_334);
  const point = { type: 'point', layer: '', x: 1, y: 2 } as const;
  const entities: DrawingEntity[] = [point, { type: 'surface', layer: '', vertices, faces }, point];
  const { batches, decoded } = transferEntities(entities);
  expect(Math.max(...batches.map(({ batch }) => batch.values.length))).toBeLessThan(100_000);
  expect(JSON.stringify(decoded)).toBe(JSON.stringify(entities));
});
