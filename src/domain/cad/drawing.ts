import type { ErrorParameters } from '../AppError';
import type { Task } from '../task';

/**
 * The model that every reader produces and every writer takes.
 *
 * X is northing and Y is easting, as the format's convention defines them. Values are metres when the file
 * states its unit, and the file's own numbers otherwise (`ReadResult.isUnitDeclared`). Angles are degrees,
 * counterclockwise from east as seen on the map. An unknown height is absent, or NaN inside `Vertices`.
 */
export interface Drawing {
  name?: string;
  layers: DrawingLayer[];
  entities: DrawingEntity[];
}

export interface DrawingLayer {
  name: string;
  /** 0xRRGGBB */
  color?: number;
}

/** Consecutive x, y, h triples. */
export type Vertices = number[] | Float64Array;

interface EntityBase {
  /** Name of an entry of `Drawing.layers`. */
  layer: string;
  /** 0xRRGGBB; absent for the layer's colour. */
  color?: number;
}

export interface PointEntity extends EntityBase {
  type: 'point';
  x: number;
  y: number;
  h?: number;
  name?: string;
  note?: string;
}

/** A closed polyline does not repeat its first vertex. Splines and ellipses arrive as polylines. */
export interface PolylineEntity extends EntityBase {
  type: 'polyline';
  vertices: Vertices;
  isClosed: boolean;
  /** Per vertex: tan(sweep / 4) of the arc to the next vertex, positive counterclockwise. */
  bulges?: number[];
  /** The point entity of this drawing at each vertex, when the line is made of survey points. */
  vertexPoints?: PointEntity[];
  role?: 'parcel' | 'pipe' | 'alignment';
  /** For a parcel, its lot number (地番). */
  name?: string;
  pipeDiameterMm?: number;
  /** Interior rings of a parcel. */
  holes?: Vertices[];
}

/** Runs counterclockwise from `startAngle`; a circle has a `sweepAngle` of 360. */
export interface ArcEntity extends EntityBase {
  type: 'arc';
  x: number;
  y: number;
  h?: number;
  radius: number;
  startAngle: number;
  sweepAngle: number;
}

export interface TextEntity extends EntityBase {
  type: 'text';
  x: number;
  y: number;
  /** Only until the DXF reader has placed the text, since a tilted plane turns it into a plan offset. */
  h?: number;
  /** Lines are separated by `\n`. */
  text: string;
  height: number;
  angle: number;
  /** Where (x, y) lies on the text box, numbered as on a numeric keypad. Default 1, the lower left. */
  anchor?: number;
}

export interface SurfaceEntity extends EntityBase {
  type: 'surface';
  name?: string;
  vertices: Vertices;
  /** Three vertex indexes per triangle. */
  faces: number[] | Uint32Array;
}

export type DrawingEntity = PointEntity | PolylineEntity | ArcEntity | TextEntity | SurfaceEntity;

/** A finding that does not stop the job. The user's text is `diagnostics.name` for the code `namespace:name`. */
export interface Diagnostic {
  code: `${string}:${string}`;
  parameters?: ErrorParameters;
}

export interface ReadResult {
  /** One per coordinate space: SXF has one for each partial drawing and one for the sheet, the rest have one. */
  drawings: Drawing[];
  isUnitDeclared: boolean;
  /**
   * The likely unit when none is reliably declared, such as DXF's $INSUNITS, often a template default. For a table,
   * the unit from which its reader has converted it.
   */
  unitHint?: 'm' | 'mm';
  /** In the file's own numbers, including the labels that became point names. It indicates the unit. */
  medianTextHeight?: number;
  /** Of the current dimension style, in the file's own numbers. */
  dimensionTextHeight?: number;
  declaredZone?: number;
  /** `arbitrary` is 任意座標系. */
  declaredDatum?: 'jgd' | 'tokyo' | 'arbitrary';
  /** Entities that were not read, by the format's own type name. */
  skippedCounts: Record<string, number>;
  diagnostics: Diagnostic[];
}

/** Throws AppError for a file that cannot be read. */
export type DrawingReader = (text: string) => Task<ReadResult>;

export interface WriteOptions {
  title: string;
  /** When absent, the file declares no zone or datum. */
  zone?: number;
  /** The site is in 任意座標; the file must say so and must not declare JGD. */
  isLocalFrame: boolean;
  createdAt: Date;
  /** For formats that leave the unit open. Default m. */
  unit?: 'm' | 'mm';
  /** The heights of pipes are invert levels (管底高). Otherwise they can be of the crown or of the ground above. */
  hasPipeInverts?: boolean;
}

export interface WriteResult {
  text: string;
  encoding: 'utf-8' | 'cp932';
  /** What the format could not carry. */
  diagnostics: Diagnostic[];
}

/** `drawing` is in metres. */
export type DrawingWriter = (drawing: Drawing, options: WriteOptions) => Task<WriteResult>;
