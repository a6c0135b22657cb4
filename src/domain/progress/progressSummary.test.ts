import { expect, it } from 'vitest';
import { summarizeProgress } from './progressSummary';

const processes = [
  { id: 'survey', section_id: null },
  { id: 'paving', section_id: 'a' },
];
const cells = [
  { id: 'a_survey', status: 'done', percent: 100, assignee_id: 'endo' },
  { id: 'a_paving', status: 'on_hold', percent: 50, assignee_id: 'endo' },
  { id: 'a_deleted', status: 'on_hold', percent: 90, assignee_id: 'endo' },
] as const;

it('averages over the cells that apply, counting unedited ones as zero', () => {
  expect(summarizeProgress(['a', 'b'], processes, cells, 'mori')).toEqual({
    percent: 50,
    onHoldCount: 1,
    assignedCount: 0,
  });
});

it('counts only the given sections', () => {
  expect(summarizeProgress(['b'], processes, cells, 'mori')).toEqual({
    percent: 0,
    onHoldCount: 0,
    assignedCount: 0,
  });
});

it('counts the assignments of a member, except finished ones and those of deleted processes', () => {
  expect(summarizeProgress(['a', 'b'], processes, cells, 'endo').assignedCount).toBe(1);
});

it('has no percentage without processes', () => {
  expect(summarizeProgress(['a'], [], cells, 'mori').percent).toBeUndefined();
});
