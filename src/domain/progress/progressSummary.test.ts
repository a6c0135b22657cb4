import { expect, it } from 'vitest';
import { summarizeProgress } from './progressSummary';

const processes = [
  { id: 'survey', section_id: null },
  { id: 'paving', section_id: 'a' },
];
const cells = [
  { id: 'a_survey', status: 'done', percent: 100 },
  { id: 'a_paving', status: 'on_hold', percent: 50 },
  { id: 'a_deleted', status: 'on_hold', percent: 90 },
] as const;

it('averages over the cells that apply, counting unedited ones as zero', () => {
  expect(summarizeProgress(['a', 'b'], processes, cells)).toEqual({ percent: 50, onHoldCount: 1 });
});

it('counts only the given sections', () => {
  expect(summarizeProgress(['b'], processes, cells)).toEqual({ percent: 0, onHoldCount: 0 });
});

it('has no percentage without processes', () => {
  expect(summarizeProgress(['a'], [], cells).percent).toBeUndefined();
});
