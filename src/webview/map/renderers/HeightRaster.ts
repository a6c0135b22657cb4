import { clampValue } from '@/domain/math';
import { computeSurfaceRange, type Surface } from '@/domain/tin/surfaceFaces';
import type { ScreenPoint, Viewport } from '../Viewport';

/** The steps from the lowest to the highest height of a surface. */
export const LEVEL_COUNT = 256;

type Corner = ScreenPoint & { level: number };

/**
 * The height level of each CSS pixel, by scanline conversion. A canvas fills a triangle with one colour or one
 * gradient object, which for a large surface is many times slower.
 */
export class HeightRaster {
  /** Per pixel, 0 or the 1-based number of its surface × LEVEL_COUNT + its level. The greatest value is kept. */
  readonly cells: Uint32Array;
  readonly width: number;
  readonly height: number;
  private surfaceCount = 0;

  constructor(private readonly viewport: Viewport) {
    this.width = Math.ceil(viewport.width);
    this.height = Math.ceil(viewport.height);
    this.cells = new Uint32Array(this.width * this.height);
  }

  /** Covers earlier surfaces with `surface`. Returns the number of pixels of its faces. */
  addSurface(surface: Surface): number {
    const { vertices, faces } = surface;
    const { rows, columns } = this.locateVertices(surface);
    const { minHeight, maxHeight } = computeSurfaceRange(surface);
    const range = maxHeight - minHeight;
    const getCorner = (index: number): Corner => {
      const rise = vertices[index * 3 + 2] - minHeight;
      return {
        left: this.viewport.toLeft(vertices[index * 3 + 1]),
        top: this.viewport.toTop(vertices[index * 3]),
        level: (range > 0 ? rise / range : rise + 0.5) * LEVEL_COUNT,
      };
    };
    this.surfaceCount += 1;
    let pixelCount = 0;
    for (let offset = 0; offset < faces.length; offset += 3) {
      // Most faces of a large surface are out of view, or lie between two rows or columns of pixel centres.
      if (hasEqualCorners(rows, faces, offset) || hasEqualCorners(columns, faces, offset)) continue;
      const first = getCorner(faces[offset]);
      const second = getCorner(faces[offset + 1]);
      const third = getCorner(faces[offset + 2]);
      if (!Number.isNaN(first.level + second.level + third.level))
        pixelCount += this.fillTriangle(first, second, third);
    }
    return pixelCount;
  }

  /** Per vertex, the first row and column whose pixel centres do not precede it. */
  private locateVertices({ vertices }: Surface): { rows: Int32Array; columns: Int32Array } {
    const { viewport, width, height } = this;
    const rows = new Int32Array(vertices.length / 3);
    const columns = new Int32Array(rows.length);
    for (let index = 0; index < rows.length; index += 1) {
      rows[index] = clampValue(Math.ceil(viewport.toTop(vertices[index * 3]) - 0.5), 0, height);
      columns[index] = clampValue(Math.ceil(viewport.toLeft(vertices[index * 3 + 1]) - 0.5), 0, width);
    }
    return { rows, columns };
  }

  /** Fills the pixels whose centres the triangle contains, so that adjacent triangles leave no gap. */
  private fillTriangle(upper: Corner, middle: Corner, lower: Corner): number {
    if (middle.top < upper.top) return this.fillTriangle(middle, upper, lower);
    if (lower.top < middle.top) return this.fillTriangle(upper, lower, middle);
    const endRow = Math.min(this.height, Math.ceil(lower.top - 0.5));
    let pixelCount = 0;
    for (let row = Math.max(0, Math.ceil(upper.top - 0.5)); row < endRow; row += 1) {
      const top = row + 0.5;
      const first = intersectEdge(upper, lower, top);
      const second = top < middle.top ? intersectEdge(upper, middle, top) : intersectEdge(middle, lower, top);
      pixelCount +=
        first.left < second.left ? this.fillSpan(row, first, second) : this.fillSpan(row, second, first);
    }
    return pixelCount;
  }

  private fillSpan(row: number, start: Corner, end: Corner): number {
    const { cells, width } = this;
    const startColumn = clampValue(Math.ceil(start.left - 0.5), 0, width);
    const endColumn = clampValue(Math.ceil(end.left - 0.5), 0, width);
    const slope = (end.level - start.level) / (end.left - start.left);
    const baseValue = this.surfaceCount * LEVEL_COUNT;
    for (let column = startColumn; column < endColumn; column += 1) {
      const level = (start.level + (column + 0.5 - start.left) * slope) | 0;
      const value = baseValue + Math.min(level, LEVEL_COUNT - 1);
      if (value > cells[row * width + column]) cells[row * width + column] = value;
    }
    return endColumn - startColumn;
  }
}

function hasEqualCorners(valuesByVertex: Int32Array, faces: Surface['faces'], offset: number): boolean {
  const value = valuesByVertex[faces[offset]];
  return value === valuesByVertex[faces[offset + 1]] && value === valuesByVertex[faces[offset + 2]];
}

function intersectEdge(upper: Corner, lower: Corner, top: number): Corner {
  const fraction = (top - upper.top) / (lower.top - upper.top);
  return {
    left: upper.left + (lower.left - upper.left) * fraction,
    top,
    level: upper.level + (lower.level - upper.level) * fraction,
  };
}
