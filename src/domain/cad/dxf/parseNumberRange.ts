import { parseNumberField } from '../numberFields';

const CARRIAGE_RETURN = 13;
const MINUS = 45;
const DECIMAL_POINT = 46;
const DIGIT_ZERO = 48;
/** An integer of this many digits and its power of ten are exact doubles, so their quotient is correctly rounded. */
const MAX_EXACT_LENGTH = 15;

/** Equals `parseNumberField(text.slice(start, end))`, and reads a plain decimal without making that substring. */
export function parseNumberRange(text: string, start: number, end: number): number {
  const digitsStart = text.charCodeAt(start) === MINUS ? start + 1 : start;
  const digitsEnd = text.charCodeAt(end - 1) === CARRIAGE_RETURN ? end - 1 : end;
  let significand = 0;
  // 0 before the decimal point.
  let divisor = 0;
  let offset = digitsStart;
  for (; offset < digitsEnd; offset += 1) {
    const character = text.charCodeAt(offset);
    const digit = character - DIGIT_ZERO;
    if (digit >= 0 && digit <= 9) {
      significand = significand * 10 + digit;
      divisor *= 10;
    } else if (character === DECIMAL_POINT && divisor === 0 && offset > digitsStart) divisor = 1;
    else break;
  }
  const length = offset - digitsStart;
  if (offset < digitsEnd || length === 0 || length > MAX_EXACT_LENGTH)
    return parseNumberField(text.slice(start, end));
  return (digitsStart > start ? 0 - significand : significand) / (divisor || 1);
}
