import type { Size } from '@/domain/media/imageGeometry';

/** Fractions of the picture's width and height. */
export type Vertex = [x: number, y: number];

/** From -1 to 1, and the same for the same arguments. */
export function computeNoise(first: number, second: number): number {
  const hash = Math.imul(first, 374761393) + Math.imul(second, 668265263);
  return Math.imul(hash ^ (hash >>> 13), 1274126177) / 2 ** 31;
}

/** An RGBA picture that is painted the same way on Node, in a browser and on a phone. */
export class Raster implements Size {
  readonly data: Uint8ClampedArray;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.data = new Uint8ClampedArray(width * height * 4).fill(255);
  }

  /** `vertices` must be convex. `color` is 0xRRGGBB, and `grain` the amplitude of its texture. */
  fillPolygon(vertices: Vertex[], color: number, grain: number = 0): void {
    const { width, height, data } = this;
    const rows = vertices.map(([, y]) => Math.round(y * height));
    const endRow = Math.min(height, Math.max(...rows));
    for (let row = Math.max(0, Math.min(...rows)); row < endRow; row += 1) {
      const y = (row + 0.5) / height;
      const crossings = vertices.flatMap(([fromX, fromY], index) => {
        const [toX, toY] = vertices[(index + 1) % vertices.length];
        const fraction = (y - fromY) / (toY - fromY);
        return fraction >= 0 && fraction <= 1 ? Math.round((fromX + fraction * (toX - fromX)) * width) : [];
      });
      const endColumn = Math.min(width, Math.max(...crossings));
      for (let column = Math.max(0, Math.min(...crossings)); column < endColumn; column += 1) {
        const shade = grain * computeNoise(column >> 1, row >> 1);
        const offset = (row * width + column) * 4;
        data[offset] = (color >> 16) + shade;
        data[offset + 1] = ((color >> 8) & 0xff) + shade;
        data[offset + 2] = (color & 0xff) + shade;
      }
    }
  }

  fillRectangle([left, top]: Vertex, [width, height]: Vertex, color: number, grain?: number): void {
    const [right, bottom] = [left + width, top + height];
    this.fillPolygon(pairCoordinates(left, top, right, top, right, bottom, left, bottom), color, grain);
  }

  /** `radius` is a fraction of the width, and `angle` the direction of the first vertex in radians. */
  listRegularVertices([x, y]: Vertex, radius: number, sideCount: number, angle: number = 0): Vertex[] {
    return Array.from({ length: sideCount }, (_, index) => {
      const direction = angle + (2 * Math.PI * index) / sideCount;
      return [
        x + radius * Math.cos(direction),
        y + (radius * Math.sin(direction) * this.width) / this.height,
      ];
    });
  }

  /** A 24-bit Windows bitmap, which every platform decodes. `width` must be a multiple of 4. */
  encodeBitmap(): Uint8Array {
    const { width, height, data } = this;
    const headerBytes = 54;
    const bytes = new Uint8Array(headerBytes + width * height * 3);
    const header = new DataView(bytes.buffer);
    header.setUint16(0, 0x424d);
    // A negative height stores the rows from top to bottom.
    [bytes.length, 0, headerBytes, 40, width, -height, (24 << 16) | 1].forEach((value, index) =>
      header.setInt32(2 + 4 * index, value, true),
    );
    for (let pixel = 0; pixel < width * height; pixel += 1) {
      for (let channel = 0; channel < 3; channel += 1)
        bytes[headerBytes + pixel * 3 + channel] = data[pixel * 4 + 2 - channel];
    }
    return bytes;
  }
}

export function pairCoordinates(...coordinates: number[]): Vertex[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => [
    coordinates[2 * index],
    coordinates[2 * index + 1],
  ]);
}
