import type { Task } from '../../task';
import type { DrawingEntity } from '../drawing';
import type { DrawingBuilder } from '../drawingBuilder';
import { checkDrawingSize, countVertices, type DrawingSize } from '../limits';
import type { Vertex } from '../vertices';
import { AttributeFlag } from './dxfFlags';
import type { DxfScanner } from './dxfScanner';
import type { EntityPlacer } from './entityPlacer';
import type { EntityParser, EntityStyle, LayerTable } from './entityStyles';
import { HatchCollector } from './hatchCollector';
import { parseArc, parseEllipse, parseSpline } from './parseCurves';
import { parseHatch } from './parseHatch';
import { parseInsert, type BlockReference } from './parseInsert';
import { parseLightweightPolyline, parseLine, parsePolyline } from './parsePolylines';
import { FaceCollector } from './parseSurfaces';
import { parseMtext, parseText } from './parseText';

/** A block definition or the model space. A missing Z is 0 here, so that an INSERT can raise it. */
export interface DxfBlock {
  basePoint: Required<Vertex>;
  entities: DrawingEntity[];
  references: BlockReference[];
  faceCollectorsByLayer: Map<string, FaceCollector>;
  hatchCollector: HatchCollector;
}

export interface DxfDocument {
  builder: DrawingBuilder;
  layers: LayerTable;
  placer: EntityPlacer;
  blocks: Map<string, DxfBlock>;
  /** Holds only what later records can change. Its other entities are placed as they are read. */
  modelSpace: DxfBlock;
  /** Of all blocks and hatches together, before expansion. */
  parsedSize: DrawingSize;
}

const parsePoint: EntityParser = (scanner, { layer, color }) => ({
  type: 'point',
  layer,
  color,
  x: scanner.getNumber(20, NaN),
  y: scanner.getNumber(10, NaN),
  h: scanner.getNumber(30),
  name: undefined,
});

const ENTITY_PARSERS = new Map<string, EntityParser>([
  ['POINT', parsePoint],
  ['LINE', parseLine],
  ['LWPOLYLINE', parseLightweightPolyline],
  ['POLYLINE', parsePolyline],
  ['ARC', parseArc],
  ['CIRCLE', parseArc],
  ['ELLIPSE', parseEllipse],
  ['SPLINE', parseSpline],
  ['TEXT', parseText],
  ['ATTDEF', parseText],
  ['MTEXT', parseMtext],
]);

export function createBlock(basePoint: Required<Vertex> = { x: 0, y: 0, h: 0 }): DxfBlock {
  return {
    basePoint,
    entities: [],
    references: [],
    faceCollectorsByLayer: new Map(),
    hatchCollector: new HatchCollector(),
  };
}

/** Adds the current record, with its subordinate records, to `block`, or counts it as skipped. */
export function readEntity(scanner: DxfScanner, block: DxfBlock, document: DxfDocument): void {
  const { type } = scanner;
  const { builder } = document;
  if (type === 'SEQEND' || (type === 'ATTDEF' && !isVisibleConstant(scanner))) return;
  const isInPaperSpace = block === document.modelSpace && scanner.getNumber(67) === 1;
  if (isInPaperSpace || scanner.getNumber(60) === 1) {
    builder.countSkipped(type);
    builder.diagnostics.add(isInPaperSpace ? 'formats:paperSpaceSkipped' : 'formats:invisibleSkipped');
    while (scanner.readRecordOfType('VERTEX') || scanner.readRecordOfType('ATTRIB'));
    return;
  }

  const style = document.layers.readEntityStyle(scanner);
  if (type === 'INSERT') {
    block.references.push(parseInsert(scanner, style, document.layers));
    return;
  }
  if (type === '3DFACE') {
    getFaceCollector(block, style).readFace(scanner);
    return;
  }
  if (type === 'HATCH' || type === 'MPOLYGON') {
    const outlines = parseHatch(scanner, style);
    for (const { entity } of outlines) countParsedEntity(entity, document);
    block.hatchCollector.addHatch(type, outlines);
    return;
  }
  const handleOffset = scanner.getValueOffset(5);
  const entity = ENTITY_PARSERS.get(type)?.(scanner, style);
  if (!entity) {
    builder.countSkipped(type);
    return;
  }
  if (type === 'SPLINE' || type === 'ELLIPSE') builder.diagnostics.add('formats:curvesApproximated');
  block.hatchCollector.registerEntity(entity, handleOffset);
  if (block === document.modelSpace) return document.placer.addEntity(entity);
  block.entities.push(entity);
  countParsedEntity(entity, document);
}

/** Adds the outlines of the hatches. One that adds none counts as skipped. */
export function finishBlock(scanner: DxfScanner, block: DxfBlock, { builder }: DxfDocument): Task<void> {
  return block.hatchCollector.visitHatches(scanner, (typeName, outlines) => {
    if (outlines.length === 0) builder.countSkipped(typeName);
    else builder.diagnostics.add('formats:hatchesOutlined');
    for (const outline of outlines) block.entities.push(outline);
  });
}

function countParsedEntity(entity: DrawingEntity, { parsedSize }: DxfDocument): void {
  parsedSize.entityCount += 1;
  parsedSize.vertexCount += countVertices(entity);
  checkDrawingSize(parsedSize);
}

/** Any other ATTDEF is only the template of the ATTRIB records of each INSERT. */
function isVisibleConstant(scanner: DxfScanner): boolean {
  return scanner.hasFlag(AttributeFlag.Constant) && !scanner.hasFlag(AttributeFlag.Invisible);
}

function getFaceCollector(block: DxfBlock, style: EntityStyle): FaceCollector {
  let collector = block.faceCollectorsByLayer.get(style.layer);
  if (!collector) {
    collector = new FaceCollector(style);
    block.faceCollectorsByLayer.set(style.layer, collector);
    block.entities.push(collector.surface);
  }
  return collector;
}
