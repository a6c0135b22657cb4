import { type Datum, findEpsgCode, TOKYO_EPSG_CODE } from '../geodesy/epsgCodes';

const ESRI_NAME = /(?:^|= )PROJCS\["(JGD_2011|JGD_2000|WGS_1984)_(Japan|UTM)_Zone_(\d+)N?"/;
const ESRI_DATUMS: Record<string, Datum> = { JGD_2011: 'JGD2011', JGD_2000: 'JGD2000', WGS_1984: 'WGS 84' };

/** Identifies well-known text by its outermost EPSG code or by its Esri name. Any system on Tokyo Datum is 4301. */
export function identifyWellKnownText(wellKnownText: string): number | undefined {
  const text = wellKnownText.trim();
  if (/tokyo|bessel/i.test(text)) return TOKYO_EPSG_CODE;
  const code = /"EPSG",\s*"?(\d+)"?\]\s*\]$/.exec(text)?.[1];
  if (code) return Number(code);
  const [, datumName, projectionName, zoneText] = ESRI_NAME.exec(text) ?? [];
  return findEpsgCode(ESRI_DATUMS[datumName], projectionName === 'UTM' ? 'utm' : 'plane', Number(zoneText));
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
