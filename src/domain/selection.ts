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
