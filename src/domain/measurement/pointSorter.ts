import { sliceChangedItems } from '@/domain/listChanges';
import { compareNames } from '@/domain/text/search';

export type SortValue = string | number | undefined;

/** Above this, one sort is cheaper than an insertion for each point. */
const MAX_INSERTION_COUNT = 100;

function findInsertionIndex<Item>(sortedItems: readonly Item[], isAfter: (item: Item) => boolean): number {
  let [start, end] = [0, sortedItems.length];
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (isAfter(sortedItems[middle])) end = middle;
    else start = middle + 1;
  }
  return start;
}

/**
 * Returns a function that sorts successive versions of one list, and compares only the points that changed since its
 * previous call. Unknown values come last in both directions, and equal values are in order of name.
 */
export function createPointSorter<Point extends { name: string }>(
  getValue: (point: Point) => SortValue,
  isDescending: boolean,
): (points: readonly Point[]) => Point[] {
  type Entry = { point: Point; value: SortValue };
  let previousPoints: readonly Point[] = [];
  let entries: Entry[] = [];

  function compareValues(left: SortValue, right: SortValue): number {
    if (left === undefined || right === undefined)
      return Number(left === undefined) - Number(right === undefined);
    const order = typeof left === 'number' ? left - Number(right) : compareNames(left, String(right));
    return isDescending ? -order : order;
  }
  const compareEntries = (left: Entry, right: Entry): number =>
    compareValues(left.value, right.value) || compareNames(left.point.name, right.point.name);
  const buildEntry = (point: Point): Entry => ({ point, value: getValue(point) });

  return (points) => {
    const { removedItems, addedItems } = sliceChangedItems(previousPoints, points);
    previousPoints = points;
    if (addedItems.length > MAX_INSERTION_COUNT) {
      entries = points.map(buildEntry).sort(compareEntries);
    } else {
      const removedPoints = new Set(removedItems);
      entries = entries.filter(({ point }) => !removedPoints.has(point));
      for (const entry of addedItems.map(buildEntry)) {
        const index = findInsertionIndex(entries, (other) => compareEntries(other, entry) > 0);
        entries.splice(index, 0, entry);
      }
    }
    return entries.map(({ point }) => point);
  };
}
