import { AppError } from '../../AppError';
import { scaleProgress, type Task } from '../../task';
import type { ReadResult } from '../drawing';
import { computeSweep, type SxfPath } from '../sxf/curves';
import { checkStepFileEnd } from '../sxf/stepText';
import {
  FULL_SWEEP,
  packColor,
  type ParsedSxfDocument,
  placeBoundaryCurve,
  PREDEFINED_COLORS,
  type SxfFeature,
  type SxfPosition,
  type SxfShape,
  type SxfSweep,
} from '../sxf/sxfModel';
import { convertSxfToDrawings } from '../sxf/sxfToDrawings';
import { scanSfcRecords, type SfcRecord } from './sfcRecords';

const RECORDS_PER_STEP = 200;
const FILL_FEATURE = /^(fill_area_style_|externally_defined_hatch)/;
const IGNORED_FEATURES = new Set([
  'pre_defined_colour',
  'pre_defined_font',
  'user_defined_font',
  'width',
  'text_font',
  'drawing_attribute',
]);

function readPosition(record: SfcRecord, index: number): SxfPosition {
  return { x: record.getNumber(index), y: record.getNumber(index + 1) };
}

function readPath(record: SfcRecord, countIndex: number): SxfPath {
  const xs = record.getNumberList(countIndex + 1);
  const ys = record.getNumberList(countIndex + 2);
  if (xs.length !== record.getNumber(countIndex) || ys.length !== xs.length) throw record.createError();
  return { xs, ys };
}

function readSweep(record: SfcRecord, directionIndex: number, angleIndex: number): SxfSweep {
  const isClockwise = record.getNumber(directionIndex) === 1;
  return computeSweep(record.getNumber(angleIndex), record.getNumber(angleIndex + 1), isClockwise);
}

/** The geometry of a curve starts at argument 4, after its layer, colour, line type and width. */
function readShape(record: SfcRecord): SxfShape | undefined {
  switch (record.name) {
    case 'point_marker':
      return { type: 'marker', ...readPosition(record, 2) };
    case 'line':
      return {
        type: 'polyline',
        xs: [record.getNumber(4), record.getNumber(6)],
        ys: [record.getNumber(5), record.getNumber(7)],
      };
    case 'polyline':
      return { type: 'polyline', ...readPath(record, 4) };
    case 'spline':
      return { type: 'spline', ...readPath(record, 5) };
    case 'circle':
    case 'arc': {
      const sweep = record.name === 'arc' ? readSweep(record, 7, 8) : FULL_SWEEP;
      return { type: 'arc', ...readPosition(record, 4), radius: record.getNumber(6), ...sweep };
    }
    case 'ellipse':
    case 'ellipse_arc':
      return {
        type: 'ellipse',
        ...readPosition(record, 4),
        radiusX: record.getNumber(6),
        radiusY: record.getNumber(7),
        angle: record.getNumber(record.name === 'ellipse' ? 8 : 9),
        ...(record.name === 'ellipse' ? FULL_SWEEP : readSweep(record, 8, 10)),
      };
    case 'clothoid':
      return {
        type: 'clothoid',
        ...readPosition(record, 4),
        parameter: record.getNumber(6),
        isClockwise: record.getNumber(7) === 1,
        angle: record.getNumber(8),
        startLength: record.getNumber(9),
        endLength: record.getNumber(10),
      };
    case 'text_string':
      return {
        type: 'text',
        text: record.getString(3),
        ...readPosition(record, 4),
        height: record.getNumber(6),
        width: record.getNumber(7),
        angle: record.getNumber(9),
        anchor: record.getNumber(11),
        isVertical: record.getNumber(12) === 2,
      };
    case 'sfig_locate':
      return {
        type: 'placement',
        name: record.getString(1),
        ...readPosition(record, 2),
        angle: record.getNumber(4),
        scaleX: record.getNumber(5),
        scaleY: record.getNumber(6),
      };
    default:
      return undefined;
  }
}

/** A definition follows its members, so features wait in a list until a record claims them. */
function* parseSfc(text: string): Task<ParsedSxfDocument> {
  checkStepFileEnd(text);
  const document: ParsedSxfDocument = { layerNames: [], figures: [], sheetFeatures: [], skippedTypes: [] };
  const colors: number[] = PREDEFINED_COLORS.map(({ color }) => color);
  let pendingFeatures: SxfFeature[] = [];
  let boundaryCurveCount = 0;
  let recordCount = 0;
  let hasSheet = false;

  function defineFigure(name: string, isPartialDrawing: boolean): void {
    document.figures.push({ name, isPartialDrawing, features: pendingFeatures });
    pendingFeatures = [];
  }

  for (const record of scanSfcRecords(text)) {
    recordCount += 1;
    if (recordCount % RECORDS_PER_STEP === 0) yield record.offset / text.length;
    const shape = readShape(record);
    if (shape) {
      const color = shape.type === 'placement' ? undefined : colors[record.getNumber(1) - 1];
      pendingFeatures.push({ shape, layerCode: record.getNumber(0), color });
    } else if (record.name === 'sfig_org') {
      // Kind 2 (geodetic axes) is a display convention: vendors store easting first in it, as in kind 1.
      defineFigure(record.getString(0), record.getNumber(1) <= 2);
    } else if (record.name === 'composite_curve_org') {
      boundaryCurveCount += 1;
      // The outline takes the layer of its area.
      pendingFeatures = pendingFeatures.map((feature) => ({ shape: feature.shape, layerCode: 0 }));
      defineFigure(placeBoundaryCurve(boundaryCurveCount).name, false);
    } else if (FILL_FEATURE.test(record.name)) {
      const lastIndex = record.values.length - 1;
      for (const curveNumber of [record.getNumber(lastIndex - 2)].concat(record.getNumberList(lastIndex))) {
        pendingFeatures.push({ shape: placeBoundaryCurve(curveNumber), layerCode: record.getNumber(0) });
      }
    } else if (record.name === 'layer') {
      document.layerNames.push(record.getString(0));
    } else if (record.name === 'user_defined_colour') {
      colors.push(packColor([0, 1, 2].map((index) => record.getNumber(index))));
    } else if (record.name === 'drawing_sheet') {
      hasSheet = true;
    } else if (!IGNORED_FEATURES.has(record.name)) {
      document.skippedTypes.push(record.name);
    }
  }
  if (!hasSheet && pendingFeatures.length === 0) throw new AppError('sxf:noSheet');
  return { ...document, sheetFeatures: pendingFeatures };
}

export function* readSfc(text: string): Task<ReadResult> {
  const document = yield* scaleProgress(parseSfc(text), 0, 0.7);
  return yield* scaleProgress(convertSxfToDrawings(document), 0.7, 1);
}
