import { scaleProgress, type Task } from '../../task';
import type { DiagnosticCounter } from '../diagnosticCounter';
import type { ReadResult } from '../drawing';
import { DrawingBuilder } from '../drawingBuilder';
import { type DeclaredFrame, isTokyoDatumIdentifier } from '../frameLabel';
import { getChildText, parseXmlNumber, readXmlRecords, type XmlElement, type XmlSchema } from '../xmlRecords';
import { addFeatures, type JpgisFeature } from './features';
import { GeometryTable, getReferencedId } from './geometryTable';

const PERSONAL_DATA_NAMES = ['Owner', 'Worker', 'Client', 'Engineer'];
/** JGD2000, JGD2011 and JGD2024. */
const JGD_CODES = ['1', '2', '3'];
/** A zone alone, or at the end of an identifier such as `jpsuuid:JGD2011.pl09`. */
const ZONE = /(?:^|\.pl)(0?[1-9]|1\d)$/;

/** Reads SIMA's JPGIS edition: points, parcels and open lines. Names of people are discarded unread. */
export function* readJsima(text: string): Task<ReadResult> {
  const builder = new DrawingBuilder();
  const geometry = new GeometryTable();
  const features: JpgisFeature[] = [];
  let site: XmlElement | undefined;
  let crsIdentifier: string | undefined;

  function addFeature(
    element: XmlElement,
    kind: JpgisFeature['kind'],
    referenceName: string,
    layer: string,
  ): void {
    const altitude = getChildText(element, 'Altitude');
    features.push({
      kind,
      typeName: element.name,
      geometryId: getReferencedId(element, referenceName),
      layer,
      name: getChildText(element, 'Name') ?? (kind === 'point' ? getChildText(element, 'Number') : undefined),
      h: altitude === undefined ? undefined : parseXmlNumber(altitude, element.line),
    });
  }

  const schema: XmlSchema = {
    rootName: 'GI',
    ignoredNames: PERSONAL_DATA_NAMES,
    handlers: {
      ...geometry.handlers,
      GenbaJoho: (element) => (site = element),
      CRS: (element) => (crsIdentifier ??= element.attributes.uuidref),
      Sokuten: (element) => addFeature(element, 'point', 'RefPoint', '測点'),
      Kakuchi: (element) => addFeature(element, 'parcel', 'RefSurface', '画地'),
      KaihouKakuchi: (element) => addFeature(element, 'line', 'RefCurve', '開放画地'),
    },
  };
  yield* scaleProgress(readXmlRecords(text, schema), 0, 0.9);
  yield* scaleProgress(addFeatures(features, geometry, builder), 0.9, 1);
  return builder.buildResult({
    ...readFrame(site, crsIdentifier ?? '', builder.diagnostics),
    name: site && getChildText(site, 'Name'),
    isUnitDeclared: true,
  });
}

function readFrame(
  site: XmlElement | undefined,
  crsIdentifier: string,
  diagnostics: DiagnosticCounter,
): DeclaredFrame {
  const zoneText = (site && getChildText(site, 'CoordinateSystem')) ?? crsIdentifier;
  const declaredZone = Number(ZONE.exec(zoneText)?.[1]) || undefined;
  const datumCode = (site && getChildText(site, 'Crs')) ?? '';
  if (isTokyoDatumIdentifier(crsIdentifier)) return { declaredZone, declaredDatum: 'tokyo' };
  if (JGD_CODES.includes(datumCode) || crsIdentifier.includes('JGD'))
    return { declaredZone, declaredDatum: 'jgd' };
  if (datumCode) diagnostics.add('formats:unknownDatum', { name: `Crs ${datumCode}` });
  return { declaredZone };
}
