import { scaleProgress, type Task } from '../task';
import { visitInBatches } from './batches';
import type { DrawingEntity, PointEntity, TextEntity } from './drawing';
import type { DrawingBuilder } from './drawingBuilder';
import { isNameLabel, isUnnamedPoint, type LabelMatch, matchLabels, namePoint } from './pointLabels';
import { PositionIndex } from './PositionIndex';
import { measureTextDistances } from './textBox';

/** A circle or a block instance, which is a survey point if a point name stands beside it. */
export interface PointSymbol extends PointEntity {
  radius: number;
  blockName?: string;
}

/** The entities that take part in naming, collected in one pass over the drawing. */
interface NamingContext {
  builder: DrawingBuilder;
  points: PointEntity[];
  labels: TextEntity[];
  /** The labels that have become names, and leave the drawing. */
  consumedLabels: Set<DrawingEntity>;
}

const MAX_RADIUS_IN_TEXT_HEIGHTS = 2;
/** Fewer plain numbers beside circles are more likely dimensions. */
const MIN_NUMERIC_NAME_COUNT = 3;
/** Ends in a number, as K1, 4-09 and No.7+10.5 do and map annotations such as M, 池 and φ600 do not. */
const POINT_NAME = /^[^\n=＝:：/φΦø×]{0,15}[\d０-９][A-Z']?(?:\n|$)/i;

/** True for a circled number, such as that of a lot. */
function isLabelEnclosed(label: TextEntity, symbol: PointSymbol): boolean {
  return symbol.radius > label.height / 2 && measureTextDistances(label, symbol).toCenter < symbol.radius / 2;
}

function getSymbolKind({ layer, radius, blockName }: PointSymbol): string {
  return `${layer}\n${blockName ?? radius.toPrecision(3)}`;
}

/** Of concentric symbols the first remains, and none at the position of a point. */
function* listDistinctSymbols(symbols: PointSymbol[], points: PointEntity[]): Task<PointSymbol[]> {
  const positions = new PositionIndex();
  yield* scaleProgress(
    visitInBatches(points, (point) => positions.add(point)),
    0,
    0.5,
  );
  const distinctSymbols: PointSymbol[] = [];
  function addSymbol(symbol: PointSymbol): void {
    if (positions.find({ x: symbol.x, y: symbol.y })) return;
    positions.add(symbol);
    distinctSymbols.push(symbol);
  }
  yield* scaleProgress(visitInBatches(symbols, addSymbol), 0.5, 1);
  return distinctSymbols;
}

function* matchSymbols(symbols: PointSymbol[], labels: TextEntity[]): Task<LabelMatch<PointSymbol>[]> {
  return (yield* matchLabels(symbols, labels)).filter(
    ({ point, label }) =>
      point.radius <= label.height * MAX_RADIUS_IN_TEXT_HEIGHTS && !isLabelEnclosed(label, point),
  );
}

/** The kinds of which at least half the instances have a name of their own, unlike trees, poles and bolts. */
function findPointKinds(symbols: PointSymbol[], matches: LabelMatch<PointSymbol>[]): Set<string> {
  const kinds = new Map<string, { instanceCount: number; names: Set<string> }>();
  for (const kind of symbols.map(getSymbolKind)) {
    if (!kinds.has(kind)) kinds.set(kind, { instanceCount: 0, names: new Set() });
    kinds.get(kind)!.instanceCount += 1;
  }
  for (const { point, label } of matches) kinds.get(getSymbolKind(point))!.names.add(label.text);
  const pointKinds = [...kinds].filter(
    ([, { instanceCount, names }]) =>
      names.size * 2 >= instanceCount &&
      (names.size >= MIN_NUMERIC_NAME_COUNT || [...names].some((name) => /\D/.test(name))),
  );
  return new Set(pointKinds.map(([kind]) => kind));
}

function* addSymbolPoints(context: NamingContext, allSymbols: PointSymbol[]): Task<void> {
  const { builder, points, consumedLabels } = context;
  if (allSymbols.length === 0) return;
  const labels = context.labels.filter((label) => !consumedLabels.has(label) && POINT_NAME.test(label.text));
  const maxHeight = labels.reduce((maximum, { height }) => Math.max(maximum, height), 0);
  const smallSymbols = allSymbols.filter(({ radius }) => radius <= maxHeight * MAX_RADIUS_IN_TEXT_HEIGHTS);
  if (labels.length === 0 || smallSymbols.length === 0) return;
  const symbols = yield* scaleProgress(listDistinctSymbols(smallSymbols, points), 0, 0.2);
  const pointKinds = findPointKinds(symbols, yield* scaleProgress(matchSymbols(symbols, labels), 0.2, 0.6));

  // Matching again recovers the labels that were nearer to a symbol of another kind.
  const pointSymbols = symbols.filter((symbol) => pointKinds.has(getSymbolKind(symbol)));
  for (const match of yield* scaleProgress(matchSymbols(pointSymbols, labels), 0.6, 1)) {
    const { type, layer, color, x, y, h } = match.point;
    const point = { type, layer, color, x, y, h };
    namePoint(point, match.label, consumedLabels);
    builder.addEntity(point);
    points.push(point);
    builder.diagnostics.add('formats:symbolsReadAsPoints');
  }
}

/**
 * For formats whose points have no names: names the builder's points by their labels, then adds a point for each
 * labelled block instance and circle. The symbols' own geometry stays.
 */
export function* identifySurveyPoints(builder: DrawingBuilder, blockSymbols: PointSymbol[] = []): Task<void> {
  const context: NamingContext = { builder, points: [], labels: [], consumedLabels: new Set() };
  const { points, labels, consumedLabels } = context;
  const circleSymbols: PointSymbol[] = [];
  function collectEntity(entity: DrawingEntity): void {
    if (entity.type === 'point') points.push(entity);
    else if (entity.type === 'text' && isNameLabel(entity)) labels.push(entity);
    else if (entity.type === 'arc' && entity.sweepAngle >= 360) {
      const { layer, color, x, y, h, radius } = entity;
      circleSymbols.push({ type: 'point', layer, color, x, y, h, radius, blockName: undefined });
    }
  }
  yield* scaleProgress(visitInBatches(builder.entities, collectEntity), 0, 0.2);
  const matches = yield* scaleProgress(matchLabels(points.filter(isUnnamedPoint), labels), 0.2, 0.6);
  matches.forEach(({ point, label }) => namePoint(point, label, consumedLabels));
  yield* scaleProgress(addSymbolPoints(context, blockSymbols), 0.6, 0.8);
  yield* scaleProgress(addSymbolPoints(context, circleSymbols), 0.8, 1);
  if (consumedLabels.size > 0)
    builder.entities = builder.entities.filter(
      (entity) => entity.type !== 'text' || !consumedLabels.has(entity),
    );
}
