import { expect, it } from 'vitest';
import { extendSelection, toggleId } from './selection';

it('extends a selection from its last row, in the direction of travel', () => {
  const rowIds = [...'abcde'];
  expect(extendSelection(['b'], rowIds, 'd')).toEqual([...'bcd']);
  expect(extendSelection(['a', 'e'], rowIds, 'c')).toEqual([...'aedc']);
  expect(extendSelection(['filtered'], rowIds, 'c')).toEqual(['filtered', 'c']);
  expect(toggleId(toggleId(['a'], 'b'), 'a')).toEqual(['b']);
});
