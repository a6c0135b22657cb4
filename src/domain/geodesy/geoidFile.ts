import { deflateSync, inflateSync } from 'fflate';

/*
 * The bundled JPGEO2024 file. It starts with TILE_COUNT + 1 little-endian uint32 offsets, the last of which is
 * the file's length. Each tile covers one degree, includes its edge nodes and is compressed with DEFLATE on its own.
 * A tile holds zigzag-coded residuals (value − west − north + north-west) in units of 0.1 mm, as byte planes.
 */

/** Rows run from north to south, and columns from west to east. */
export const GEOID_EXTENT = {
  northLatitude: 50,
  westLongitude: 120,
  rowsPerDegree: 60,
  columnsPerDegree: 40,
  rowCount: 2101,
  columnCount: 1601,
} as const;
export const GEOID_UNITS_PER_METER = 10_000;

const { rowsPerDegree, columnsPerDegree, rowCount, columnCount } = GEOID_EXTENT;
const TILE_ROW_COUNT = (rowCount - 1) / rowsPerDegree;
const TILE_COLUMN_COUNT = (columnCount - 1) / columnsPerDegree;
const TILE_COUNT = TILE_ROW_COUNT * TILE_COLUMN_COUNT;
const TILE_WIDTH = columnsPerDegree + 1;
const TILE_NODE_COUNT = (rowsPerDegree + 1) * TILE_WIDTH;
const BYTE_PLANE_COUNT = 3;
const OFFSET_SIZE = 4;
const HEADER_SIZE = (TILE_COUNT + 1) * OFFSET_SIZE;

function predictValue(values: Int32Array, index: number): number {
  const north = values[index - TILE_WIDTH] ?? 0;
  return index % TILE_WIDTH === 0 ? north : values[index - 1] + north - (values[index - TILE_WIDTH - 1] ?? 0);
}

function encodeTile(values: Int32Array): Uint8Array {
  const planes = new Uint8Array(TILE_NODE_COUNT * BYTE_PLANE_COUNT);
  values.forEach((value, index) => {
    const residual = value - predictValue(values, index);
    const code = (residual << 1) ^ (residual >> 31);
    for (let plane = 0; plane < BYTE_PLANE_COUNT; plane++) {
      planes[plane * TILE_NODE_COUNT + index] = code >> (8 * plane);
    }
  });
  return deflateSync(planes, { level: 9 });
}

function decodeTile(bytes: Uint8Array): Int32Array {
  const planes = inflateSync(bytes);
  const values = new Int32Array(TILE_NODE_COUNT);
  for (let index = 0; index < TILE_NODE_COUNT; index++) {
    let code = 0;
    for (let plane = 0; plane < BYTE_PLANE_COUNT; plane++) {
      code |= planes[plane * TILE_NODE_COUNT + index] << (8 * plane);
    }
    values[index] = predictValue(values, index) + ((code >> 1) ^ -(code & 1));
  }
  return values;
}

/** `nodes` holds the whole grid row by row, in units of 0.1 mm. */
export function encodeGeoidFile(nodes: Int32Array): Uint8Array {
  const tiles = Array.from({ length: TILE_COUNT }, (_, tileIndex) => {
    const firstRow = Math.floor(tileIndex / TILE_COLUMN_COUNT) * rowsPerDegree;
    const firstColumn = (tileIndex % TILE_COLUMN_COUNT) * columnsPerDegree;
    const values = new Int32Array(TILE_NODE_COUNT);
    for (let row = 0; row <= rowsPerDegree; row++) {
      const start = (firstRow + row) * columnCount + firstColumn;
      values.set(nodes.subarray(start, start + TILE_WIDTH), row * TILE_WIDTH);
    }
    return encodeTile(values);
  });
  const file = new Uint8Array(tiles.reduce((size, tile) => size + tile.length, HEADER_SIZE));
  const header = new DataView(file.buffer);
  let offset = HEADER_SIZE;
  tiles.forEach((tile, tileIndex) => {
    header.setUint32(tileIndex * OFFSET_SIZE, offset, true);
    file.set(tile, offset);
    offset += tile.length;
  });
  header.setUint32(TILE_COUNT * OFFSET_SIZE, offset, true);
  return file;
}

/** Returns a function that gives a node's value in units of 0.1 mm. It inflates a tile on first use. */
export function createGeoidNodeReader(file: Uint8Array): (row: number, column: number) => number {
  const header = new DataView(file.buffer, file.byteOffset, file.byteLength);
  const getOffset = (tileIndex: number): number => header.getUint32(tileIndex * OFFSET_SIZE, true);
  if (file.length < HEADER_SIZE || getOffset(TILE_COUNT) !== file.length) {
    throw new Error(`The geoid file's length of ${file.length} bytes does not match its offset table`);
  }
  const tiles: Record<number, Int32Array> = {};
  return (row, column) => {
    const tileRow = Math.min(Math.floor(row / rowsPerDegree), TILE_ROW_COUNT - 1);
    const tileColumn = Math.min(Math.floor(column / columnsPerDegree), TILE_COLUMN_COUNT - 1);
    const tileIndex = tileRow * TILE_COLUMN_COUNT + tileColumn;
    tiles[tileIndex] ??= decodeTile(file.subarray(getOffset(tileIndex), getOffset(tileIndex + 1)));
    return tiles[tileIndex][
      (row - tileRow * rowsPerDegree) * TILE_WIDTH + column - tileColumn * columnsPerDegree
    ];
  };
}
