import { expect, it } from 'vitest';
import { extendSelection, sortPoints, toggleId } from './pointList';

const POINTS = [{ name: 'K10', h: -2 }, { name: 'K1' }, { name: 'K3', h: 10 }, { name: 'K2', h: -2 }];
const listNames = (points: { name: string }[]) => points.map(({ name }) => name).join();

it('sorts the digits of names as numbers', () => {
  expect(listNames(sortPoints(POINTS))).toBe('K1,K2,K3,K10');
});

it('puts unknown values last in both directions', () => {
  expect(listNames(sortPoints(POINTS, ({ h }) => h))).toBe('K2,K10,K3,K1');
  expect(listNames(sortPoints(POINTS, ({ h }) => h, true))).toBe('K3,K2,K10,K1');
});

it('extends a selection from its last row, in the direction of travel', () => {
  const rowIds = [...'abcde'];
  expect(extendSelection(['b'], rowIds, 'd')).toEqual([...'bcd']);
  expect(extendSelection(['a', 'e'], rowIds, 'c')).toEqual([...'aedc']);
  expect(extendSelection(['filtered'], rowIds, 'c')).toEqual(['filtered', 'c']);
  expect(toggleId(toggleId(['a'], 'b'), 'a')).toEqual(['b']);
});
