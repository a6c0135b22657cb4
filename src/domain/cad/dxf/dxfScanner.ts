import { AppError } from '../../AppError';
import { findLineEnd } from '../findLineEnd';
import { createNameTable } from '../nameTable';
import { createInvalidNumberError } from '../numberFields';
import { GroupBuffer } from './groupBuffer';
import { scanGroups } from './scanGroups';

const GROUP_CODE_COUNT = 1072;
/** Starts an embedded object (AutoCAD 2018), which reuses the group codes of its owner. */
const EMBEDDED_OBJECT_CODE = 101;
const CARRIAGE_RETURN = 13;
/** What can follow the last complete group: a code without a value, padding and the DOS end-of-file mark. */
const UNFINISHED_LINE = /^[\0- \d]*$/;

/**
 * A cursor over the records of an ASCII DXF file. A record is a group with code 0 and the groups up to the next.
 * Numbers are converted as they are scanned. Of other values only the offsets are kept until one is asked for.
 */
export class DxfScanner {
  /** Type of the current record, such as `LINE`. Empty for the comments before the first record. */
  type = '';
  groupCount = 0;

  private readonly text: string;
  private readonly groups = new GroupBuffer();
  /** Some programs leave other data after EOF, even on its line. */
  private readonly getTypeName = createNameTable((line) => (line.startsWith('EOF') ? 'EOF' : line.trim()));
  /** Where the current record starts in `groups`. */
  private firstIndex = 0;
  private nextIndex = 0;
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
    const { groups, groupNumbers } = this;
    const firstGroupNumber = this.firstGroupNumber + this.groupCount;
    this.type = this.nextType;
    this.firstGroupNumber = firstGroupNumber;
    this.firstIndex = this.nextIndex;
    const endIndex = this.type === 'EOF' ? this.firstIndex : this.findRecordEnd();
    this.isAtEnd = this.type === 'EOF' || endIndex === groups.count;

    const { firstIndex } = this;
    const { codes } = groups;
    let index = firstIndex;
    for (; index < endIndex; index += 1) {
      const code = codes[index];
      if (code === EMBEDDED_OBJECT_CODE) break;
      if (groupNumbers[code] < firstGroupNumber) groupNumbers[code] = firstGroupNumber + index - firstIndex;
    }
    this.groupCount = index - firstIndex;
    if (!this.isAtEnd) {
      this.nextType = this.getTypeName(this.getLineAt(endIndex - firstIndex));
      this.nextIndex = endIndex + 1;
    }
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

  /** Where the value of the first group with `code` starts in the text, or -1. It is cheaper to keep than a string. */
  getValueOffset(code: number): number {
    const index = this.groupNumbers[code] - this.firstGroupNumber;
    return index < 0 ? -1 : this.groups.valueStarts[this.firstIndex + index];
  }

  /** The trimmed value at a result of `getValueOffset`, also of an earlier record. */
  getStringAtOffset(offset: number): string {
    return this.text.slice(offset, findLineEnd(this.text, offset)).trim();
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

  /** The indexes of the groups with `code`, from index `start` up to `end`. */
  findGroups(code: number, start: number = 0, end: number = this.groupCount): number[] {
    const indexes: number[] = [];
    for (let index = start; index < end; index += 1) {
      if (this.getCodeAt(index) === code) indexes.push(index);
    }
    return indexes;
  }

  /** The code of group `index`, which is below `groupCount`. */
  getCodeAt(index: number): number {
    return this.groups.codes[this.firstIndex + index];
  }

  /** The value of group `index`, with its spaces. */
  getLineAt(index: number): string {
    const end = this.groups.valueEnds[this.firstIndex + index];
    return this.text.slice(
      this.groups.valueStarts[this.firstIndex + index],
      this.text.charCodeAt(end - 1) === CARRIAGE_RETURN ? end - 1 : end,
    );
  }

  getNumberAt(index: number): number {
    const value = this.groups.numbers[this.firstIndex + index];
    if (Number.isNaN(value)) throw this.createNumberError(index);
    return value;
  }

  /** The index in `groups` of the next code 0, or `groups.count` at the end of the text. */
  private findRecordEnd(): number {
    const { groups, text } = this;
    let index = this.firstIndex;
    for (;;) {
      const { codes, count } = groups;
      for (; index < count; index += 1) if (codes[index] === 0) return index;
      groups.discardGroups(this.firstIndex);
      index = groups.count;
      this.firstIndex = 0;
      this.offset = scanGroups(text, this.offset, groups);
      if (groups.count > index) continue;
      const lineEnd = findLineEnd(text, this.offset);
      if (UNFINISHED_LINE.test(text.slice(this.offset, lineEnd)) && text.slice(lineEnd).trim() === '')
        return index;
      throw new AppError('formats:invalidGroupCode', { line: this.getLineNumber(this.offset) });
    }
  }

  private createNumberError(index: number): AppError {
    const end = this.groups.valueEnds[this.firstIndex + index];
    if (end === this.text.length) return new AppError('formats:truncatedFile');
    return createInvalidNumberError(this.getLineAt(index), this.getLineNumber(end));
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
