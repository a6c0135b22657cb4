import { AppError } from '../../AppError';
import { findCoordinateSystem } from '../../geodesy/epsgCodes';
import { createTransform, type AffineTransform } from '../affineTransform';
import type { DiagnosticCounter } from '../diagnosticCounter';
import { type DeclaredFrame, isTokyoDatumIdentifier, parseFrameLabel } from '../frameLabel';
import { METERS_PER_UNIT } from '../lengthUnits';
import { findDescendants, parseNumberAttribute, type XmlElement } from '../xmlRecords';

const UNIT_LENGTHS = new Map(
  Object.entries(METERS_PER_UNIT).map(([name, meters]) => [name.toLowerCase(), meters]),
);
/** Without a declared unit, a smaller diameter is in metres and a larger one in millimetres. */
const MAX_DIAMETER_METERS = 10;

const J_LANDXML_ZONE = /^\s*(0?[1-9]|1\d)\s*\(\s*X\s*,\s*Y\s*\)/i;
const RIVER_DATUM = /^(?:[AKOSY]\.?P|B\.?S\.?L)/i;

/** These elements can follow the geometry, so they are applied after the whole file is read. */
export interface Declarations {
  /** Metric or Imperial. */
  units?: XmlElement;
  coordinateSystem?: XmlElement;
}

function getUnitLength(name: string): number {
  const meters = UNIT_LENGTHS.get(name.trim().toLowerCase());
  if (meters === undefined) throw new AppError('formats:unsupportedUnit', { name });
  return meters;
}

export function readFrame({ coordinateSystem }: Declarations, diagnostics: DiagnosticCounter): DeclaredFrame {
  if (!coordinateSystem) return {};
  const {
    epsgCode,
    name,
    desc,
    horizontalDatum = '',
    horizontalCoordinateSystemName = '',
  } = coordinateSystem.attributes;
  const frame = parseFrameLabel([name, desc, horizontalDatum, horizontalCoordinateSystemName].join(' '));
  const code = Number(epsgCode?.replace(/^EPSG:/i, ''));
  const system = findCoordinateSystem(code);
  const planeSystem = system?.projection === 'plane' ? system : undefined;
  if (code > 0 && !planeSystem) diagnostics.add('formats:unknownDatum', { name: `EPSG:${code}` });
  const namedZone = Number(J_LANDXML_ZONE.exec(horizontalCoordinateSystemName.normalize('NFKC'))?.[1]);
  const isTokyoDatum = isTokyoDatumIdentifier(horizontalDatum) || planeSystem?.datum === 'Tokyo';
  return {
    declaredZone: planeSystem?.zone ?? (namedZone || frame.declaredZone),
    declaredDatum: isTokyoDatum ? 'tokyo' : (frame.declaredDatum ?? (planeSystem && 'jgd')),
  };
}

/** To metres, and from a river datum to Tokyo Peil (T.P.). Undefined when no value would change. */
export function readUnitTransform(
  { units, coordinateSystem }: Declarations,
  diagnostics: DiagnosticCounter,
): AffineTransform | undefined {
  const linearUnit = units?.attributes.linearUnit ?? 'meter';
  const elevationUnit = units?.attributes.elevationUnit ?? linearUnit;
  const scale = getUnitLength(linearUnit);
  // elevationUnit has one name, `feet`, for both kinds of foot.
  const footUnit = /foot/i.test(linearUnit) ? linearUnit : 'foot';
  const heightScale = getUnitLength(elevationUnit === 'feet' ? footUnit : elevationUnit);
  const h = coordinateSystem ? readHeightOffset(coordinateSystem, diagnostics) : 0;
  if (scale === 1 && heightScale === 1 && h === 0) return undefined;
  return createTransform({ northScale: scale, eastScale: scale, heightScale, h });
}

function readHeightOffset(coordinateSystem: XmlElement, diagnostics: DiagnosticCounter): number {
  const name = coordinateSystem.attributes.verticalDatum ?? '';
  const property = findDescendants(coordinateSystem, 'Property').find(
    ({ attributes }) => attributes.label === 'differTP',
  );
  const offset = (property && parseNumberAttribute(property, 'value')) ?? 0;
  if (offset !== 0) diagnostics.add('formats:heightsConverted', { name, offset });
  else if (RIVER_DATUM.test(name)) diagnostics.add('formats:heightsNotConverted', { name });
  return offset;
}

export function convertDiameterToMm(
  diameter: number,
  { units }: Declarations,
  diagnostics: DiagnosticCounter,
): number {
  let unit = units?.attributes.diameterUnit;
  if (!unit) {
    const metricUnit = diameter < MAX_DIAMETER_METERS ? 'meter' : 'millimeter';
    unit = units?.name === 'Imperial' ? 'inch' : metricUnit;
    diagnostics.add('formats:diameterUnitAssumed');
  }
  return Math.round(diameter * getUnitLength(unit) * 1e6) / 1000;
}
