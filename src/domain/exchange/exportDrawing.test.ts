import { expect, it } from 'vitest';
import { CORNERS, createPoint, LOT, TestSection } from '../../../tests/support/importSection';
import type { DrawingEntity } from '../cad/drawing';
import { runTaskSync } from '../task';
import { buildExportContent, SURVEY_SOURCE_ID } from './exportDrawing';

it('exports the vertices of a lot although their layer is excluded', () => {
  const section = new TestSection();
  section.importEntities([createPoint('T1', 7, 7), ...[...CORNERS].reverse(), LOT]);
  const excludedLayers = new Map([[SURVEY_SOURCE_ID, new Set(['points'])]]);
  const { drawing } = runTaskSync(
    buildExportContent({ ...section.getRecords(), drawings: new Map() }, excludedLayers),
  );
  expect(drawing.entities).toMatchObject([...CORNERS, LOT]);
});

it('lists the surfaces of one collection separately, and exports the chosen one on its original layer', () => {
  const entities = ['現況', '設計'].map<DrawingEntity>((name) => ({
    type: 'surface',
    layer: 'Surfaces',
    name,
    vertices: LOT.vertices,
    faces: [0, 1, 2],
  }));
  const layers = [{ name: 'Surfaces' }];
  const sources = { points: [], features: [], drawings: new Map([['plan', { layers, entities }]]) };
  const content = runTaskSync(buildExportContent(sources, new Map([['plan', new Set(['現況'])]])));
  expect([...content.layerCountsBySource.get('plan')!.keys()]).toEqual(['現況', '設計']);
  expect(content.drawing).toEqual({ layers, entities: [entities[1]] });
});
