import { normalizeDegrees } from '../../geometry/plane';
import { clampValue } from '../../math';
import { scaleProgress, type Task } from '../../task';
import {
  type AffineTransform,
  composeTransforms,
  createTransform,
  transformEntity,
} from '../affineTransform';
import { BATCH_SIZE } from '../batches';
import type { DrawingEntity, ReadResult } from '../drawing';
import { DrawingBuilder } from '../drawingBuilder';
import { parseFrameLabel } from '../frameLabel';
import { checkNesting } from '../limits';
import { addEntityOrName } from '../pointLabels';
import { identifySurveyPoints } from '../pointSymbols';
import { type SxfPath, tessellateBezierSpline, tessellateClothoid, tessellateEllipse } from './curves';
import {
  BLACK,
  type ParsedSxfDocument,
  type SxfFeature,
  type SxfFigure,
  type SxfPlacement,
  type SxfPosition,
  type SxfShape,
  WHITE,
} from './sxfModel';

/** The layer of a feature with code 0, until a placement gives it one. */
const INHERITED_LAYER = '';
const DEFAULT_LAYER = '0';
/** This group's 20 mm square only carries the background colour. */
const BACKGROUND_GROUP = /^\$\$ATRU\$\$\d+\$\$背景色/;

interface Reference {
  name: string;
  layer: string;
  transform: AffineTransform;
}

interface Definition {
  entities: DrawingEntity[];
  references: Reference[];
}

type Style = Pick<DrawingEntity, 'layer' | 'color'>;

/** Rounding to 10 nm gives the decimal that the writer meant, which a plain division can miss by one bit. */
function toMeters(millimeters: number): number {
  return Math.round(millimeters * 1e5) / 1e8;
}

function toPlanePosition({ x, y }: SxfPosition): SxfPosition {
  return { x: toMeters(y), y: toMeters(x) };
}

function convertPath({ xs, ys }: SxfPath, style: Style): DrawingEntity | undefined {
  const vertices: number[] = [];
  xs.forEach((x, index) => vertices.push(toMeters(ys[index]), toMeters(x), NaN));
  const lastOffset = vertices.length - 3;
  const isClosed =
    xs.length > 3 && vertices[0] === vertices[lastOffset] && vertices[1] === vertices[lastOffset + 1];
  if (isClosed) vertices.length = lastOffset;
  return xs.length < 2 ? undefined : { type: 'polyline', ...style, vertices, isClosed };
}

/** Returns undefined for a shape without extent. */
function convertShape(shape: Exclude<SxfShape, SxfPlacement>, style: Style): DrawingEntity | undefined {
  switch (shape.type) {
    case 'marker':
      return { type: 'point', ...style, ...toPlanePosition(shape) };
    case 'polyline':
      return convertPath(shape, style);
    case 'spline':
      return convertPath(tessellateBezierSpline(shape), style);
    case 'ellipse':
      return convertPath(tessellateEllipse(shape), style);
    case 'clothoid':
      return convertPath(tessellateClothoid(shape), style);
    case 'arc': {
      const { radius, startAngle, sweepAngle } = shape;
      if (radius <= 0) return undefined;
      return {
        type: 'arc',
        ...style,
        ...toPlanePosition(shape),
        radius: toMeters(radius),
        startAngle,
        sweepAngle,
      };
    }
    case 'text':
      if (shape.text.trim() === '') return undefined;
      return {
        type: 'text',
        ...style,
        ...toPlanePosition(shape),
        text: shape.isVertical ? [...shape.text].join('\n') : shape.text,
        height: toMeters(Math.abs(shape.isVertical ? shape.width : shape.height)),
        angle: normalizeDegrees(shape.angle),
        anchor: clampValue(Math.round(shape.anchor), 1, 9),
      };
  }
}

function addFeature(
  definition: Definition,
  { shape, layerCode, color }: SxfFeature,
  document: ParsedSxfDocument,
): void {
  const layer = document.layerNames[layerCode - 1] ?? INHERITED_LAYER;
  if (shape.type !== 'placement') {
    // CAD programs draw black and white in whichever contrasts with the background.
    const entity = convertShape(shape, {
      layer,
      color: color === BLACK || color === WHITE ? undefined : color,
    });
    if (entity) definition.entities.push(entity);
    else document.skippedTypes.push(shape.type);
  } else if (!BACKGROUND_GROUP.test(shape.name)) {
    const { name, angle, scaleX, scaleY } = shape;
    const transform = createTransform({
      ...toPlanePosition(shape),
      angle,
      eastScale: scaleX,
      northScale: scaleY,
    });
    definition.references.push({ name, layer, transform });
  }
}

