export type Datum = 'JGD2011' | 'JGD2000' | 'WGS 84' | 'Tokyo';
export type Projection = 'plane' | 'utm' | 'geographic' | 'webMercator';

export interface CoordinateSystem {
  epsgCode: number;
  datum: Datum;
  projection: Projection;
  /** Of `plane` and `utm`; otherwise 0. */
  zone: number;
}

export const TOKYO_EPSG_CODE = 4301;

const CODE_RANGES: [Datum, Projection, firstCode: number, firstZone?: number, lastZone?: number][] = [
  ['JGD2011', 'plane', 6669, 1, 19],
  ['JGD2011', 'utm', 6688, 51, 55],
  ['JGD2011', 'geographic', 6668],
  ['JGD2000', 'plane', 2443, 1, 19],
  ['JGD2000', 'utm', 3097, 51, 55],
  ['JGD2000', 'geographic', 4612],
  ['WGS 84', 'utm', 32651, 51, 56],
  ['WGS 84', 'geographic', 4326],
  ['WGS 84', 'geographic', 4979],
  ['WGS 84', 'webMercator', 3857],
  ['Tokyo', 'plane', 30161, 1, 19],
  ['Tokyo', 'utm', 3092, 51, 55],
  ['Tokyo', 'geographic', TOKYO_EPSG_CODE],
];

/** JGD2024 has the horizontal coordinates of JGD2011. */
export const COORDINATE_SYSTEMS: readonly CoordinateSystem[] = CODE_RANGES.flatMap(
  ([datum, projection, firstCode, firstZone = 0, lastZone = 0]) =>
    Array.from({ length: lastZone - firstZone + 1 }, (_, index) => ({
      epsgCode: firstCode + index,
      datum,
      projection,
      zone: firstZone + index,
    })),
);

/** JGD2011 zones 1 to 13 combined with JGD2011 heights. */
const COMPOUND_CODE_RANGE = { firstCode: 10162, lastCode: 10174 };

export function findEpsgCode(datum: Datum, projection: Projection, zone: number): number | undefined {
  return COORDINATE_SYSTEMS.find(
    (system) => system.datum === datum && system.projection === projection && system.zone === zone,
  )?.epsgCode;
}

/** For the code of a compound system, returns its horizontal part. */
export function findCoordinateSystem(epsgCode: number | undefined): CoordinateSystem | undefined {
  const { firstCode, lastCode } = COMPOUND_CODE_RANGE;
  const isCompound = epsgCode !== undefined && epsgCode >= firstCode && epsgCode <= lastCode;
  const horizontalCode = isCompound ? findEpsgCode('JGD2011', 'plane', epsgCode - firstCode + 1) : epsgCode;
  return COORDINATE_SYSTEMS.find((system) => system.epsgCode === horizontalCode);
}
