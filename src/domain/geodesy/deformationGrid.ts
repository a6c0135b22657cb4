import type { GeographicPosition } from '@/types/primitives';
import { interpolateBilinear } from './bilinear';

/** Displacement since the reference epoch: dB and dL in arcseconds, dH in metres. */
export type DeformationNode = readonly [dB: number, dL: number, dH: number];

/** By the eight-digit mesh code (JIS X 0410) of each node. */
export type DeformationGrid = ReadonlyMap<number, DeformationNode>;

export interface EpochConversion extends GeographicPosition {
  /** Metres to add to the ellipsoidal height. */
  heightChange: number;
}

/** Nodes are 150″ apart in latitude and 225″ in longitude, which is five third-order mesh cells. */
const ROWS_PER_DEGREE = 24;
const COLUMNS_PER_DEGREE = 16;
const CELLS_PER_NODE = 5;
const MESH_ORIGIN_LONGITUDE = 100;
const ARCSECONDS_PER_DEGREE = 3600;
const INVERSION_ITERATION_COUNT = 4;

/** The first-, second- and third-order digits of one axis, spaced as the longitude digits of a mesh code are. */
function encodeMeshAxis(nodeIndex: number): { firstOrder: number; lowerOrders: number } {
  const cellIndex = nodeIndex * CELLS_PER_NODE;
  return {
    firstOrder: Math.floor(cellIndex / 80) * 10_000,
    lowerOrders: Math.floor((cellIndex % 80) / 10) * 100 + (cellIndex % 10),
  };
}

function getMeshCode(row: number, column: number): number {
  const north = encodeMeshAxis(row);
  const east = encodeMeshAxis(column);
  return north.firstOrder * 100 + east.firstOrder + north.lowerOrders * 10 + east.lowerOrders;
}

/** In degrees and metres. */
function interpolateDisplacement(
  grid: DeformationGrid,
  { lat, lon }: GeographicPosition,
): EpochConversion | undefined {
  const row = lat * ROWS_PER_DEGREE;
  const column = (lon - MESH_ORIGIN_LONGITUDE) * COLUMNS_PER_DEGREE;
  // A negative index would produce the mesh code of another node.
  if (row < 0 || column < 0) return undefined;
  const [dB, dL, dH] = [0, 1, 2].map((component) =>
    interpolateBilinear(
      row,
      column,
      (nodeRow, nodeColumn) => grid.get(getMeshCode(nodeRow, nodeColumn))?.[component],
    ),
  );
  if (dB === undefined || dL === undefined || dH === undefined) return undefined;
  return { lat: dB / ARCSECONDS_PER_DEGREE, lon: dL / ARCSECONDS_PER_DEGREE, heightChange: dH };
}

/**
 * Converts 今期 to 元期. The grid is indexed by reference-epoch position, so the result is found by fixed-point
 * iteration. Returns undefined where the grid has no values.
 */
export function convertToReferenceEpoch(
  grid: DeformationGrid,
  current: GeographicPosition,
): EpochConversion | undefined {
  let estimate = { lat: current.lat, lon: current.lon, heightChange: 0 };
  for (let iteration = 0; iteration < INVERSION_ITERATION_COUNT; iteration++) {
    const displacement = interpolateDisplacement(grid, estimate);
    if (!displacement) return undefined;
    estimate = {
      lat: current.lat - displacement.lat,
      lon: current.lon - displacement.lon,
      heightChange: 0 - displacement.heightChange,
    };
  }
  return estimate;
}
