import { normalizeDegrees, RADIANS_PER_DEGREE } from '../../geometry/plane';
import { scaleProgress, type Task } from '../../task';
import { visitInBatches } from '../batches';
import type { Drawing, WriteOptions, WriteResult } from '../drawing';
import { convertDrawingToSxf } from '../sxf/drawingToSxf';
import { fitSxfString } from '../sxf/entityShapes';
import { formatLength, formatRatio, formatStepFile, formatStepString } from '../sxf/stepText';
import {
  A3_SHEET,
  LINE_WIDTH_MM,
  PLACEMENT_LAYER_NAME,
  PREDEFINED_COLORS,
  type SxfPlacement,
  type SxfPosition,
  type SxfText,
  TEXT_FONT_NAME,
  unpackColor,
  type WritableSxfFeature,
  type WritableSxfShape,
} from '../sxf/sxfModel';
import { formatAlignment, formatAnchorName, shiftTextPosition } from './textAnchors';

const GEODETIC_FIGURE_PREFIX = '$$SXF_FG_';
/** AP202 names the first eight SXF colours; the rest are RGB values with a reserved name. */
const AP202_COLOR_COUNT = 8;
const CHARACTER_WIDTH_RATIO = 0.8;
const ORIGIN = { x: 0, y: 0 };
const OCCURRENCE_PARTS = [
  'ANNOTATION_OCCURRENCE()',
  'DRAUGHTING_ANNOTATION_OCCURRENCE()',
  'GEOMETRIC_REPRESENTATION_ITEM()',
];

/** The parts of a complex instance are in alphabetical order, one to a line. */
function formatComplex(parts: string[]): string {
  return `(\r\n${parts.sort().join('\r\n')}\r\n)`;
}

/** Writes each instance before its first use and numbers them in steps of 10, as vendors do. Methods return `#id`. */
class P21Builder {
  readonly lines: string[] = [];
  private readonly colorReferences = new Map<number, string>();
  private readonly figureMapsByName = new Map<string, string>();
  private readonly membersByLayerCode: string[][];
  private readonly lengthUnit = this.add(
    formatComplex(['LENGTH_UNIT()', 'NAMED_UNIT(*)', 'SI_UNIT(.MILLI.,.METRE.)']),
  );
  private readonly angleUnit = this.add(
    formatComplex(['NAMED_UNIT(*)', 'PLANE_ANGLE_UNIT()', 'SI_UNIT($,.RADIAN.)']),
  );
  private readonly lineType = this.add("DRAUGHTING_PRE_DEFINED_CURVE_FONT('continuous')");
  private readonly lineWidth = this.add(
    `LENGTH_MEASURE_WITH_UNIT(POSITIVE_LENGTH_MEASURE(${formatLength(LINE_WIDTH_MM)}),${this.lengthUnit})`,
  );
  private readonly fontSource = this.add("EXTERNAL_SOURCE(IDENTIFIER('scadec'))");
  private readonly font = this.add(
    `EXTERNALLY_DEFINED_TEXT_FONT(IDENTIFIER(${formatStepString(TEXT_FONT_NAME)}),${this.fontSource})`,
  );

  constructor(
    private readonly layerNames: string[],
    colors: number[],
  ) {
    this.membersByLayerCode = layerNames.map(() => []);
    for (const color of colors) this.colorReferences.set(color, this.addColor(color));
  }

  addFeature({ shape, layerCode, color }: WritableSxfFeature): string {
    const member = this.addShape(shape, this.colorReferences.get(color) ?? '$');
    this.membersByLayerCode[layerCode].push(member);
    return member;
  }

  addFigure(name: string, members: string[]): void {
    const context = this.addContext();
    const origin = this.add(`AXIS2_PLACEMENT_2D(' ',${this.addPoint(ORIGIN)},$)`);
    const figureName = formatStepString(GEODETIC_FIGURE_PREFIX + name);
    const items = members.concat(origin).join(',');
    const figure = this.add(`DRAUGHTING_SUBFIGURE_REPRESENTATION(${figureName},(${items}),${context})`);
    this.figureMapsByName.set(name, this.add(`SYMBOL_REPRESENTATION_MAP(${origin},${figure})`));
  }

