import { findLineEnd } from '../findLineEnd';
import { parseNumberField } from '../numberFields';
import { type GroupBuffer, isNumberCode } from './groupBuffer';

const CHUNK_LENGTH = 16_384;
const CODE_LINE = /^[\0- ]*(\d{1,9})[\0- ]*$/;

/**
 * Gives the same groups as `scanGroups.ts`. Hermes interprets a loop over the characters, so there the built-in
 * `split` and number conversion are faster.
 */
export function scanGroups(text: string, start: number, groups: GroupBuffer): number {
  const lines = text.slice(start, findLineEnd(text, findLineEnd(text, start + CHUNK_LENGTH) + 1)).split('\n');
  groups.reserveGroups(lines.length);
  const { codes, valueStarts, valueEnds, numbers } = groups;
  const codesByLine = new Map<string, number>();
  let { count } = groups;
  let offset = start;
  for (let index = 0; index + 1 < lines.length; index += 2) {
    const codeLine = lines[index];
    const value = lines[index + 1];
    let code = codesByLine.get(codeLine);
    if (code === undefined) codesByLine.set(codeLine, (code = Number(CODE_LINE.exec(codeLine)?.[1] ?? -1)));
    const valueStart = offset + codeLine.length + 1;
    if (code < 0 || valueStart === text.length) break;
    codes[count] = code;
    valueStarts[count] = valueStart;
    valueEnds[count] = valueStart + value.length;
    numbers[count] = isNumberCode(code) ? parseNumberField(value) : NaN;
    count += 1;
    offset = valueStart + value.length + 1;
  }
  groups.count = count;
  return offset;
}
