/** Folds width and case, so that "ｋ１" finds "K1". */
export function normalizeForSearch(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') return items;
  return items.filter((item) => normalizeForSearch(getText(item)).includes(normalizedQuery));
}

/** Orders names with their digits as numbers: K2 before K10. */
export const compareNames: (left: string, right: string) => number = new Intl.Collator('ja', {
  numeric: true,
}).compare;

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareNames(left.name, right.name));
}
