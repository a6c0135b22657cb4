import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { sortByName } from '../text/search';
import { createPointSorter } from './pointSorter';

const POINTS = [{ name: 'K10', h: -2 }, { name: 'K1' }, { name: 'K3', h: 10 }, { name: 'K2', h: -2 }];
const getHeight = ({ h }: { name: string; h?: number }) => h;
const listNames = (points: { name: string }[]) => points.map(({ name }) => name).join();

it('sorts the digits of names as numbers', () => {
  expect(listNames(sortByName(POINTS))).toBe('K1,K2,K3,K10');
});

it('puts unknown values last in both directions', () => {
  expect(listNames(createPointSorter(getHeight, false)(POINTS))).toBe('K2,K10,K3,K1');
  expect(listNames(createPointSorter(getHeight, true)(POINTS))).toBe('K3,K2,K10,K1');
});

it('keeps the order through insertions, replacements and deletions', () => {
  const edit = fc.tuple(fc.nat(), fc.nat(3), fc.array(fc.integer(), { maxLength: 130, size: 'max' }));
  const property = fc.property(fc.array(edit), (edits) => {
    const sortByHeight = createPointSorter(getHeight, false);
    let points: { name: string; h: number }[] = [];
    for (const [offset, deleteCount, heights] of edits) {
      points = [...points];
      points.splice(offset % (points.length + 1), deleteCount, ...heights.map((h) => ({ name: 'K', h })));
      const expectedHeights = points.map(({ h }) => h).sort((left, right) => left - right);
      expect(sortByHeight(points).map(getHeight)).toEqual(expectedHeights);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

it('evaluates only the point that was added', () => {
  const getValue = vi.fn(getHeight);
  const sortByHeight = createPointSorter(getValue, false);
  sortByHeight(POINTS);
  getValue.mockClear();
  expect(listNames(sortByHeight([...POINTS, { name: 'K4', h: 0 }]))).toBe('K2,K10,K4,K3,K1');
  expect(getValue).toHaveBeenCalledOnce();
});
