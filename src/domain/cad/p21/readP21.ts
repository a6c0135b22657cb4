import { AppError } from '../../AppError';
import { scaleProgress, type Task } from '../../task';
import { visitInBatches } from '../batches';
import type { ReadResult } from '../drawing';
import {
  packColor,
  type ParsedSxfDocument,
  placeBoundaryCurve,
  PLACEMENT_LAYER_NAME,
  PREDEFINED_COLORS,
  type SxfFeature,
  type SxfShape,
} from '../sxf/sxfModel';
import { convertSxfToDrawings } from '../sxf/sxfToDrawings';
import { readAxes, readShape } from './p21Shapes';
import { findEntity, type StepEntity, StepGraph, type StepInstance } from './stepGraph';

const SHEET = 'DRAWING_SHEET_REVISION';
const FIGURE = 'DRAUGHTING_SUBFIGURE_REPRESENTATION';
const FIGURE_MAP = 'SYMBOL_REPRESENTATION_MAP';
const LAYER = 'PRESENTATION_LAYER_ASSIGNMENT';
const FIGURE_PREFIX = /^\$\$SXF_(FM|FG|G|P)_/;
const CALLOUT_TYPE = /_DIMENSION$|^LEADER_DIRECTED_CALLOUT$/;
/** For each type on the way from a style to its colour, the attribute to follow. */
const COLOR_ATTRIBUTE_INDEXES = new Map([
  ['CURVE_STYLE', 3],
  ['SYMBOL_STYLE', 1],
  ['SYMBOL_COLOUR', 0],
  ['TEXT_STYLE', 1],
  ['TEXT_STYLE_FOR_DEFINED_FONT', 0],
]);
const MAX_STYLE_DEPTH = 2;

interface ReadContext {
  document: ParsedSxfDocument;
  layerCodesByMemberId: Map<number, number>;
  figureNamesById: Map<number, string>;
  colorsByAssignmentId: Map<number, number | undefined>;
}

function readColor(assignment: StepEntity): number | undefined {
  const [styleId] = assignment.getIds(0);
  if (styleId === undefined) return undefined;
  let [entity] = assignment.resolveId(styleId);
  for (let depth = 0; depth < MAX_STYLE_DEPTH; depth += 1) {
    const index = COLOR_ATTRIBUTE_INDEXES.get(entity.type);
    if (index !== undefined) entity = entity.getEntity(index);
  }
  if (entity.type === 'COLOUR_RGB') return packColor([1, 2, 3].map((index) => entity.getNumber(index) * 255));
  return PREDEFINED_COLORS.find(({ name }) => name === entity.values[0])?.color;
}

function readItemColor(styledItem: StepEntity, { colorsByAssignmentId }: ReadContext): number | undefined {
  const [id] = styledItem.getIds(0);
  if (id === undefined) return undefined;
  if (!colorsByAssignmentId.has(id)) colorsByAssignmentId.set(id, readColor(styledItem.resolveId(id)[0]));
  return colorsByAssignmentId.get(id);
}

function readPlacement(mappedItem: StepEntity, { figureNamesById }: ReadContext): SxfShape {
  const figureMap = mappedItem.getEntity(0);
  const name = figureNamesById.get(figureMap.getId(1));
  if (figureMap.type !== FIGURE_MAP || name === undefined) throw figureMap.createError();
  const target = mappedItem.getEntity(1);
  const axes = readAxes(target.getEntity(1));
  return { type: 'placement', name, ...axes, scaleX: target.getNumber(2), scaleY: target.getNumber(3) };
}

function readBoundary(curve: StepEntity, { document }: ReadContext): SxfShape {
  const placement = placeBoundaryCurve(curve.id);
  const segments =
    curve.type === 'COMPOSITE_CURVE'
      ? curve.getIds(1).map((id) => curve.resolveId(id)[0].getEntity(2))
      : [curve];
  const shapes = segments.flatMap((segment) => readShape(segment) ?? []);
  const features = shapes.map((shape) => ({ shape, layerCode: 0 }));
  document.figures.push({ name: placement.name, isPartialDrawing: false, features });
  return placement;
}

/** Members that draw nothing, such as a figure's origin, return no feature. */
function readMember(member: StepInstance, context: ReadContext): SxfFeature[] {
  const { skippedTypes } = context.document;
  const styledItem = findEntity(member, 'STYLED_ITEM');
  if (!styledItem || member.length === 1) {
    // A dimension or a leader is a member itself, or the item of a plain STYLED_ITEM.
    const item = styledItem?.getInstance(2);
    const skipped = (item ?? member).find(({ type }) => CALLOUT_TYPE.test(type)) ?? item?.[0];
    if (skipped) skippedTypes.push(skipped.type);
    return [];
  }

  const layerCode = context.layerCodesByMemberId.get(styledItem.id) ?? 0;
  const item = styledItem.getInstance(1);
  const mappedItem = findEntity(item, 'MAPPED_ITEM');
  if (mappedItem) return [{ shape: readPlacement(mappedItem, context), layerCode }];
  const [geometry] = item;
  // A composite curve is read through the area that it bounds.
  if (geometry.type === 'COMPOSITE_CURVE') return [];
  if (geometry.type === 'ANNOTATION_FILL_AREA') {
    return geometry
      .getIds(1)
      .map((id) => ({ shape: readBoundary(geometry.resolveId(id)[0], context), layerCode }));
  }
  const shape = readShape(geometry);
  if (shape) return [{ shape, layerCode, color: readItemColor(styledItem, context) }];
  skippedTypes.push(geometry.type);
  return [];
}

/** Walks the member lists. Scanning for curves and points instead would pick up construction geometry. */
function* parseP21(text: string): Task<ParsedSxfDocument> {
  const roots = yield* scaleProgress(new StepGraph(text).indexInstances([SHEET, FIGURE, LAYER]), 0, 0.3);
  if (!roots.some(({ type }) => type === SHEET)) throw new AppError('sxf:noSheet');
  const document: ParsedSxfDocument = { layerNames: [], figures: [], sheetFeatures: [], skippedTypes: [] };
  const context: ReadContext = {
    document,
    layerCodesByMemberId: new Map(),
    figureNamesById: new Map(),
    colorsByAssignmentId: new Map(),
  };

  const members: { id: number; parent: StepEntity; features: SxfFeature[] }[] = [];
  for (const root of roots) {
    const name = root.getString(0);
    if (root.type === LAYER) {
      const layerCode = name === PLACEMENT_LAYER_NAME ? 0 : document.layerNames.push(name);
      for (const id of root.getIds(2)) context.layerCodesByMemberId.set(id, layerCode);
      continue;
    }
    const features = root.type === SHEET ? document.sheetFeatures : [];
    for (const id of root.getIds(1)) members.push({ id, parent: root, features });
    if (root.type === FIGURE) {
      const figureName = name.replace(FIGURE_PREFIX, '');
      context.figureNamesById.set(root.id, figureName);
      document.figures.push({ name: figureName, isPartialDrawing: name.startsWith('$$SXF_F'), features });
    }
  }
  const readMembers = visitInBatches(members, ({ id, parent, features }) => {
    for (const feature of readMember(parent.resolveId(id), context)) features.push(feature);
  });
  yield* scaleProgress(readMembers, 0.3, 1);
  return document;
}

export function* readP21(text: string): Task<ReadResult> {
  const document = yield* scaleProgress(parseP21(text), 0, 0.9);
  return yield* scaleProgress(convertSxfToDrawings(document), 0.9, 1);
}