  addSheet(title: string, members: string[]): void {
    const definition = this.add("DRAWING_DEFINITION(' ',' ')");
    const revision = this.add(`DRAUGHTING_DRAWING_REVISION('01',${definition},' ')`);
    this.add(`DRAUGHTING_TITLE((${revision}),'JAPANESE',${formatStepString(title)})`);
    const size = [A3_SHEET.width, A3_SHEET.height].map(formatLength).join(',');
    const box = this.add(`PLANAR_BOX(' ',${size},${this.addAxes(ORIGIN, 0)})`);
    const items = members.concat(box).join(',');
    const sheet = this.add(`DRAWING_SHEET_REVISION('A3_horizontal',(${items}),${this.addContext()},'01')`);
    this.add(`DRAWING_SHEET_REVISION_USAGE(${sheet},${revision},'01')`);
    this.add(`PRESENTATION_SIZE(${sheet},${box})`);
    this.membersByLayerCode.forEach((layerMembers, layerCode) => {
      if (layerMembers.length === 0) return;
      const name = formatStepString(this.layerNames[layerCode]);
      const assignment = this.add(`PRESENTATION_LAYER_ASSIGNMENT(${name},' ',(${layerMembers.join(',')}))`);
      this.add(`PRESENTATION_LAYER_USAGE(${assignment},${sheet})`);
    });
  }

  private add(body: string): string {
    const reference = `#${(this.lines.length + 1) * 10}`;
    this.lines.push(`${reference}=${body};`);
    return reference;
  }

  private addColor(color: number): string {
    const index = PREDEFINED_COLORS.findIndex((entry) => entry.color === color);
    const name = PREDEFINED_COLORS[index]?.name;
    if (name && index < AP202_COLOR_COUNT) return this.add(`DRAUGHTING_PRE_DEFINED_COLOUR('${name}')`);
    const channels = unpackColor(color).map((channel) => formatLength(channel / 255));
    return this.add(`COLOUR_RGB('${name ? `$$SXF_${name}` : ' '}',${channels.join(',')})`);
  }

  private addContext(): string {
    const units = `GLOBAL_UNIT_ASSIGNED_CONTEXT((${this.angleUnit},${this.lengthUnit}))`;
    return this.add(
      formatComplex(['GEOMETRIC_REPRESENTATION_CONTEXT(2)', units, "REPRESENTATION_CONTEXT('ID1','2D')"]),
    );
  }

  private addPoint({ x, y }: SxfPosition): string {
    return this.add(`CARTESIAN_POINT(' ',(${formatLength(x)},${formatLength(y)}))`);
  }

  private addAxes(position: SxfPosition, angle: number): string {
    const point = this.addPoint(position);
    const radians = angle * RADIANS_PER_DEGREE;
    const direction = this.add(
      `DIRECTION(' ',(${formatRatio(Math.cos(radians))},${formatRatio(Math.sin(radians))}))`,
    );
    return this.add(`AXIS2_PLACEMENT_2D(' ',${point},${direction})`);
  }

  private addTarget(axes: string, scaleX: number, scaleY: number): string {
    return this.add(`SYMBOL_TARGET(' ',${axes},${formatRatio(scaleX)},${formatRatio(scaleY)})`);
  }

  private addOccurrence(kinds: string[], style: string, item: string, name: string = ' '): string {
    const assignment = this.add(`PRESENTATION_STYLE_ASSIGNMENT((${style}))`);
    return this.add(
      formatComplex([
        ...kinds.map((kind) => `ANNOTATION_${kind}_OCCURRENCE()`),
        ...OCCURRENCE_PARTS,
        `REPRESENTATION_ITEM(${formatStepString(name)})`,
        `STYLED_ITEM((${assignment}),${item})`,
      ]),
    );
  }

  private addShape(shape: WritableSxfShape, color: string): string {
    if (shape.type === 'placement') return this.addPlacement(shape);
    if (shape.type === 'text') return this.addText(shape, color);
    if (shape.type === 'marker') return this.addMarker(shape, color);
    const curve = this.addCurve(shape);
    const style = this.add(`CURVE_STYLE(' ',${this.lineType},${this.lineWidth},${color})`);
    return this.addOccurrence(['CURVE'], style, curve);
  }

