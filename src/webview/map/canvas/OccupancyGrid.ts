import { clampValue } from '@/domain/math';
import type { ScreenPoint, Viewport } from '../Viewport';

/** A rectangle by its centre. */
export interface ScreenBox extends ScreenPoint {
  width: number;
  height: number;
}

/** Which cells of the screen are in use. */
export class OccupancyGrid {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Uint8Array;

  constructor(
    viewport: Viewport,
    private readonly cellSize: number,
  ) {
    this.columnCount = Math.ceil(viewport.width / cellSize);
    this.rowCount = Math.ceil(viewport.height / cellSize);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  /** Marks the cell at a pixel. Returns false when it is off the screen or was already in use. */
  claimCell(left: number, top: number): boolean {
    const column = Math.floor(left / this.cellSize);
    const index = Math.floor(top / this.cellSize) * this.columnCount + column;
    if (column < 0 || column >= this.columnCount || this.cells[index] !== 0) return false;
    this.cells[index] = 1;
    return true;
  }

  isBoxFree(box: ScreenBox): boolean {
    return this.getRows(box).every((row) => !row.includes(1));
  }

  claimBox(box: ScreenBox): void {
    this.getRows(box).forEach((row) => row.fill(1));
  }

  private getRows({ left, top, width, height }: ScreenBox): Uint8Array[] {
    const toCell = (pixel: number, count: number): number =>
      clampValue(Math.round(pixel / this.cellSize), 0, count);
    const startColumn = toCell(left - width / 2, this.columnCount);
    const endColumn = toCell(left + width / 2, this.columnCount);
    const endRow = toCell(top + height / 2, this.rowCount);
    const rows: Uint8Array[] = [];
    for (let row = toCell(top - height / 2, this.rowCount); row < endRow; row += 1) {
      rows.push(
        this.cells.subarray(row * this.columnCount + startColumn, row * this.columnCount + endColumn),
      );
    }
    return rows;
  }
}
