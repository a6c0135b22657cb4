import type { DxfScanner } from './dxfScanner';

/** Consecutive groups of the scanner's current record, for a record whose parts repeat the same codes. */
export class GroupRange {
  private readonly scanner: DxfScanner;
  private readonly start: number;
  private readonly end: number;

  constructor(scanner: DxfScanner, start: number, end: number) {
    this.scanner = scanner;
    this.start = start;
    this.end = end;
  }

  /** The value of the first group with `code`. */
  getNumber(code: number, defaultValue: number = 0): number {
    for (let index = this.start; index < this.end; index += 1)
      if (this.scanner.getCodeAt(index) === code) return this.scanner.getNumberAt(index);
    return defaultValue;
  }

  getNumbers(code: number): number[] {
    return this.scanner
      .findGroups(code, this.start, this.end)
      .map((index) => this.scanner.getNumberAt(index));
  }

  /** The trimmed values of all groups with `code`. */
  getStrings(code: number): string[] {
    return this.scanner
      .findGroups(code, this.start, this.end)
      .map((index) => this.scanner.getLineAt(index).trim());
  }

  /** The parts that each start at a group with `code`. */
  splitAtCode(code: number): GroupRange[] {
    return this.scanner
      .findGroups(code, this.start, this.end)
      .map((start, index, starts) => new GroupRange(this.scanner, start, starts[index + 1] ?? this.end));
  }

  /** Repeated groups 10, 20 and the optional 42. `bulges` is sparse, and absent when all are 0. */
  readVertices(elevation: number): { vertices: number[]; bulges?: number[] } {
    const { scanner } = this;
    const vertices: number[] = [];
    let bulges: number[] | undefined;
    for (let index = this.start; index < this.end; index += 1) {
      const code = scanner.getCodeAt(index);
      if (code === 10) vertices.push(NaN, scanner.getNumberAt(index), elevation);
      if (vertices.length === 0) continue;
      if (code === 20) vertices[vertices.length - 3] = scanner.getNumberAt(index);
      const bulge = code === 42 ? scanner.getNumberAt(index) : 0;
      if (bulge !== 0) (bulges ??= [])[vertices.length / 3 - 1] = bulge;
    }
    return { vertices, bulges };
  }
}
