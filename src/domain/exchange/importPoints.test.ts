import { expect, it } from 'vitest';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { proposeDuplicatePolicy } from './importPoints';

it.each<[string, Partial<SurveyPoint>]>([
  ['replace', {}],
  ['replace', { note: 'BM' }],
  ['rename', { note: 'Agreed with the neighbor' }],
  ['skip', { h: 3 }],
  ['rename', { h: 0 }],
  ['rename', { x: 1.002 }],
  ['rename', { import_id: undefined }],
  ['rename', { owner_id: 'colleague' }],
])('proposes to %s when a file gives a height to an imported point with %o', (expectedPolicy, patch) => {
  const point = { type: 'point', layer: '0', name: 'K1', x: 1, y: 2, h: 3, note: 'BM' } as const;
  const existing = { name: 'K1', x: 1, y: 2, import_id: 'plan', owner_id: 'user', ...patch } as SurveyPoint;
  expect(proposeDuplicatePolicy([{ point, existing }], ({ owner_id }) => owner_id === 'user')).toBe(
    expectedPolicy,
  );
});
