import { normalizeDegrees } from '../../geometry/plane';
import { scaleProgress, type Task } from '../../task';
import { visitInBatches } from '../batches';
import type { Drawing, WriteOptions, WriteResult } from '../drawing';
import { convertDrawingToSxf } from '../sxf/drawingToSxf';
import { fitSxfString } from '../sxf/entityShapes';
import { formatLength, formatRatio, formatStepFile } from '../sxf/stepText';
import {
  A3_SHEET,
  LINE_WIDTH_MM,
  PREDEFINED_COLORS,
  TEXT_FONT_NAME,
  unpackColor,
  type WritableSxfFeature,
} from '../sxf/sxfModel';

/** The codes of the continuous line type and the 0.25 mm width. */
const LINE_STYLE = "'1','3'";
const STRING_DELIMITER = "\\'";
const DOT_MARKER_CODE = 3;
const TEXT_FONT_CODE = 1;
const HORIZONTAL_TEXT_CODE = 1;
const COUNTERCLOCKWISE_CODE = 0;
const GEODETIC_PARTIAL_DRAWING_KIND = 2;
const A3_LANDSCAPE_CODES = [3, 1];

function formatValues(...values: (string | number)[]): string {
  return `'${values.join("','")}'`;
}

function formatLengths(...lengths: number[]): string {
  return formatValues(...lengths.map(formatLength));
}

/** TREND-ONE stops loading at an angle outside [0, 360). */
function formatAngle(degrees: number): string {
  const text = formatRatio(normalizeDegrees(degrees));
  return formatValues(Number(text) < 360 ? text : formatRatio(0));
}

/** A backslash before an apostrophe would end the string, so that apostrophe becomes a typographic one. */
function formatString(text: string): string {
  return `\\'${text.replaceAll(STRING_DELIMITER, '\\’').replaceAll('\\', '\\\\')}\\'`;
}

/** Returns the feature's name followed by its arguments. */
function formatFeature({ shape, layerCode }: WritableSxfFeature, colorCode: number): string[] {
  const style = formatValues(layerCode, colorCode);
  if (shape.type === 'polyline') {
    const { xs, ys } = shape;
    if (xs.length === 2) return ['line', style, LINE_STYLE, formatLengths(xs[0], ys[0], xs[1], ys[1])];
    const lists = [xs, ys].map((values) => `(${values.map(formatLength).join(',')})`);
    return ['polyline', style, LINE_STYLE, formatValues(xs.length, ...lists)];
  }
  const position = formatLengths(shape.x, shape.y);
  switch (shape.type) {
    case 'marker':
      return ['point_marker', style, position, formatValues(DOT_MARKER_CODE, formatRatio(0), formatRatio(1))];
    case 'arc': {
      const circle = [style, LINE_STYLE, position, formatLengths(shape.radius)];
      if (shape.sweepAngle >= 360) return ['circle', ...circle];
      const angles = [shape.startAngle, shape.startAngle + shape.sweepAngle].map(formatAngle);
      return ['arc', ...circle, formatValues(COUNTERCLOCKWISE_CODE), ...angles];
    }
    case 'text':
      return [
        'text_string',
        style,
        formatValues(TEXT_FONT_CODE),
        formatString(shape.text),
        position,
        formatLengths(shape.height, shape.width, 0),
        formatAngle(shape.angle),
        formatValues(formatRatio(0), shape.anchor, HORIZONTAL_TEXT_CODE),
      ];
    case 'placement':
      return [
        'sfig_locate',
        formatValues(layerCode),
        formatString(shape.name),
        position,
        formatAngle(shape.angle),
        formatValues(formatRatio(shape.scaleX), formatRatio(shape.scaleY)),
      ];
  }
}

export function* writeSfc(drawing: Drawing, options: WriteOptions): Task<WriteResult> {
  const { document, diagnostics } = yield* scaleProgress(convertDrawingToSxf(drawing, options), 0, 0.4);
  const blocks: string[] = [];
  function addRecord(name: string, ...values: string[]): void {
    blocks.push(`\r\n/*SXF\r\n#${(blocks.length + 1) * 10} = ${name}_feature(${values.join(',')})\r\nSXF*/`);
  }

  // TREND-ONE rejects a file that uses a colour without declaring it, even a predefined one.
  const predefinedColors = PREDEFINED_COLORS.map<number>(({ color }) => color);
  const userColors = document.colors.filter((color) => !predefinedColors.includes(color));
  const colorsByCode = [...predefinedColors, ...userColors];
  for (const { name, color } of PREDEFINED_COLORS) {
    if (document.colors.includes(color)) addRecord('pre_defined_colour', formatString(name));
  }
  for (const color of userColors) addRecord('user_defined_colour', formatValues(...unpackColor(color)));
  addRecord('pre_defined_font', formatString('continuous'));
  addRecord('width', formatLengths(LINE_WIDTH_MM));
  addRecord('text_font', formatString(TEXT_FONT_NAME));

  function addFeature(feature: WritableSxfFeature): void {
    const [name, ...values] = formatFeature(feature, colorsByCode.indexOf(feature.color) + 1);
    addRecord(name, ...values);
  }
  for (const { name, features } of document.figures) {
    yield* scaleProgress(visitInBatches(features, addFeature), 0.4, 1);
    addRecord('sfig_org', formatString(name), formatValues(GEODETIC_PARTIAL_DRAWING_KIND));
  }
  document.sheetFeatures.forEach(addFeature);
  const sheetSize = formatValues(...A3_LANDSCAPE_CODES, A3_SHEET.width, A3_SHEET.height);
  addRecord('drawing_sheet', formatString(fitSxfString(options.title)), sheetSize);
  for (const name of document.layerNames) addRecord('layer', formatString(name), formatValues(1));
  const texts = document.figures.flatMap(({ features }) =>
    features.flatMap(({ shape }) => (shape.type === 'text' ? shape.text : [])),
  );
  const count = texts.concat(document.layerNames).filter((text) => text.includes(STRING_DELIMITER)).length;
  if (count > 0) diagnostics.push({ code: 'sxf:apostrophesChanged', parameters: { count } });
  return { text: formatStepFile('sfc', options, blocks), encoding: 'cp932', diagnostics };
}
