const MAX_VALUE_LENGTH = 40;

/** Shortens a value, a cell or a row for a message. */
export function abbreviateValue(value: string): string {
  const text = value.trim();
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

interface ListFormat<Item> {
  formatItem?: (item: Item) => string;
  separator?: string;
  omissionMark?: string;
}

/** Joins the first `maxCount` of `items`, and appends `omissionMark` when there are more. */
export function abbreviateList<Item>(
  items: readonly Item[],
  maxCount: number,
  { formatItem = String, separator = ', ', omissionMark = `${separator}…` }: ListFormat<Item> = {},
): string {
  const text = items.slice(0, maxCount).map(formatItem).join(separator);
  return items.length > maxCount ? text + omissionMark : text;
}
