import { AppError } from '../../AppError';
import { createInvalidNumberError } from '../numberFields';
import { parseNumberRange } from './parseNumberRange';

const GROUP_CODE_COUNT = 1072;
/** Starts an embedded object (AutoCAD 2018), which reuses the group codes of its owner. */
const EMBEDDED_OBJECT_CODE = 101;
const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const SPACE = 32;
const DIGIT_ZERO = 48;
const DIGIT_NINE = 57;

/**
 * A cursor over the records of an ASCII DXF file. A record is a group with code 0 and the groups up to the next.
 * Only offsets are recorded, so a value that nobody asks for is never copied or converted.
 */
export class DxfScanner {
  /** Type of the current record, such as `LINE`. Empty for the comments before the first record. */
  type = '';
  groupCount = 0;
  /** Group codes of the current record in file order; valid below `groupCount`. */
  readonly codes: number[] = [];

  private readonly text: string;
  private readonly valueStarts: number[] = [];
  private readonly valueEnds: number[] = [];
  /** Per code: the file-wide number of its first group in the latest record that has the code. */
  private readonly groupNumbers = new Int32Array(GROUP_CODE_COUNT).fill(-1);
  private firstGroupNumber = 0;
  private offset: number;
  private nextType = '';
  private isAtEnd = false;

  constructor(text: string) {
    this.text = text.includes('\n') ? text : text.replaceAll('\r', '\n');
    this.offset = Math.max(0, text.search(/\S/));
  }

  getProgress(): number {
    return Math.min(1, this.offset / this.text.length);
  }

  /** Advances to the next record. Returns false when the text has no more. */
  readRecord(): boolean {
    if (this.isAtEnd) return false;
    const { text, codes, valueStarts, valueEnds, groupNumbers } = this;
    const firstGroupNumber = this.firstGroupNumber + this.groupCount;
    const { length } = text;
    // Some programs leave other data after EOF.
    let offset = this.nextType === 'EOF' ? length : this.offset;
    let groupCount = 0;
    let isEmbedded = false;
    this.type = this.nextType;
    this.firstGroupNumber = firstGroupNumber;
    this.isAtEnd = true;

    while (offset < length) {
      // A code line has about four characters, for which a loop is cheaper than a substring.
      const lineStart = offset;
      let code = -1;
      while (offset < length) {
        const character = text.charCodeAt(offset++);
        if (character === LINE_FEED) break;
        if (character <= SPACE) continue;
        if (character < DIGIT_ZERO || character > DIGIT_NINE) throw this.createCodeError(lineStart);
        code = (code < 0 ? 0 : code * 10) + character - DIGIT_ZERO;
      }
      if (code < 0 && text.slice(offset).trim() !== '') throw this.createCodeError(lineStart);
      if (code < 0 || offset >= length) break;

      let end = text.indexOf('\n', offset);
      if (end < 0) end = length;
      if (code === 0) {
        this.nextType = text.startsWith('EOF', offset) ? 'EOF' : text.slice(offset, end).trim();
        this.offset = end + 1;
        this.isAtEnd = false;
        break;
      }
      if (!isEmbedded) {
        isEmbedded = code === EMBEDDED_OBJECT_CODE;
        if (groupNumbers[code] < firstGroupNumber) groupNumbers[code] = firstGroupNumber + groupCount;
        codes[groupCount] = code;
        valueStarts[groupCount] = offset;
        valueEnds[groupCount] = end;
        groupCount += 1;
      }
      offset = end + 1;
    }
    this.groupCount = groupCount;
    return true;
  }

  /** Advances only if the next record has `type`. */
  readRecordOfType(type: string): boolean {
    return this.nextType === type && this.readRecord();
  }

  hasGroup(code: number): boolean {
    return this.groupNumbers[code] >= this.firstGroupNumber;
  }

  /** Whether `flag` is set in group 70. */
  hasFlag(flag: number): boolean {
    return (this.getNumber(70) & flag) !== 0;
  }

  /** The trimmed value of the first group with `code`; empty when there is none. */
  getString(code: number): string {
    const index = this.groupNumbers[code] - this.firstGroupNumber;
    return index < 0 ? '' : this.getLineAt(index).trim();
  }

  /** The value of the first group with `code`. Throws AppError when it is not a finite number. */
  getNumber(code: number, defaultValue: number = 0): number {
    const index = this.groupNumbers[code] - this.firstGroupNumber;
    return index < 0 ? defaultValue : this.getNumberAt(index);
  }

  /** The values of all groups with `code`, with their spaces. */
  getStrings(code: number): string[] {
    return this.findGroups(code).map((index) => this.getLineAt(index).replaceAll('\r', ''));
  }

  getNumbers(code: number): number[] {
    return this.findGroups(code).map((index) => this.getNumberAt(index));
  }

  /** The value of group `index`, with its spaces. */
  getLineAt(index: number): string {
    const end = this.valueEnds[index];
    return this.text.slice(
      this.valueStarts[index],
      this.text.charCodeAt(end - 1) === CARRIAGE_RETURN ? end - 1 : end,
    );
  }

  getNumberAt(index: number): number {
    const value = parseNumberRange(this.text, this.valueStarts[index], this.valueEnds[index]);
    if (!Number.isNaN(value)) return value;
    if (this.valueEnds[index] === this.text.length) throw new AppError('formats:truncatedFile');
    throw createInvalidNumberError(this.getLineAt(index), this.getLineNumber(this.valueStarts[index]));
  }

  private findGroups(code: number): number[] {
    const indexes: number[] = [];
    for (let index = 0; index < this.groupCount; index += 1) {
      if (this.codes[index] === code) indexes.push(index);
    }
    return indexes;
  }

  private createCodeError(offset: number): AppError {
    return new AppError('formats:invalidGroupCode', { line: this.getLineNumber(offset) });
  }

  private getLineNumber(offset: number): number {
    let lineNumber = 1;
    for (
      let end = this.text.indexOf('\n');
      end >= 0 && end < offset;
      end = this.text.indexOf('\n', end + 1)
    ) {
      lineNumber += 1;
    }
    return lineNumber;
  }
}
