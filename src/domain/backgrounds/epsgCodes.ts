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

export function findCoordinateSystem(epsgCode: number | undefined): CoordinateSystem | undefined {
  return COORDINATE_SYSTEMS.find((system) => system.epsgCode === epsgCode);
}

const ESRI_NAME = /(?:^|= )PROJCS\["(JGD_2011|JGD_2000|WGS_1984)_(Japan|UTM)_Zone_(\d+)N?"/;
const ESRI_DATUMS: Record<string, Datum> = { JGD_2011: 'JGD2011', JGD_2000: 'JGD2000', WGS_1984: 'WGS 84' };

/** Identifies well-known text by its outermost EPSG code or by its Esri name. Any system on Tokyo Datum is 4301. */
export function identifyWellKnownText(wellKnownText: string): number | undefined {
  const text = wellKnownText.trim();
  if (/tokyo|bessel/i.test(text)) return TOKYO_EPSG_CODE;
  const code = /"EPSG",\s*"?(\d+)"?\]\s*\]$/.exec(text)?.[1];
  if (code) return Number(code);
  const [, datumName, projectionName, zoneText] = ESRI_NAME.exec(text) ?? [];
  return COORDINATE_SYSTEMS.find(
    ({ datum, projection, zone }) =>
      datum === ESRI_DATUMS[datumName] &&
      projection === (projectionName === 'UTM' ? 'utm' : 'plane') &&
      zone === Number(zoneText),
  )?.epsgCode;
}

const USER_DEFINED_CODE = 32767;
const GEOGRAPHIC_MODEL_TYPE = 2;
const TOKYO_DATUM_CODE = 6301;
const BESSEL_ELLIPSOID_CODE = 7004;
const BESSEL_SEMI_MAJOR_AXIS_METERS = 6_377_397.155;

/** Identifies the keys of a GeoTIFF. A key that indicates Tokyo Datum overrides the others. */
export function identifyGeoKeys(keys: Partial<Record<string, unknown>>): number | undefined {
  const isTokyoDatum =
    keys.GeographicTypeGeoKey === TOKYO_EPSG_CODE ||
    keys.GeogGeodeticDatumGeoKey === TOKYO_DATUM_CODE ||
    keys.GeogEllipsoidGeoKey === BESSEL_ELLIPSOID_CODE ||
    Math.abs(Number(keys.GeogSemiMajorAxisGeoKey) - BESSEL_SEMI_MAJOR_AXIS_METERS) < 1;
  if (isTokyoDatum) return TOKYO_EPSG_CODE;
  const code =
    keys.GTModelTypeGeoKey === GEOGRAPHIC_MODEL_TYPE ? keys.GeographicTypeGeoKey : keys.ProjectedCSTypeGeoKey;
  if (typeof code === 'number' && code > 0 && code !== USER_DEFINED_CODE) return code;
  return [keys.GeogCitationGeoKey, keys.PCSCitationGeoKey, keys.GTCitationGeoKey]
    .map((citation) => identifyWellKnownText(String(citation)))
    .find((citedCode) => citedCode !== undefined);
}
