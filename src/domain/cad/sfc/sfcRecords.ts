import type { AppError } from '../../AppError';
import { createMalformedError } from '../sxf/stepText';

const BLOCK_START = '/*SXF';
const RECORD_HEAD = /[\d.]*\s*#\d+\s*=\s*(\w+)\s*\(/y;
/** A string may hold commas, parentheses and quotes, so it ends only where another argument or the block's end follows. */
const STRING_ARGUMENT = /\s*\\'([^\r\n]*?)\\'\s*(?:(,)(?=\s*\\?')|\)(?=;?\s*SXF))/y;
const VALUE_ARGUMENT = /\s*'([^']*)'\s*(?:(,)|\))/y;

/** One `#id = name_feature(arguments)` block. Its getters throw AppError, naming the line, for a bad argument. */
export class SfcRecord {
  constructor(
    readonly name: string,
    readonly values: string[],
    readonly offset: number,
    private readonly text: string,
  ) {}

  createError(value: string = this.name): AppError {
    return createMalformedError(this.text, this.offset, value);
  }

  getString(index: number): string {
    const value = this.values[index];
    if (value === undefined) throw this.createError();
    return value;
  }

  getNumber(index: number): number {
    return this.parseNumber(this.getString(index));
  }

  getNumberList(index: number): number[] {
    const list = this.getString(index).trim();
    if (!list.startsWith('(') || !list.endsWith(')')) throw this.createError(list);
    const items = list.slice(1, -1);
    return items === '' ? [] : items.split(',').map((item) => this.parseNumber(item));
  }

  private parseNumber(value: string): number {
    const number = Number(value);
    if (!Number.isFinite(number) || (number === 0 && value.trim() === '')) throw this.createError(value);
    return number;
  }
}

export function* scanSfcRecords(text: string): Generator<SfcRecord, void, void> {
  for (let offset = text.indexOf(BLOCK_START); offset !== -1; offset = text.indexOf(BLOCK_START, offset)) {
    RECORD_HEAD.lastIndex = offset + BLOCK_START.length;
    const name = RECORD_HEAD.exec(text)?.[1];
    if (name === undefined) throw createMalformedError(text, offset, BLOCK_START);
    const recordOffset = RECORD_HEAD.lastIndex;
    const values: string[] = [];
    offset = recordOffset;
    for (let hasNextArgument = true; hasNextArgument;) {
      VALUE_ARGUMENT.lastIndex = offset;
      STRING_ARGUMENT.lastIndex = offset;
      const valueMatch = VALUE_ARGUMENT.exec(text);
      const match = valueMatch ?? STRING_ARGUMENT.exec(text);
      if (!match) throw createMalformedError(text, offset, name);
      values.push(valueMatch ? match[1] : match[1].replaceAll('\\\\', '\\'));
      offset += match[0].length;
      hasNextArgument = match[2] !== undefined;
    }
    yield new SfcRecord(name.replace(/_feature$/, ''), values, recordOffset, text);
  }
}
