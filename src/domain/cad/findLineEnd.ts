/** The offset of the first line feed from `start`, or the length of `text`. */
export function findLineEnd(text: string, start: number): number {
  const end = text.indexOf('\n', start);
  return end < 0 ? text.length : end;
}
