import { composeDecimal } from './composeDecimal';
import { parseNumberField } from './numberFields';

const SPACE = 32;
const MINUS = 45;
const DECIMAL_POINT = 46;
const DIGIT_ZERO = 48;

/** Equals `text.split(' ').map(parseNumberField)`, and reads a plain decimal without making its substring. */
export function scanNumberList(text: string): number[] {
  const values: number[] = [];
  for (let offset = 0; offset <= text.length; offset += 1) {
    const start = offset;
    let digitsStart = start;
    let integer = 0;
    let fraction = 0;
    // -1 before the decimal point.
    let decimalCount = -1;
    for (; offset < text.length; offset += 1) {
      const character = text.charCodeAt(offset);
      const digit = character - DIGIT_ZERO;
      if (digit >= 0 && digit <= 9) {
        if (decimalCount < 0) integer = integer * 10 + digit;
        else {
          fraction = fraction * 10 + digit;
          decimalCount += 1;
        }
      } else if (character === SPACE) break;
      else if (character === MINUS && offset === start) digitsStart += 1;
      else if (character === DECIMAL_POINT && decimalCount < 0 && offset > digitsStart) decimalCount = 0;
      else integer = NaN;
    }
    const magnitude =
      offset > digitsStart ? composeDecimal(integer, fraction, Math.max(0, decimalCount)) : NaN;
    if (Number.isNaN(magnitude)) values.push(parseNumberField(text.slice(start, offset)));
    else values.push(digitsStart > start ? 0 - magnitude : magnitude);
  }
  return values;
}
