import { scaleProgress, type Task } from '../../task';
import { transformEntity } from '../affineTransform';
import { visitInBatches } from '../batches';
import type { DrawingEntity, PointEntity, PolylineEntity, ReadResult } from '../drawing';
import { DrawingBuilder } from '../drawingBuilder';
import { parsePosition, readXmlRecords, type XmlElement, type XmlSchema } from '../xmlRecords';
import { readFrame, readUnitTransform, type Declarations } from './declarations';
import { getLayerName, getName } from './elementNames';
import { buildLinework, isSelfContained, readLinework, type Linework } from './linework';
import { addPipeNetwork } from './pipeNetworks';
import { PointTable } from './pointTable';
import { SurfaceCollector } from './surfaceCollector';

const SKIPPED_NAMES = [
  'Survey',
  'Profile',
  'CrossSects',
  'Roadway',
  'Monument',
  'GradeModel',
  'SourceData',
  'VolumeGeom',
  'Watersheds',
];

interface LandXmlDocument {
  name?: string;
  declarations: Declarations;
  points: PointEntity[];
  pointTable: PointTable;
  polylines: PolylineEntity[];
  /** Those that may need points from later in the file. */
  lineworks: Linework[];
  pipeNetworks: XmlElement[];
  surfaceCollector: SurfaceCollector;
}

/** Reads LandXML 1.0 to 1.2 and J-LandXML, in any namespace or none. */
export function* readLandXml(text: string): Task<ReadResult> {
  const builder = new DrawingBuilder();
  const document: LandXmlDocument = {
    declarations: {},
    points: [],
    pointTable: new PointTable(),
    polylines: [],
    lineworks: [],
    pipeNetworks: [],
    surfaceCollector: new SurfaceCollector(builder),
  };
  yield* scaleProgress(readXmlRecords(text, createSchema(document, builder)), 0, 0.85);

  const { declarations, pointTable: points, lineworks, pipeNetworks } = document;
  const transform = readUnitTransform(declarations, builder.diagnostics);
  const transformedPoints = new Map<PointEntity, PointEntity>();
  const addEntity = (entity: DrawingEntity): void =>
    builder.addEntity(transform ? transformEntity(entity, transform, transformedPoints) : entity);
  const tasks = [
    visitInBatches(document.points, addEntity),
    visitInBatches(document.polylines, addEntity),
    visitInBatches(lineworks, (linework) => buildLinework(linework, points, builder).forEach(addEntity)),
    ...pipeNetworks.map((network) => addPipeNetwork(network, { points, declarations, builder, addEntity })),
    visitInBatches(document.surfaceCollector.surfaces, addEntity),
  ];
  const share = 0.14 / tasks.length;
  for (const [index, task] of tasks.entries())
    yield* scaleProgress(task, 0.85 + index * share, 0.85 + (index + 1) * share);

  return builder.buildResult({
    ...readFrame(declarations, builder.diagnostics),
    name: document.name,
    isUnitDeclared: declarations.units?.attributes.linearUnit !== undefined,
  });
}

function createSchema(document: LandXmlDocument, builder: DrawingBuilder): XmlSchema {
  const { declarations, pointTable, surfaceCollector } = document;

  /** A polyline takes a fraction of the memory of its segments, so it is built as early as possible. */
  function addLinework(element: XmlElement): void {
    const linework = readLinework(element);
    if (document.points.length > 0 && isSelfContained(linework)) {
      for (const polyline of buildLinework(linework, pointTable, builder)) document.polylines.push(polyline);
    } else {
      document.lineworks.push(linework);
    }
  }

  function addPoint(element: XmlElement): void {
    const { desc, code, pntRef } = element.attributes;
    const name = getName(element);
    if (element.text) {
      const { x, y, h } = parsePosition(element);
      document.points.push({
        type: 'point',
        layer: getLayerName(element),
        x,
        y,
        h,
        name,
        note: desc || code || undefined,
      });
      pointTable.addPoint(document.points[document.points.length - 1]);
      return;
    }
    // Civil 3D lists the members of a point group again, as references.
    const isGroupMember = pntRef !== undefined && (name === undefined || name === pntRef);
    if (!isGroupMember) builder.countSkipped(element.name);
  }

  return {
    rootName: 'LandXML',
    ignoredNames: SKIPPED_NAMES,
    handlers: {
      ...Object.fromEntries(SKIPPED_NAMES.map((name) => [name, () => builder.countSkipped(name)])),
      Project: (element) => (document.name = getName(element)),
      Metric: (element) => (declarations.units ??= element),
      Imperial: (element) => (declarations.units ??= element),
      CoordinateSystem: (element) => (declarations.coordinateSystem = element),
      CgPoint: addPoint,
      PlanFeature: addLinework,
      Parcel: addLinework,
      Alignment: addLinework,
      PipeNetwork: (element) => document.pipeNetworks.push(element),
      P: (element) => surfaceCollector.readVertex(element),
      F: (element) => surfaceCollector.readFace(element),
      Surface: (element) => surfaceCollector.finishSurface(element),
    },
  };
}
