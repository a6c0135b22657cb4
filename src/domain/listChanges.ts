/** The items of both lists without their common prefix and suffix, which are compared by identity. */
export function sliceChangedItems<Item>(
  previousItems: readonly Item[],
  items: readonly Item[],
): { removedItems: Item[]; addedItems: Item[] } {
  let start = 0;
  let previousEnd = previousItems.length;
  let end = items.length;
  while (start < previousEnd && start < end && previousItems[start] === items[start]) start += 1;
  while (start < previousEnd && start < end && previousItems[previousEnd - 1] === items[end - 1]) {
    previousEnd -= 1;
    end -= 1;
  }
  return { removedItems: previousItems.slice(start, previousEnd), addedItems: items.slice(start, end) };
}
