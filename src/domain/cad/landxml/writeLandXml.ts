import dayjs from 'dayjs';
import { getPlaneZone } from '../../geodesy/planeZones';
import { scaleProgress, type Task } from '../../task';
import { createTransform, transformEntities } from '../affineTransform';
import { concatenateTasks, formatInBatches } from '../batches';
import type { Drawing, PolylineEntity, WriteOptions, WriteResult } from '../drawing';
import { formatFrameLabel } from '../frameLabel';
import { createNameAllocator } from '../uniqueNames';
import { collectContents, type ExportContents, type Profile } from './exportContents';
import { formatAttribute, formatCoordGeom, formatPoint, formatSurface, NEWLINE } from './formatElements';
import { formatPipeFeature, formatPipeNetwork } from './formatPipes';

const LINEAR_UNITS = { m: 'meter', mm: 'millimeter' };
const METERS_TO_MILLIMETERS = createTransform({ northScale: 1000, eastScale: 1000, heightScale: 1000 });
const OTHER_UNITS =
  'areaUnit="squareMeter" volumeUnit="cubicMeter" temperatureUnit="celsius" pressureUnit="HPA"';
const J_LANDXML_FEATURE =
  '<Feature><Property label="applicationCriterion" value="MlitLandXmlVer.1.7"/></Feature>';

/** LandXML 1.2: points, plan features, parcels, pipe networks and surfaces. */
export function writeLandXml(drawing: Drawing, options: WriteOptions): Task<WriteResult> {
  return writeDocument(drawing, options, 'landxml');
}

/** J-LandXML 1.7: points and surfaces, always in metres. Its schema has no plan features, parcels or pipe networks. */
export function writeJLandXml(drawing: Drawing, options: WriteOptions): Task<WriteResult> {
  return writeDocument(drawing, { ...options, unit: 'm' }, 'j-landxml');
}

function* writeDocument(drawing: Drawing, options: WriteOptions, profile: Profile): Task<WriteResult> {
  const entities =
    options.unit === 'mm'
      ? yield* scaleProgress(transformEntities(drawing.entities, METERS_TO_MILLIMETERS), 0, 0.1)
      : drawing.entities;
  const contents = yield* scaleProgress(
    collectContents({ ...drawing, entities }, profile, options),
    0.1,
    0.2,
  );
  const body = yield* scaleProgress(formatCollections(contents), 0.2, 1);
  return {
    text: `${formatHeader(options, profile)}${NEWLINE}${body}</LandXML>${NEWLINE}`,
    encoding: 'utf-8',
    diagnostics: contents.diagnostics.toDiagnostics(),
  };
}

function formatHeader(options: WriteOptions, profile: Profile): string {
  const createdAt = dayjs(options.createdAt);
  const isJapanese = profile === 'j-landxml';
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<LandXML xmlns="http://www.landxml.org/schema/LandXML-1.2" version="1.2" date="${createdAt.format('YYYY-MM-DD')}" time="${createdAt.format('HH:mm:ss')}">`,
    `<Project${formatAttribute('name', options.title)}>${isJapanese ? J_LANDXML_FEATURE : ''}</Project>`,
    '<Application name="Kuimori"/>',
    formatCoordinateSystem(options, profile),
    `<Units><Metric linearUnit="${LINEAR_UNITS[options.unit ?? 'm']}" ${OTHER_UNITS}${isJapanese ? '' : ' diameterUnit="millimeter"'}/></Units>`,
  ].join(NEWLINE);
}

function formatCoordinateSystem(options: WriteOptions, profile: Profile): string {
  const { zone, isLocalFrame } = options;
  const name = formatAttribute('name', formatFrameLabel(options));
  if (isLocalFrame) return `<CoordinateSystem${name}/>`;
  if (zone === undefined) return '';
  const epsgCode = profile === 'j-landxml' ? '' : ` epsgCode="${getPlaneZone(zone).epsgCode}"`;
  return `<CoordinateSystem${name}${epsgCode} horizontalDatum="JGD2011" verticalDatum="T.P" horizontalCoordinateSystemName="${zone}(X,Y)"/>`;
}

function formatCollections(contents: ExportContents): Task<string> {
  const { points, planFeatures, parcels, pipes, surfaces, pointNames } = contents;
  const allocateSurfaceName = createNameAllocator();
  const networks = Array.from(pipes, ([layer, polylines]) => formatPipeNetwork(layer, polylines, pointNames));
  return concatenateTasks([
    ...Array.from(points, ([layer, entities]) =>
      wrapContent(
        'CgPoints',
        layer,
        formatInBatches(entities.length, (index) => formatPoint(entities[index], pointNames)),
      ),
    ),
    ...formatLinework('PlanFeature', planFeatures, contents),
    ...formatLinework('Parcel', parcels, contents),
    ...(networks.length > 0 ? [wrapContent('PipeNetworks', undefined, concatenateTasks(networks))] : []),
    ...Array.from(surfaces, ([layer, entities]) => {
      const tasks = entities.map((surface) =>
        formatSurface(surface, allocateSurfaceName(surface.name || layer)),
      );
      return wrapContent('Surfaces', layer, concatenateTasks(tasks));
    }),
  ]);
}

function* wrapContent(tagName: string, name: string | undefined, content: Task<string>): Task<string> {
  return `<${tagName}${formatAttribute('name', name)}>${NEWLINE}${yield* content}</${tagName}>${NEWLINE}`;
}

function formatLinework(
  tagName: string,
  polylinesByLayer: Map<string, PolylineEntity[]>,
  { pointNames, diagnostics }: ExportContents,
): Task<string>[] {
  return Array.from(polylinesByLayer, ([layer, polylines]) => {
    const allocateName = createNameAllocator();
    const content = formatInBatches(polylines.length, (index) => {
      const polyline = polylines[index];
      const { name: originalName, pipeDiameterMm } = polyline;
      const name = allocateName(originalName || `${layer}-${index + 1}`);
      if (originalName && name !== originalName)
        diagnostics.add('formats:namesSuffixed', { name: originalName });
      const attributes =
        formatAttribute('name', name) +
        formatAttribute('desc', pipeDiameterMm ? `φ${pipeDiameterMm}` : undefined);
      return `<${tagName}${attributes}>${formatCoordGeom(polyline, pointNames)}${formatPipeFeature(polyline)}</${tagName}>${NEWLINE}`;
    });
    return wrapContent(`${tagName}s`, layer, content);
  });
}
