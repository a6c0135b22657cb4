import type { PlaneBounds } from '@/types/primitives';
import { computeBoundsCenter } from '../../geometry/plane';
import { scaleProgress, type Task } from '../../task';
import { BATCH_SIZE } from '../batches';
import { DiagnosticCounter } from '../diagnosticCounter';
import type { Diagnostic, Drawing, WriteOptions } from '../drawing';
import { computeDrawingBounds } from '../drawingBounds';
import { formatFrameLabel } from '../frameLabel';
import { createNameAllocator } from '../uniqueNames';
import { convertEntity, convertText, fitSxfString, toSxfPosition } from './entityShapes';
import {
  A3_SHEET,
  type SxfPlacement,
  WHITE,
  type WritableSxfDocument,
  type WritableSxfFeature,
  type WritableSxfShape,
} from './sxfModel';

const MAX_LAYER_COUNT = 256;
/** Codes 17 to 256 are user-defined. */
const MAX_COLOR_COUNT = 240;
const MAX_LAYER_NAME_BYTE_COUNT = 240;
const PARTIAL_DRAWING_NAME = '平面図';
const FRAME_LABEL_LAYER = '座標系';
const SHEET_MARGIN_MM = 20;
const LABEL_HEIGHT_MM = 2.5;
const SCALE_STEPS = [1, 2, 2.5, 5];

/** The denominator of the largest usual scale, from 1:100 down, at which `bounds` fits the sheet. */
function chooseScaleDenominator({ min_x, min_y, max_x, max_y }: PlaneBounds): number {
  const minimum = Math.max(
    ((max_y - min_y) * 1000) / (A3_SHEET.width - 2 * SHEET_MARGIN_MM),
    ((max_x - min_x) * 1000) / (A3_SHEET.height - 2 * SHEET_MARGIN_MM),
    100,
  );
  const decade = 10 ** Math.floor(Math.log10(minimum));
  return decade * (SCALE_STEPS.find((step) => decade * step >= minimum) ?? 10);
}

function centerOnSheet(bounds: PlaneBounds, scale: number): SxfPlacement {
  const center = toSxfPosition(computeBoundsCenter(bounds));
  const x = A3_SHEET.width / 2 - scale * center.x;
  const y = A3_SHEET.height / 2 - scale * center.y;
  return { type: 'placement', name: PARTIAL_DRAWING_NAME, x, y, angle: 0, scaleX: scale, scaleY: scale };
}

/** Declares each layer and colour at its first use, within the limits of SXF. */
class StyleTables {
  readonly layerNames: string[] = [];
  readonly colors = new Set([WHITE]);
  private readonly layerCodes = new Map<string, number>();
  private readonly allocateName = createNameAllocator();

  constructor(private readonly losses: DiagnosticCounter) {}

  createFeature(shape: WritableSxfShape, layer: string, color: number = WHITE): WritableSxfFeature {
    if (!this.layerCodes.has(layer)) {
      if (this.layerNames.length === MAX_LAYER_COUNT)
        this.losses.add('sxf:mergedLayers', { limit: MAX_LAYER_COUNT });
      else
        this.layerNames.push(this.allocateName(fitSxfString(layer, MAX_LAYER_NAME_BYTE_COUNT).trim() || '0'));
      this.layerCodes.set(layer, this.layerNames.length);
    }
    if (this.colors.size < MAX_COLOR_COUNT) this.colors.add(color);
    if (!this.colors.has(color)) this.losses.add('sxf:lostColors', { limit: MAX_COLOR_COUNT });
    return { shape, layerCode: this.layerCodes.get(layer)!, color: this.colors.has(color) ? color : WHITE };
  }
}

/** One partial drawing in plane coordinates, centred on an A3 sheet that names the coordinate system. */
export function* convertDrawingToSxf(
  drawing: Drawing,
  options: WriteOptions,
): Task<{ document: WritableSxfDocument; diagnostics: Diagnostic[] }> {
  const bounds = yield* scaleProgress(computeDrawingBounds(drawing.entities), 0, 0.1);
  const scaleDenominator = bounds ? chooseScaleDenominator(bounds) : 1;
  const losses = new DiagnosticCounter();
  const tables = new StyleTables(losses);
  const context = { losses, labelHeight: (LABEL_HEIGHT_MM * scaleDenominator) / 1000 };
  const layerColors = new Map(drawing.layers.map(({ name, color }) => [name, color]));

  const features: WritableSxfFeature[] = [];
  for (const [index, entity] of drawing.entities.entries()) {
    for (const shape of convertEntity(entity, context)) {
      features.push(tables.createFeature(shape, entity.layer, entity.color ?? layerColors.get(entity.layer)));
      if (features.length % BATCH_SIZE === 0) yield 0.1 + (0.9 * index) / drawing.entities.length;
    }
  }

  const offset = SHEET_MARGIN_MM / 2 / 1000;
  const label = {
    x: offset,
    y: offset,
    text: formatFrameLabel(options),
    height: LABEL_HEIGHT_MM / 1000,
    angle: 0,
  };
  const sheetFeatures = convertText(label, context).map((shape) =>
    tables.createFeature(shape, FRAME_LABEL_LAYER),
  );
  // The SXF library rejects an empty definition.
  const figures =
    features.length > 0 ? [{ name: PARTIAL_DRAWING_NAME, isPartialDrawing: true, features }] : [];
  if (bounds && figures.length > 0) {
    sheetFeatures.push({ shape: centerOnSheet(bounds, 1 / scaleDenominator), layerCode: 0, color: WHITE });
  }
  const document = { layerNames: tables.layerNames, colors: [...tables.colors], figures, sheetFeatures };
  return { document, diagnostics: losses.toDiagnostics() };
}
