import { composeDecimal } from '../composeDecimal';
import { findLineEnd } from '../findLineEnd';
import { parseNumberField } from '../numberFields';
import { type GroupBuffer, isNumberCode } from './groupBuffer';

const GROUPS_PER_BATCH = 2048;
const MAX_CODE_LENGTH = 9;
const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const SPACE = 32;
const MINUS = 45;
const DECIMAL_POINT = 46;
const DIGIT_ZERO = 48;
const DIGIT_NINE = 57;

/**
 * Appends a batch of the groups from `start` to `groups`, and returns the offset after them. It stops before a line
 * that is no group code or has no value. Each character is read once, and a plain decimal needs no substring.
 */
export function scanGroups(text: string, start: number, groups: GroupBuffer): number {
  groups.reserveGroups(GROUPS_PER_BATCH);
  const { codes, valueStarts, valueEnds, numbers } = groups;
  let { count } = groups;
  let groupStart = start;
  for (const maxCount = count + GROUPS_PER_BATCH; count < maxCount && groupStart < text.length; count += 1) {
    let offset = groupStart;
    let character = text.charCodeAt(offset);
    while (character <= SPACE && character !== LINE_FEED) character = text.charCodeAt(++offset);
    const codeStart = offset;
    let code = 0;
    for (; character >= DIGIT_ZERO && character <= DIGIT_NINE; character = text.charCodeAt(++offset))
      code = code * 10 + (character - DIGIT_ZERO);
    if (offset === codeStart || offset - codeStart > MAX_CODE_LENGTH) break;
    while (character <= SPACE && character !== LINE_FEED) character = text.charCodeAt(++offset);
    if (character !== LINE_FEED || ++offset >= text.length) break;

    const valueStart = offset;
    let value = NaN;
    character = text.charCodeAt(offset);
    if (isNumberCode(code)) {
      while (character === SPACE) character = text.charCodeAt(++offset);
      const isNegative = character === MINUS;
      if (isNegative) character = text.charCodeAt(++offset);
      const integerStart = offset;
      let integer = 0;
      for (; character >= DIGIT_ZERO && character <= DIGIT_NINE; character = text.charCodeAt(++offset))
        integer = integer * 10 + (character - DIGIT_ZERO);
      const hasInteger = offset > integerStart;
      if (character === DECIMAL_POINT) character = text.charCodeAt(++offset);
      const fractionStart = offset;
      let fraction = 0;
      for (; character >= DIGIT_ZERO && character <= DIGIT_NINE; character = text.charCodeAt(++offset))
        fraction = fraction * 10 + (character - DIGIT_ZERO);
      const magnitude = composeDecimal(integer, fraction, offset - fractionStart);
      if (character === CARRIAGE_RETURN) character = text.charCodeAt(++offset);
      if (hasInteger && character === LINE_FEED && magnitude >= 0)
        value = isNegative ? 0 - magnitude : magnitude;
      else value = parseNumberField(text.slice(valueStart, findLineEnd(text, offset)));
    }
    if (character !== LINE_FEED) offset = findLineEnd(text, offset);
    codes[count] = code;
    valueStarts[count] = valueStart;
    valueEnds[count] = offset;
    numbers[count] = value;
    groupStart = offset + 1;
  }
  groups.count = count;
  return groupStart;
}
