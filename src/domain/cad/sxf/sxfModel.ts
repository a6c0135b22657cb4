/**
 * The SXF drawing that SFC and P21 both encode, in the file's own terms: x points right (easting), y points up
 * (northing), lengths are millimetres, and angles are degrees counterclockwise.
 */
interface SxfDocument<Feature extends SxfFeature = SxfFeature> {
  /** Layer code n names `layerNames[n - 1]`. */
  layerNames: string[];
  /** A definition precedes its placements. */
  figures: SxfFigure<Feature>[];
  /** In sheet millimetres. */
  sheetFeatures: Feature[];
}

export interface SxfFigure<Feature extends SxfFeature = SxfFeature> {
  name: string;
  /** A partial drawing (部分図) has its own full-size coordinates; a group or a part is placed into its parent's. */
  isPartialDrawing: boolean;
  features: Feature[];
}

export interface ParsedSxfDocument extends SxfDocument {
  /** The format's own type name of each feature that was not read. */
  skippedTypes: string[];
}

export interface SxfPosition {
  x: number;
  y: number;
}

/** Counterclockwise from `startAngle`; 360 for a whole circle or ellipse. */
export interface SxfSweep {
  startAngle: number;
  sweepAngle: number;
}

export interface SxfEllipse extends SxfPosition, SxfSweep {
  type: 'ellipse';
  radiusX: number;
  radiusY: number;
  angle: number;
}

/** Cubic Bézier segments: 3n + 1 control points. */
export interface SxfSpline {
  type: 'spline';
  xs: number[];
  ys: number[];
}

export interface SxfClothoid extends SxfPosition {
  type: 'clothoid';
  parameter: number;
  isClockwise: boolean;
  angle: number;
  startLength: number;
  endLength: number;
}

export interface SxfText extends SxfPosition {
  type: 'text';
  text: string;
  /** Of the box around the whole string. */
  width: number;
  height: number;
  angle: number;
  /** Numbered as on a numeric keypad. */
  anchor: number;
  isVertical: boolean;
}

export interface SxfPlacement extends SxfPosition {
  type: 'placement';
  name: string;
  angle: number;
  scaleX: number;
  scaleY: number;
}

export type WritableSxfShape =
  | ({ type: 'marker' } & SxfPosition)
  /** Closed by repeating the first vertex. */
  | { type: 'polyline'; xs: number[]; ys: number[] }
  | ({ type: 'arc'; radius: number } & SxfPosition & SxfSweep)
  | SxfText
  | SxfPlacement;

export type SxfShape = WritableSxfShape | SxfEllipse | SxfSpline | SxfClothoid;

export interface SxfFeature<Shape extends SxfShape = SxfShape> {
  shape: Shape;
  /** 0 for the layer of the enclosing placement. */
  layerCode: number;
  /** 0xRRGGBB */
  color?: number;
}

export type WritableSxfFeature = Required<SxfFeature<WritableSxfShape>>;

export interface WritableSxfDocument extends SxfDocument<WritableSxfFeature> {
  /** Every colour that a feature uses. */
  colors: number[];
}

export const FULL_SWEEP: SxfSweep = { startAngle: 0, sweepAngle: 360 };
export const A3_SHEET = { width: 420, height: 297 } as const;
export const TEXT_FONT_NAME = 'ＭＳ ゴシック';
export const LINE_WIDTH_MM = 0.25;
/** The name that P21 gives to layer code 0. */
export const PLACEMENT_LAYER_NAME = '$$SXF_dummy_layer_for_subfigure';

export const BLACK = 0x000000;
export const WHITE = 0xffffff;

/** Colour code n is entry n − 1, whatever the order of declaration. User-defined codes follow. */
export const PREDEFINED_COLORS = [
  { name: 'black', color: BLACK },
  { name: 'red', color: 0xff0000 },
  { name: 'green', color: 0x00ff00 },
  { name: 'blue', color: 0x0000ff },
  { name: 'yellow', color: 0xffff00 },
  { name: 'magenta', color: 0xff00ff },
  { name: 'cyan', color: 0x00ffff },
  { name: 'white', color: WHITE },
  { name: 'deeppink', color: 0xc00080 },
  { name: 'brown', color: 0xc08040 },
  { name: 'orange', color: 0xff8000 },
  { name: 'lightgreen', color: 0x80c080 },
  { name: 'lightblue', color: 0x0080ff },
  { name: 'lavender', color: 0x8040ff },
  { name: 'lightgray', color: 0xc0c0c0 },
  { name: 'darkgray', color: 0x808080 },
] as const;

/** Channels from 0 to 255. */
export function packColor([red, green, blue]: number[]): number {
  return ((Math.round(red) & 0xff) << 16) | ((Math.round(green) & 0xff) << 8) | (Math.round(blue) & 0xff);
}

export function unpackColor(color: number): number[] {
  return [(color >> 16) & 0xff, (color >> 8) & 0xff, color & 0xff];
}

/** A filled area is read as its outline: each boundary curve becomes a figure that the area places. */
export function placeBoundaryCurve(curveNumber: number): SxfPlacement {
  return {
    type: 'placement',
    name: `$$boundary$$${curveNumber}`,
    x: 0,
    y: 0,
    angle: 0,
    scaleX: 1,
    scaleY: 1,
  };
}
