import { clampValue } from '@/domain/math';
import { computeNoise } from './Raster';

/** In metres, along the axis of the works and to the right of it. */
export type Area = [minAlong: number, maxAlong: number, minRight: number, maxRight: number];
/** `color` is 0xRRGGBB. Without a `height` the cell keeps its own. */
type Cell = { color: number; height?: number };
type CellPainter = (along: number, right: number, height: number) => Cell | undefined;

/** Metres that a sunbeam descends for each metre to the west and north. */
const SUNBEAM_DROP = 2.2;

/** From -1 to 1, with features of about `wavelength` metres. */
export function computeSmoothNoise(along: number, right: number, wavelength: number): number {
  const row = Math.floor(along / wavelength);
  const column = Math.floor(right / wavelength);
  const rowWeight = along / wavelength - row;
  const columnWeight = right / wavelength - column;
  const near = computeNoise(row, column) * (1 - columnWeight) + computeNoise(row, column + 1) * columnWeight;
  const far =
    computeNoise(row + 1, column) * (1 - columnWeight) + computeNoise(row + 1, column + 1) * columnWeight;
  return near * (1 - rowWeight) + far * rowWeight;
}

export function mixColors(from: number, to: number, fraction: number): number {
  const weight = clampValue(fraction, 0, 1);
  let color = 0;
  for (let shift = 0; shift <= 16; shift += 8)
    color |= (((from >> shift) & 0xff) * (1 - weight) + ((to >> shift) & 0xff) * weight) << shift;
  return color;
}

/** A coloured height field, seen from above with the axis pointing up. */
export class Surface {
  readonly width: number;
  readonly height: number;
  /** RGBA. */
  readonly data: Uint8ClampedArray;
  readonly elevations: Float32Array;

  constructor(
    readonly area: Area,
    readonly cellMeters: number,
  ) {
    [, this.height, , this.width] = this.getCellRange(area);
    this.data = new Uint8ClampedArray(this.width * this.height * 4).fill(255);
    this.elevations = new Float32Array(this.width * this.height);
  }

  /** The first row, the end row, the first column and the end column. */
  getCellRange([minAlong, maxAlong, minRight, maxRight]: Area): number[] {
    const [, top, left] = this.area;
    return [top - maxAlong, top - minAlong, minRight - left, maxRight - left].map((meters) =>
      Math.max(0, Math.round(meters / this.cellMeters)),
    );
  }

  paintArea(area: Area, painter: Cell | CellPainter): void {
    const { width, cellMeters, data, elevations } = this;
    const [firstRow, endRow, firstColumn, endColumn] = this.getCellRange(area);
    for (let row = firstRow; row < Math.min(endRow, this.height); row += 1) {
      const along = this.area[1] - (row + 0.5) * cellMeters;
      for (let column = firstColumn; column < Math.min(endColumn, width); column += 1) {
        const index = row * width + column;
        const right = this.area[2] + (column + 0.5) * cellMeters;
        const cell = typeof painter === 'function' ? painter(along, right, elevations[index]) : painter;
        if (!cell) continue;
        elevations[index] = cell.height ?? elevations[index];
        for (let channel = 0; channel < 3; channel += 1)
          data[index * 4 + channel] = (cell.color >> (16 - 8 * channel)) & 0xff;
      }
    }
  }

  /** Adds grain, and the relief and shadows of a sun at the lower right. */
  applySunlight(): void {
    const { width, cellMeters, data, elevations } = this;
    const shadowTops = new Float32Array(elevations.length);
    for (let index = elevations.length - 1; index >= 0; index -= 1) {
      const isEdge = index + width >= elevations.length || (index + 1) % width === 0;
      const sunwardIndex = isEdge ? index : index + width + 1;
      const shadowTop = isEdge ? -Infinity : shadowTops[sunwardIndex] - SUNBEAM_DROP * cellMeters;
      shadowTops[index] = Math.max(elevations[index], shadowTop);
      const slope = clampValue((elevations[index] - elevations[sunwardIndex]) / cellMeters, -1.2, 1.2);
      const light =
        (shadowTop > elevations[index] ? 0.6 : 1 + 0.3 * slope) *
        (1 + 0.045 * computeNoise(index % width, Math.floor(index / width)));
      for (let channel = 0; channel < 3; channel += 1) data[index * 4 + channel] *= light;
    }
  }
}
