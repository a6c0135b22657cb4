import { compareNames } from '@/domain/text/search';

export type SortValue = string | number | undefined;

/** Unknown values come last in both directions, and equal values are in order of name. */
export function sortPoints<Point extends { name: string }>(
  points: readonly Point[],
  getValue: (point: Point) => SortValue = ({ name }) => name,
  isDescending: boolean = false,
): Point[] {
  function compareValues(left: SortValue, right: SortValue): number {
    if (left === undefined || right === undefined)
      return Number(left === undefined) - Number(right === undefined);
    const order = typeof left === 'number' ? left - Number(right) : compareNames(left, String(right));
    return isDescending ? -order : order;
  }
  return points
    .map((point) => ({ point, value: getValue(point) }))
    .sort(
      (left, right) =>
        compareValues(left.value, right.value) || compareNames(left.point.name, right.point.name),
    )
    .map(({ point }) => point);
}

export function toggleId(selectedIds: readonly string[], id: string): string[] {
  return selectedIds.includes(id)
    ? selectedIds.filter((selectedId) => selectedId !== id)
    : [...selectedIds, id];
}

/** Adds the rows from the last selected one to `id`, as Shift does in a file manager. */
export function extendSelection(
  selectedIds: readonly string[],
  rowIds: readonly string[],
  id: string,
): string[] {
  const index = rowIds.indexOf(id);
  const anchorIndex = rowIds.indexOf(selectedIds.at(-1) ?? id);
  const range =
    anchorIndex < 0 ? [id] : rowIds.slice(Math.min(index, anchorIndex), Math.max(index, anchorIndex) + 1);
  return [...new Set([...selectedIds, ...(index < anchorIndex ? range.reverse() : range)])];
}
