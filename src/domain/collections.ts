/** At most `maxCount` items, at equal intervals from the first. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const length = Math.min(items.length, maxCount);
  return Array.from({ length }, (_, index) => items[Math.floor((index * items.length) / length)]);
}

/** `Map.groupBy`, which Hermes lacks. Keys and items keep the order of `items`. */
export function groupByKey<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
