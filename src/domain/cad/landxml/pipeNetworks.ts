import type { Task } from '../../task';
import { visitInBatches } from '../batches';
import type { DrawingEntity, PointEntity } from '../drawing';
import type { DrawingBuilder } from '../drawingBuilder';
import { convertPathToPolyline, createStraightPath } from '../paths';
import type { Vertex } from '../vertices';
import { findChild, findDescendants, parseNumberAttribute, type XmlElement } from '../xmlRecords';
import { convertDiameterToMm, type Declarations } from './declarations';
import { getLayerName, getName } from './elementNames';
import { readPointReference, type PointTable } from './pointTable';

interface NetworkContext {
  points: PointTable;
  declarations: Declarations;
  builder: DrawingBuilder;
  addEntity: (entity: DrawingEntity) => void;
}

interface Structure {
  point: PointEntity;
  centerHeight?: number;
  invertsByPipeName: Map<string | undefined, number | undefined>;
}

/** Adds a point for each Struct, at its rim, and a line for each Pipe, at its inverts. */
export function addPipeNetwork(network: XmlElement, context: NetworkContext): Task<void> {
  const { points, declarations, builder, addEntity } = context;
  const layer = getName(network) ?? getLayerName(network);
  const structures = new Map<string | undefined, Structure>();

  function skipElement(element: XmlElement): void {
    builder.countSkipped(element.name);
    builder.diagnostics.add('formats:incompleteGeometry', { name: getName(element) ?? element.name });
  }

  function addStructure(element: XmlElement): void {
    const reference = readPointReference(element, 'Center');
    const center = points.resolveReference(reference);
    if (!center) return skipElement(element);
    const h = parseNumberAttribute(element, 'elevRim') ?? center.h;
    const isSurveyPoint = 'type' in center && center.name === reference.name;
    const point: PointEntity = isSurveyPoint
      ? center
      : { type: 'point', layer, x: center.x, y: center.y, h, name: getName(element) };
    if (!isSurveyPoint) addEntity(point);
    const inverts = findDescendants(element, 'Invert')
      .filter(({ attributes }) => attributes.elev !== 'NaN')
      .map((invert) => [invert.attributes.refPipe, parseNumberAttribute(invert, 'elev')] as const);
    structures.set(element.attributes.name, {
      point,
      centerHeight: center.h,
      invertsByPipeName: new Map(inverts),
    });
  }

  function addPipe(element: XmlElement): void {
    const { name, refStart, refEnd } = element.attributes;
    const start = structures.get(refStart);
    const end = structures.get(refEnd);
    if (!start || !end) return skipElement(element);
    const section = findChild(element, 'CircPipe');
    const diameter = (section && parseNumberAttribute(section, 'diameter')) ?? 0;
    addEntity({
      ...convertPathToPolyline(createStraightPath(getPipeEnds([start, end], name)), layer),
      role: 'pipe',
      name: getName(element),
      pipeDiameterMm:
        diameter > 0 ? convertDiameterToMm(diameter, declarations, builder.diagnostics) : undefined,
    });
  }

  const elements = [...findDescendants(network, 'Struct'), ...findDescendants(network, 'Pipe')];
  return visitInBatches(elements, (element) =>
    element.name === 'Struct' ? addStructure(element) : addPipe(element),
  );
}

/** A Center can be at the rim, so its height is never mixed with an Invert at the other end. */
function getPipeEnds(structures: Structure[], pipeName?: string): Vertex[] {
  const inverts = structures.map(({ invertsByPipeName }) => invertsByPipeName.get(pipeName));
  const hasInvert = inverts.some((invert) => invert !== undefined);
  return structures.map(({ point, centerHeight }, index) => {
    const h = hasInvert ? inverts[index] : centerHeight;
    return h === point.h ? point : { x: point.x, y: point.y, h };
  });
}