function* defineFigures(figures: SxfFigure[], document: ParsedSxfDocument): Task<Definition[]> {
  const totalCount = figures.reduce((sum, { features }) => sum + features.length, 0);
  const definitions: Definition[] = [];
  let featureCount = 0;
  for (const { features } of figures) {
    const definition: Definition = { entities: [], references: [] };
    for (const feature of features) {
      addFeature(definition, feature, document);
      featureCount += 1;
      if (featureCount % BATCH_SIZE === 0) yield featureCount / totalCount;
    }
    definitions.push(definition);
  }
  return definitions;
}

function* expandDefinition(
  root: Definition,
  parts: Map<string, Definition>,
  builder: DrawingBuilder,
): Task<void> {
  const instances: { definition: Definition; layer: string; transform?: AffineTransform }[] = [
    { definition: root, layer: DEFAULT_LAYER },
  ];
  for (const [index, { definition, layer, transform }] of instances.entries()) {
    for (const source of definition.entities) {
      const entity = transform ? transformEntity(source, transform) : source;
      addEntityOrName(builder, entity.layer === INHERITED_LAYER ? { ...entity, layer } : entity);
      if (builder.entities.length % BATCH_SIZE === 0) yield 0;
    }
    for (const reference of definition.references) {
      const part = parts.get(reference.name);
      if (part) {
        const placement = transform ? composeTransforms(transform, reference.transform) : reference.transform;
        instances.push({ definition: part, layer: reference.layer || layer, transform: placement });
      } else {
        builder.diagnostics.add('sxf:missingFigures', { name: reference.name });
      }
    }
    if (index % BATCH_SIZE === 0) yield 0;
  }
}

/**
 * One drawing per partial drawing, in its own full-size coordinates, and an unnamed one for the sheet. The likeliest
 * survey plan comes first: the largest partial drawing that the sheet shows at a reduced scale.
 */
export function* convertSxfToDrawings(document: ParsedSxfDocument): Task<ReadResult> {
  const partialNames = new Set(
    document.figures.filter((figure) => figure.isPartialDrawing).map(({ name }) => name),
  );
  const reducedNames = new Set<string | undefined>();
  const sheetFeatures = document.sheetFeatures.filter(({ shape }) => {
    if (shape.type !== 'placement' || !partialNames.has(shape.name)) return true;
    if (Math.abs(shape.scaleX) < 1) reducedNames.add(shape.name);
    return false;
  });
  const figures = [{ name: '', isPartialDrawing: false, features: sheetFeatures }].concat(document.figures);
  const [sheet, ...definitions] = yield* scaleProgress(defineFigures(figures, document), 0, 0.6);
  const parts = new Map(document.figures.map(({ name }, index) => [name, definitions[index]]));
  const references = [...sheet.references, ...Array.from(partialNames, (name) => ({ name }))];
  checkNesting({ entities: sheet.entities, references }, (name) => parts.get(name));

  const builder = new DrawingBuilder();
  const drawings: ReadResult['drawings'] = [];
  for (const name of [...partialNames, undefined]) {
    yield* scaleProgress(
      expandDefinition(name === undefined ? sheet : parts.get(name)!, parts, builder),
      0.8,
      0.8,
    );
    yield* scaleProgress(identifySurveyPoints(builder), 0.8, 0.8);
    if (builder.entities.length > 0)
      drawings.push(...builder.buildResult({ name, isUnitDeclared: true }).drawings);
    builder.entities = [];
  }
  const getRank = (name: string | undefined): number => Number(reducedNames.has(name));
  drawings.sort(
    (left, right) => getRank(right.name) - getRank(left.name) || right.entities.length - left.entities.length,
  );

  for (const typeName of document.skippedTypes) builder.countSkipped(typeName);
  const sheetText = sheet.entities.flatMap((entity) => (entity.type === 'text' ? entity.text : [])).join(' ');
  return { ...builder.buildResult({ isUnitDeclared: true, ...parseFrameLabel(sheetText) }), drawings };
}
