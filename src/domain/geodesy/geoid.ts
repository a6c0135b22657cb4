import type { GeographicPosition } from '@/types/primitives';
import { interpolateBilinear } from './bilinear';
import { createGeoidNodeReader, GEOID_EXTENT, GEOID_UNITS_PER_METER } from './geoidFile';

export interface GeoidModel {
  /** Metres above GRS80. Undefined outside 15°N–50°N, 120°E–160°E. */
  getGeoidHeight(position: GeographicPosition): number | undefined;
}

export function createGeoidModel(file: Uint8Array): GeoidModel {
  const readNode = createGeoidNodeReader(file);
  const { northLatitude, westLongitude, rowsPerDegree, columnsPerDegree, rowCount, columnCount } =
    GEOID_EXTENT;
  const getNodeHeight = (row: number, column: number): number | undefined =>
    row >= 0 && row < rowCount && column >= 0 && column < columnCount
      ? readNode(row, column) / GEOID_UNITS_PER_METER
      : undefined;
  return {
    getGeoidHeight: ({ lat, lon }) =>
      interpolateBilinear(
        (northLatitude - lat) * rowsPerDegree,
        (lon - westLongitude) * columnsPerDegree,
        getNodeHeight,
      ),
  };
}

/**
 * Whether heights refer to an island's own mean sea level instead of Tokyo Bay's: from the Tokara Islands south,
 * and from Hachijōjima south. These bounds enclose every non-zero node of GSI's Hrefconv2024.
 */
export function hasIslandHeightDatum({ lat, lon }: GeographicPosition): boolean {
  return lat < 30.1 || (lat < 33.3 && lon > 139.5);
}
