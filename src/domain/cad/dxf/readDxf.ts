import { AppError } from '../../AppError';
import { computeMedian } from '../../math';
import { scaleProgress, type Task } from '../../task';
import { BATCH_SIZE } from '../batches';
import type { ReadResult } from '../drawing';
import { DrawingBuilder } from '../drawingBuilder';
import { parseFrameLabel } from '../frameLabel';
import { METERS_PER_UNIT } from '../lengthUnits';
import { identifySurveyPoints } from '../pointSymbols';
import { createBlock, finishBlock, readEntity, type DxfBlock, type DxfDocument } from './dxfBlock';
import { BlockFlag } from './dxfFlags';
import { DxfScanner } from './dxfScanner';
import { EntityPlacer } from './entityPlacer';
import { LayerTable } from './entityStyles';
import { expandBlocks } from './expandBlocks';
import { readBlockName } from './parseInsert';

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
  const scanner = new DxfScanner(text);
  scanner.readRecord();
  const comment = scanner.getStrings(999).join(' ');
  const commentUnit = COMMENT_UNITS[UNIT_COMMENT.exec(comment)?.[1] ?? ''];
  scanner.readRecord();
  const unitCode = readHeaderNumber(scanner, '$INSUNITS');
  const dimensionTextHeight =
    readHeaderNumber(scanner, '$DIMTXT') * (readHeaderNumber(scanner, '$DIMSCALE') || 1);
  const metersPerUnit = commentUnit ?? DELIBERATE_UNITS[unitCode];

  const builder = new DrawingBuilder();
  const layers = new LayerTable();
  const document: DxfDocument = {
    builder,
    layers,
    placer: new EntityPlacer(builder, layers, metersPerUnit),
    blocks: new Map(),
    modelSpace: createBlock(),
    parsedSize: { entityCount: 0, vertexCount: 0 },
  };
  if (unitCode === INCH_UNIT_CODE) builder.diagnostics.add('formats:inchUnitIgnored');
  yield* scaleProgress(readSections(scanner, document), 0, 0.85);
  for (const block of [document.modelSpace, ...document.blocks.values()])
    yield* scaleProgress(finishBlock(scanner, block, document), 0.85, 0.85);
  const blockSymbols = yield* scaleProgress(expandBlocks(document), 0.85, 0.92);
  yield* scaleProgress(identifySurveyPoints(builder, blockSymbols), 0.92, 1);

  return builder.buildResult({
    ...parseFrameLabel(comment),
    layerColors: layers.colors,
    isUnitDeclared: metersPerUnit !== undefined,
    unitHint: UNIT_HINTS[unitCode],
    dimensionTextHeight,
    medianTextHeight: computeMedian(document.placer.textHeights),
  });
}

/** Reads from the current record on. A file may lack EOF, but only after a complete ENTITIES section. */
function* readSections(scanner: DxfScanner, document: DxfDocument): Task<void> {
  let section = '';
  let block: DxfBlock | undefined;
  let hasEntitiesSection = false;
  let recordCount = 0;

  do {
    const { type } = scanner;
    if (type === 'EOF') return;
    if (type === 'SECTION' || type === 'ENDSEC') {
      section = type === 'SECTION' ? scanner.getString(2) : '';
      block = section === 'ENTITIES' ? document.modelSpace : undefined;
      hasEntitiesSection ||= section === 'ENTITIES';
    } else if ((type === 'BLOCK' || type === 'ENDBLK') && section === 'BLOCKS') {
      block = type === 'BLOCK' ? defineBlock(scanner, document) : undefined;
    } else if (block) {
      readEntity(scanner, block, document);
    } else if (section === 'TABLES' && type === 'LAYER') {
      document.layers.readLayer(scanner);
    }
    recordCount += 1;
    if (recordCount % BATCH_SIZE === 0) yield scanner.getProgress();
  } while (scanner.readRecord());
  if (section !== '' || !hasEntitiesSection) throw new AppError('formats:truncatedFile');
}

/** The header has no code 0, so all its variables are groups of the SECTION record. An absent one is 0. */
function readHeaderNumber(scanner: DxfScanner, name: string): number {
  for (let index = 0; index + 1 < scanner.groupCount; index += 1) {
    if (scanner.getLineAt(index).trim() === name) return scanner.getNumberAt(index + 1);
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
