import { AppError } from '../../AppError';
import { computeMedian } from '../../math';
import { scaleProgress, type Task } from '../../task';
import { BATCH_SIZE, visitInBatches } from '../batches';
import type { DrawingEntity, ReadResult } from '../drawing';
import { DrawingBuilder } from '../drawingBuilder';
import { parseFrameLabel } from '../frameLabel';
import { METERS_PER_UNIT } from '../lengthUnits';
import { identifySurveyPoints } from '../pointSymbols';
import { createBlock, readEntity, type DxfBlock, type DxfDocument } from './dxfBlock';
import { BlockFlag } from './dxfFlags';
import { DxfScanner } from './dxfScanner';
import { LayerTable } from './entityStyles';
import { expandBlocks } from './expandBlocks';
import { readBlockName } from './parseInsert';

const BINARY_SENTINEL = 'AutoCAD Binary DXF';
const TEXT_SAMPLE_COUNT = 1000;
const LAYOUT_BLOCK_NAME = /^[*$](?:MODEL|PAPER)_SPACE/;

// Templates preset $INSUNITS to inches, millimetres or metres whatever is then drawn, so those are only hints.
const INCH_UNIT_CODE = 1;
const UNIT_HINTS: Record<number, ReadResult['unitHint']> = { 4: 'mm', 6: 'm' };
const DELIBERATE_UNITS: Record<number, number | undefined> = {
  2: METERS_PER_UNIT.foot,
  5: METERS_PER_UNIT.centimeter,
  7: METERS_PER_UNIT.kilometer,
  21: METERS_PER_UNIT.USSurveyFoot,
};
/** R12 has no unit variable, so `writeDxf` states the unit in a comment. */
const UNIT_COMMENT = /\bUnit: (mm|m)\b/;
const COMMENT_UNITS: Record<string, number | undefined> = {
  m: METERS_PER_UNIT.meter,
  mm: METERS_PER_UNIT.millimeter,
};

/** Reads the model space of an ASCII DXF file, R12 to 2018. */
export function* readDxf(text: string): Task<ReadResult> {
  if (text.startsWith(BINARY_SENTINEL)) throw new AppError('formats:binaryDxf');
  const builder = new DrawingBuilder();
  const document: DxfDocument = {
    builder,
    layers: new LayerTable(),
    blocks: new Map(),
    modelSpace: createBlock(),
    parsedSize: { entityCount: 0, vertexCount: 0 },
  };
  const scanner = new DxfScanner(text);
  scanner.readRecord();
  const comment = scanner.getStrings(999).join(' ');
  const commentUnit = COMMENT_UNITS[UNIT_COMMENT.exec(comment)?.[1] ?? ''];

  const unitCode = yield* scaleProgress(readSections(scanner, document), 0, 0.8);
  const metersPerUnit = commentUnit ?? DELIBERATE_UNITS[unitCode];
  if (unitCode === INCH_UNIT_CODE) builder.diagnostics.add('formats:inchUnitIgnored');
  const blockSymbols = yield* scaleProgress(expandBlocks(document, metersPerUnit), 0.8, 0.9);
  yield* scaleProgress(visitInBatches(builder.entities, clearZeroHeights), 0.9, 0.92);
  const medianTextHeight = computeMedianTextHeight(builder.entities);
  yield* scaleProgress(identifySurveyPoints(builder, blockSymbols), 0.92, 1);

  return builder.buildResult({
    ...parseFrameLabel(comment),
    layerColors: document.layers.colors,
    isUnitDeclared: metersPerUnit !== undefined,
    unitHint: UNIT_HINTS[unitCode],
    medianTextHeight,
  });
}

/** Fills `document` and returns $INSUNITS. A file may lack EOF, but only after a complete ENTITIES section. */
function* readSections(scanner: DxfScanner, document: DxfDocument): Task<number> {
  let section = '';
  let block: DxfBlock | undefined;
  let hasEntitiesSection = false;
  let unitCode = 0;

  for (let recordCount = 1; scanner.readRecord(); recordCount += 1) {
    const { type } = scanner;
    if (type === 'EOF') return unitCode;
    if (type === 'SECTION' || type === 'ENDSEC') {
      section = type === 'SECTION' ? scanner.getString(2) : '';
      block = section === 'ENTITIES' ? document.modelSpace : undefined;
      hasEntitiesSection ||= section === 'ENTITIES';
      if (section === 'HEADER') unitCode = readUnitCode(scanner);
    } else if (section === 'BLOCKS' && (type === 'BLOCK' || type === 'ENDBLK')) {
      block = type === 'BLOCK' ? defineBlock(scanner, document) : undefined;
    } else if (block) {
      readEntity(scanner, block, document);
    } else if (section === 'TABLES' && type === 'LAYER') {
      document.layers.readLayer(scanner);
    }
    if (recordCount % BATCH_SIZE === 0) yield scanner.getProgress();
  }
  if (section !== '' || !hasEntitiesSection) throw new AppError('formats:truncatedFile');
  return unitCode;
}

/** The header has no code 0, so all its variables are groups of the SECTION record. */
function readUnitCode(scanner: DxfScanner): number {
  for (let index = 0; index + 1 < scanner.groupCount; index += 1) {
    if (scanner.getLineAt(index).trim() === '$INSUNITS') return scanner.getNumberAt(index + 1);
  }
  return 0;
}

/** Returns undefined for a layout or an external reference, which cannot be inserted from this file. */
function defineBlock(scanner: DxfScanner, { blocks }: DxfDocument): DxfBlock | undefined {
  const name = readBlockName(scanner);
  if (LAYOUT_BLOCK_NAME.test(name) || scanner.hasFlag(BlockFlag.ExternalReference)) return undefined;
  const block = createBlock({ x: scanner.getNumber(20), y: scanner.getNumber(10), h: scanner.getNumber(30) });
  blocks.set(name, block);
  return block;
}

function computeMedianTextHeight(entities: DrawingEntity[]): number {
  const heights: number[] = [];
  for (let index = 0; index < entities.length && heights.length < TEXT_SAMPLE_COUNT; index += 1) {
    const entity = entities[index];
    if (entity.type === 'text') heights.push(entity.height);
  }
  return computeMedian(heights);
}

/** CAD programs write Z = 0 for a 2D entity, so an entity that lies wholly at 0 has no known height. */
function clearZeroHeights(entity: DrawingEntity): void {
  if (entity.type === 'point' || entity.type === 'arc') {
    if (entity.h === 0) entity.h = undefined;
  } else if (entity.type === 'polyline') {
    const { vertices } = entity;
    for (let offset = 2; offset < vertices.length; offset += 3) if (vertices[offset] !== 0) return;
    for (let offset = 2; offset < vertices.length; offset += 3) vertices[offset] = NaN;
  }
}
