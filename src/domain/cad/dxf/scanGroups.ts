import { findLineEnd } from '../findLineEnd';
import { parseNumberField } from '../numberFields';
import { DIGIT_NINE, DIGIT_ZERO, scanDecimal } from '../scanDecimal';
import { type GroupBuffer, isNumberCode } from './groupBuffer';

const GROUPS_PER_BATCH = 2048;
const MAX_CODE_LENGTH = 9;
const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const SPACE = 32;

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
    if (isNumberCode(code)) {
      while (text.charCodeAt(offset) === SPACE) offset += 1;
      offset = scanDecimal(text, offset, numbers, count);
      character = text.charCodeAt(offset);
      if (character === CARRIAGE_RETURN) character = text.charCodeAt(++offset);
      if (character !== LINE_FEED || Number.isNaN(numbers[count])) {
        offset = findLineEnd(text, offset);
        numbers[count] = parseNumberField(text.slice(valueStart, offset));
      }
    } else {
      offset = findLineEnd(text, offset);
      numbers[count] = NaN;
    }
    codes[count] = code;
    valueStarts[count] = valueStart;
    valueEnds[count] = offset;
    groupStart = offset + 1;
  }
  groups.count = count;
  return groupStart;
}
