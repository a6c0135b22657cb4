import { scaleProgress, type Task } from '../task';
import { filterInBatches, visitInBatches } from './batches';
import type { ArcEntity, DrawingEntity, PointEntity, TextEntity } from './drawing';
import type { DrawingBuilder } from './drawingBuilder';
import { isNameLabel, type LabelMatch, matchLabels, namePoint, namePointsByLabels } from './pointLabels';
import { PositionIndex } from './PositionIndex';
import { measureTextDistances } from './textBox';

/** A circle or a block instance, which is a survey point if a point name stands beside it. */
export interface PointSymbol extends PointEntity {
  radius: number;
  blockName?: string;
}

const MAX_RADIUS_IN_TEXT_HEIGHTS = 2;
/** Fewer plain numbers beside circles are more likely dimensions. */
const MIN_NUMERIC_NAME_COUNT = 3;
/** Ends in a number, as K1, 4-09 and No.7+10.5 do and map annotations such as M, 池 and φ600 do not. */
const POINT_NAME = /^[^\n=＝:：/φΦø×]{0,15}[\d０-９][A-Z']?(?:\n|$)/i;

function isPointName(entity: DrawingEntity): entity is TextEntity {
  return entity.type === 'text' && POINT_NAME.test(entity.text) && isNameLabel(entity);
}

function isCircle(entity: DrawingEntity): entity is ArcEntity {
  return entity.type === 'arc' && entity.sweepAngle >= 360;
}

/** True for a circled number, such as that of a lot. */
function isLabelEnclosed(label: TextEntity, symbol: PointSymbol): boolean {
  return symbol.radius > label.height / 2 && measureTextDistances(label, symbol).toCenter < symbol.radius / 2;
}

function getSymbolKind({ layer, radius, blockName }: PointSymbol): string {
  return `${layer}\n${blockName ?? radius.toPrecision(3)}`;
}

/** Of concentric symbols the first remains, and none at the position of a point. */
function* listDistinctSymbols(symbols: PointSymbol[], entities: DrawingEntity[]): Task<PointSymbol[]> {
  const positions = new PositionIndex();
  yield* scaleProgress(
    visitInBatches(entities, (entity) => entity.type === 'point' && positions.add(entity)),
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

function* addSymbolPoints(builder: DrawingBuilder, allSymbols: PointSymbol[]): Task<void> {
  if (allSymbols.length === 0) return;
  const labels = yield* scaleProgress(filterInBatches(builder.entities, isPointName), 0, 0.1);
  const maxHeight = labels.reduce((maximum, { height }) => Math.max(maximum, height), 0);
  const smallSymbols = allSymbols.filter(({ radius }) => radius <= maxHeight * MAX_RADIUS_IN_TEXT_HEIGHTS);
  if (labels.length === 0 || smallSymbols.length === 0) return;
  const symbols = yield* scaleProgress(listDistinctSymbols(smallSymbols, builder.entities), 0.1, 0.2);
  const pointKinds = findPointKinds(symbols, yield* scaleProgress(matchSymbols(symbols, labels), 0.2, 0.6));

  // Matching again recovers the labels that were nearer to a symbol of another kind.
  const pointSymbols = symbols.filter((symbol) => pointKinds.has(getSymbolKind(symbol)));
  const consumedLabels = new Set<DrawingEntity>();
  for (const match of yield* scaleProgress(matchSymbols(pointSymbols, labels), 0.6, 1)) {
    const { type, layer, color, x, y, h } = match.point;
    const point = { type, layer, color, x, y, h };
    namePoint(point, match.label, consumedLabels);
    builder.addEntity(point);
    builder.diagnostics.add('formats:symbolsReadAsPoints');
  }
  builder.entities = builder.entities.filter((entity) => !consumedLabels.has(entity));
}

/**
 * For formats whose points have no names: names the builder's points by their labels, then adds a point for each
 * labelled block instance and circle. The symbols' own geometry stays.
 */
export function* identifySurveyPoints(builder: DrawingBuilder, blockSymbols: PointSymbol[] = []): Task<void> {
  builder.entities = yield* scaleProgress(namePointsByLabels(builder.entities), 0, 0.6);
  yield* scaleProgress(addSymbolPoints(builder, blockSymbols), 0.6, 0.8);
  const circleSymbols = builder.entities
    .filter(isCircle)
    .map<PointSymbol>((circle) => ({ ...circle, type: 'point' }));
  yield* scaleProgress(addSymbolPoints(builder, circleSymbols), 0.8, 1);
}
