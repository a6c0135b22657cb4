import { AppError } from '../../AppError';
import { scaleProgress, type Task } from '../../task';
import type { ReadResult } from '../drawing';
import { DrawingBuilder } from '../drawingBuilder';
import { parseFrameLabel } from '../frameLabel';
import { getChildText, readXmlRecords, type XmlElement, type XmlSchema } from '../xmlRecords';
import { addFeatures, type JpgisFeature } from './features';
import { GeometryTable, getReferencedId } from './geometryTable';

/** Polygons that only fill the part of a sheet that another map covers. */
const FILLER_LOT_NUMBER = /^(?:地区外|別図)/;
const LOCALITY_NAMES = ['大字名', '丁目名', '小字名', '予備名'];

/**
 * Reads the Ministry of Justice's 地図XML. A lot number is unique only within its locality (大字, 丁目, 小字), so
 * the locality is the parcel's layer.
 */
export function* readMojXml(text: string): Task<ReadResult> {
  const builder = new DrawingBuilder();
  const geometry = new GeometryTable();
  const features: JpgisFeature[] = [];
  const boundaryCurveIds: (string | undefined)[] = [];
  let mapName: string | undefined;
  let frameLabel = '';

  function addPoint(element: XmlElement): void {
    features.push({
      kind: 'point',
      typeName: element.name,
      geometryId: getReferencedId(element, '形状'),
      layer: element.name,
      name: getChildText(element, '点番名') ?? getChildText(element, '名称'),
      note: getChildText(element, '基準点種別'),
    });
  }

  function addParcel(element: XmlElement): void {
    const name = getChildText(element, '地番');
    if (FILLER_LOT_NUMBER.test(name ?? '')) return builder.diagnostics.add('formats:fillerParcelsSkipped');
    if (getChildText(element, '座標値種別') === '図上測量')
      builder.diagnostics.add('formats:digitizedParcels');
    const layer =
      LOCALITY_NAMES.map((childName) => getChildText(element, childName)).join('') || element.name;
    features.push({
      kind: 'parcel',
      typeName: element.name,
      geometryId: getReferencedId(element, '形状'),
      layer,
      name,
    });
  }

  const schema: XmlSchema = {
    rootName: '地図',
    ignoredNames: ['図郭', '筆界未定構成筆'],
    handlers: {
      ...geometry.handlers,
      地図名: (element) => (mapName = element.text.trim() || undefined),
      座標系: (element) => (frameLabel = element.text),
      基準点: addPoint,
      筆界点: addPoint,
      筆: addParcel,
      筆界線: (element) => boundaryCurveIds.push(getReferencedId(element, '形状')),
      仮行政界線: (element) => builder.countSkipped(element.name),
    },
  };
  yield* scaleProgress(readXmlRecords(text, schema), 0, 0.9);

  // Coordinates in 任意座標系 can look like plane coordinates, so only the declaration is trusted.
  const { declaredZone, declaredDatum = 'jgd' } = parseFrameLabel(frameLabel);
  if (!declaredZone && declaredDatum !== 'arbitrary') throw new AppError('formats:missingCoordinateSystem');
  yield* scaleProgress(addFeatures(features, geometry, builder), 0.9, 1);
  for (const id of boundaryCurveIds) if (!geometry.usedCurveIds.has(id)) builder.countSkipped('筆界線');
  return builder.buildResult({ name: mapName, declaredZone, declaredDatum, isUnitDeclared: true });
}
