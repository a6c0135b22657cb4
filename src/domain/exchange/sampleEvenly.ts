/** At most `maxCount` items, at equal intervals from the first. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const length = Math.min(items.length, maxCount);
  return Array.from({ length }, (_, index) => items[Math.floor((index * items.length) / length)]);
}
