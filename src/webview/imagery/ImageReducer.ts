import { MAX_EDGE_PIXELS } from '@/domain/backgrounds/imageBackgrounds';
import { limitSize, type Size } from '@/domain/media/imageGeometry';

/** A box filter that takes the source row by row, so that its memory does not grow with the source. */
export class ImageReducer {
  readonly size: Size;
  /** RGBA. */
  readonly pixels: Uint8ClampedArray<ArrayBuffer>;
  private readonly targetColumns: Uint16Array;
  /** For each pixel of the current target row: red, green and blue weighted by alpha, alpha, and the pixel count. */
  private readonly sums: Float64Array;
  private sourceRow = 0;

  constructor(private readonly sourceSize: Size) {
    const size = (this.size = limitSize(sourceSize, MAX_EDGE_PIXELS));
    this.pixels = new Uint8ClampedArray(size.width * size.height * 4);
    this.sums = new Float64Array(size.width * 5);
    this.targetColumns = Uint16Array.from({ length: sourceSize.width }, (_, column) =>
      Math.floor(((column + 0.5) * size.width) / sourceSize.width),
    );
  }

  /** `rgba` is the next row of the source. */
  addRow(rgba: Uint8ClampedArray): void {
    const { sums, targetColumns } = this;
    for (let column = 0; column < targetColumns.length; column += 1) {
      const offset = targetColumns[column] * 5;
      const alpha = rgba[column * 4 + 3];
      for (let channel = 0; channel < 3; channel += 1)
        sums[offset + channel] += rgba[column * 4 + channel] * alpha;
      sums[offset + 3] += alpha;
      sums[offset + 4] += 1;
    }
    const targetRow = this.getTargetRow();
    this.sourceRow += 1;
    if (this.getTargetRow() !== targetRow) this.flushRow(targetRow);
  }

  private getTargetRow(): number {
    return Math.floor(((this.sourceRow + 0.5) * this.size.height) / this.sourceSize.height);
  }

  private flushRow(row: number): void {
    const { sums, pixels, size } = this;
    for (let column = 0; column < size.width; column += 1) {
      const offset = (row * size.width + column) * 4;
      const alphaSum = sums[column * 5 + 3];
      for (let channel = 0; channel < 3; channel += 1)
        pixels[offset + channel] = sums[column * 5 + channel] / (alphaSum || 1);
      pixels[offset + 3] = alphaSum / sums[column * 5 + 4];
    }
    sums.fill(0);
  }
}