  private addCurve(shape: Extract<WritableSxfShape, { type: 'polyline' | 'arc' }>): string {
    if (shape.type === 'arc') {
      const circle = this.add(`CIRCLE(' ',${this.addAxes(shape, 0)},${formatLength(shape.radius)})`);
      if (shape.sweepAngle >= 360) return circle;
      const trims = [shape.startAngle, shape.startAngle + shape.sweepAngle].map(
        (angle) => `(PARAMETER_VALUE(${formatRatio(normalizeDegrees(angle) * RADIANS_PER_DEGREE)}))`,
      );
      return this.add(`TRIMMED_CURVE(' ',${circle},${trims.join(',')},.T.,.PARAMETER.)`);
    }
    const { xs, ys } = shape;
    const points = xs.map((x, index) => this.addPoint({ x, y: ys[index] }));
    if (points.length > 2) return this.add(`POLYLINE(' ',(${points.join(',')}))`);
    const direction = this.add(
      `DIRECTION(' ',(${formatLength(xs[1] - xs[0])},${formatLength(ys[1] - ys[0])}))`,
    );
    const vector = this.add(`VECTOR(' ',${direction},1.000000)`);
    const line = this.add(`LINE(' ',${points[0]},${vector})`);
    return this.add(`TRIMMED_CURVE(' ',${line},(${points[0]}),(${points[1]}),.T.,.CARTESIAN.)`);
  }

  private addMarker(position: SxfPosition, color: string): string {
    const marker = this.add("PRE_DEFINED_POINT_MARKER_SYMBOL('dot')");
    const symbol = this.add(
      `DEFINED_SYMBOL(' ',${marker},${this.addTarget(this.addAxes(position, 0), 1, 1)})`,
    );
    const symbolColor = this.add(`SYMBOL_COLOUR(${color})`);
    return this.addOccurrence(['SYMBOL'], this.add(`SYMBOL_STYLE(' ',${symbolColor})`), symbol);
  }

  private addText(text: SxfText, color: string): string {
    const { width, height, anchor } = text;
    const extent = this.add(`PLANAR_EXTENT(' ',${formatLength(width)},${formatLength(height)})`);
    const attributes = [
      `'${formatAnchorName(anchor)}'`,
      formatStepString(text.text),
      this.addAxes(shiftTextPosition(text, 'fromAnchor'), text.angle),
      `'${formatAlignment(anchor)}'`,
    ];
    const literal = this.add(
      `TEXT_LITERAL_WITH_EXTENT(${attributes.join(',')},.RIGHT.,${this.font},${extent})`,
    );
    const appearance = this.add(`TEXT_STYLE_FOR_DEFINED_FONT(${color})`);
    const box = `BOX_HEIGHT(${formatLength(height)}),BOX_WIDTH(${formatLength(height * CHARACTER_WIDTH_RATIO)})`;
    const style = formatComplex([
      `TEXT_STYLE(' ',${appearance})`,
      `TEXT_STYLE_WITH_BOX_CHARACTERISTICS((${box},BOX_SLANT_ANGLE(0.0),BOX_ROTATE_ANGLE(0.0)))`,
      'TEXT_STYLE_WITH_SPACING(LENGTH_MEASURE(0.000000))',
    ]);
    return this.addOccurrence(['TEXT'], this.add(style), literal);
  }

  private addPlacement(placement: SxfPlacement): string {
    const { name, angle, scaleX, scaleY } = placement;
    const target = this.addTarget(this.addAxes(placement, angle), scaleX, scaleY);
    const item = formatComplex([
      'ANNOTATION_SYMBOL()',
      'GEOMETRIC_REPRESENTATION_ITEM()',
      `MAPPED_ITEM(${this.figureMapsByName.get(name)},${target})`,
      "REPRESENTATION_ITEM(' ')",
    ]);
    const kinds = ['SUBFIGURE', 'SYMBOL'];
    return this.addOccurrence(kinds, 'NULL_STYLE(.NULL.)', this.add(item), GEODETIC_FIGURE_PREFIX + name);
  }
}

export function* writeP21(drawing: Drawing, options: WriteOptions): Task<WriteResult> {
  const { document, diagnostics } = yield* scaleProgress(convertDrawingToSxf(drawing, options), 0, 0.2);
  const builder = new P21Builder([PLACEMENT_LAYER_NAME, ...document.layerNames], document.colors);
  for (const { name, features } of document.figures) {
    const members: string[] = [];
    const addMembers = visitInBatches(features, (feature) => members.push(builder.addFeature(feature)));
    yield* scaleProgress(addMembers, 0.2, 1);
    builder.addFigure(name, members);
  }
  const sheetMembers = document.sheetFeatures.map((feature) => builder.addFeature(feature));
  builder.addSheet(fitSxfString(options.title), sheetMembers);
  return { text: formatStepFile('p21', options, builder.lines), encoding: 'utf-8', diagnostics };
}
