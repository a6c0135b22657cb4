import type { SurfaceEntity } from '../drawing';
import { appendFace } from '../vertices';
import { PolylineFlag, VertexFlag } from './dxfFlags';
import type { DxfScanner } from './dxfScanner';
import type { EntityParser, EntityStyle } from './entityStyles';

type GrowingSurface = SurfaceEntity & { vertices: number[]; faces: number[] };

function createSurface({ layer, color }: EntityStyle): GrowingSurface {
  return { type: 'surface', layer, color, vertices: [], faces: [] };
}

/** More collisions than this only duplicate a vertex. */
const MAX_PROBE_COUNT = 8;

/** A small integer, which is a far cheaper key than a string or a double. */
function hashCoordinates(x: number, y: number, h: number): number {
  return (Math.imul(x * 1e4, 73856093) ^ Math.imul(y * 1e4, 19349663) ^ Math.imul(h * 1e4, 83492791)) >> 2;
}

/** Joins 3DFACE records into one surface in which faces share their common vertices. */
export class FaceCollector {
  readonly surface: GrowingSurface;
  private readonly indexesByHash = new Map<number, number>();

  constructor(style: EntityStyle) {
    this.surface = createSurface(style);
  }

  readFace(scanner: DxfScanner): void {
    appendFace(this.surface.faces, [
      this.readCorner(scanner, 10),
      this.readCorner(scanner, 11),
      this.readCorner(scanner, 12),
      this.readCorner(scanner, scanner.hasGroup(13) ? 13 : 12),
    ]);
  }

  private readCorner(scanner: DxfScanner, code: number): number {
    const x = scanner.getNumber(code + 10);
    const y = scanner.getNumber(code);
    const h = scanner.getNumber(code + 20);
    const { vertices } = this.surface;
    let hash = hashCoordinates(x, y, h);
    for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount += 1, hash += 1) {
      const index = this.indexesByHash.get(hash);
      if (index === undefined) break;
      const offset = index * 3;
      if (vertices[offset] === x && vertices[offset + 1] === y && vertices[offset + 2] === h) return index;
    }
    const newIndex = vertices.length / 3;
    this.indexesByHash.set(hash, newIndex);
    vertices.push(x, y, h);
    return newIndex;
  }
}

/** A face is a VERTEX record with 1-based indexes, which are negative before a hidden edge. */
export const parsePolyfaceMesh: EntityParser = (scanner, style) => {
  const surface = createSurface(style);
  while (scanner.readRecordOfType('VERTEX')) {
    if (scanner.hasFlag(VertexFlag.Mesh) || !scanner.hasGroup(71)) {
      surface.vertices.push(scanner.getNumber(20), scanner.getNumber(10), scanner.getNumber(30));
    } else {
      const corners = [71, 72, 73, 74].map((code) => Math.abs(scanner.getNumber(code)) - 1);
      appendFace(
        surface.faces,
        corners.filter((index) => index >= 0),
      );
    }
  }
  const isResolved = surface.faces.every(
    (index) => Number.isInteger(index) && index * 3 < surface.vertices.length,
  );
  return isResolved && surface.faces.length > 0 ? surface : undefined;
};

/** A grid of M × N vertices. A smoothed mesh lists its control frame too, and has its density as its size. */
export const parsePolygonMesh: EntityParser = (scanner, style) => {
  const isSmoothed = scanner.getNumber(75) !== 0;
  const rowCount = Math.trunc(scanner.getNumber(isSmoothed ? 73 : 71));
  const columnCount = Math.trunc(scanner.getNumber(isSmoothed ? 74 : 72));
  const faceRowCount = scanner.hasFlag(PolylineFlag.Closed) ? rowCount : rowCount - 1;
  const faceColumnCount = scanner.hasFlag(PolylineFlag.ClosedInColumns) ? columnCount : columnCount - 1;
  const surface = createSurface(style);
  while (scanner.readRecordOfType('VERTEX')) {
    if (scanner.hasFlag(VertexFlag.SplineFrame)) continue;
    surface.vertices.push(scanner.getNumber(20), scanner.getNumber(10), scanner.getNumber(30));
  }
  if (rowCount < 2 || columnCount < 2 || rowCount * columnCount * 3 !== surface.vertices.length)
    return undefined;

  for (let row = 0; row < faceRowCount; row += 1) {
    const start = row * columnCount;
    const nextStart = ((row + 1) % rowCount) * columnCount;
    for (let column = 0; column < faceColumnCount; column += 1) {
      const nextColumn = (column + 1) % columnCount;
      appendFace(surface.faces, [
        start + column,
        start + nextColumn,
        nextStart + nextColumn,
        nextStart + column,
      ]);
    }
  }
  return surface;
};
