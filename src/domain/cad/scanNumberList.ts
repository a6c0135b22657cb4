import { parseNumberField } from './numberFields';
import { scanDecimal } from './scanDecimal';

/** Equals `text.split(' ').map(parseNumberField)`, and reads plain decimals without making their substrings. */
export function scanNumberList(text: string): number[] {
  const values: number[] = [];
  for (let start = 0, index = 0; start <= text.length; index += 1) {
    let end = scanDecimal(text, start, values, index);
    const decimalEnd = end;
    while (end < text.length && text[end] !== ' ') end += 1;
    if (end > decimalEnd || Number.isNaN(values[index]))
      values[index] = parseNumberField(text.slice(start, end));
    start = end + 1;
  }
  return values;
}
