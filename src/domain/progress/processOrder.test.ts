import { expect, it } from 'vitest';
import { buildProcessInsert, buildProcessSwap, sortProcesses } from './processOrder';

const buildProcess = (id, section_id, order) => ({ id, name: id, site_id: 'site', section_id, order });

it('sorts common processes first, then by section, order and id', () => {
  const processes = [
    buildProcess('east-1', 'east', 0),
    buildProcess('common-3', null, 5),
    buildProcess('west-1', 'west', 9),
    buildProcess('common-2', null, 5),
    buildProcess('common-1', null, 1),
  ];
  expect(sortProcesses(processes, ['west', 'east']).map(({ id }) => id)).toEqual([
    'common-1',
    'common-2',
    'common-3',
    'west-1',
    'east-1',
  ]);
});

it('appends a process after a gap in the order values', () => {
  const siblings = [buildProcess('a', null, 0), buildProcess('b', null, 7)];
  expect(buildProcessInsert({ site_id: 'site', section_id: null }, siblings, 'c').fields).toEqual({
    name: 'c',
    order: 8,
  });
});

it('exchanges two processes that have the same order value', () => {
  const siblings = [buildProcess('a', null, 0), buildProcess('b', null, 1), buildProcess('c', null, 1)];
  expect(buildProcessSwap(siblings, 1).map(({ id, fields }) => [id, fields.order])).toEqual([['b', 2]]);
});
