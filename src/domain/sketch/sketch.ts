import type { NamedPosition, PlanePosition } from '@/types/primitives';
import type { Side } from '../geometry/ring';
import type { PlaneVector } from '../geometry/vector';

type SketchTone = 'text' | 'mutedText' | 'accent' | 'danger';

/** A figure in plane coordinates, drawn north up both on screens and on sheets. */
export interface Sketch {
  outlines: {
    vertices: readonly PlanePosition[];
    /** Lines of text inside the outline. */
    labels?: string[];
    /** Fills the outline lightly. */
    fill?: SketchTone;
    isDashed?: boolean;
  }[];
  points: (NamedPosition & { tone?: SketchTone; isHollow?: boolean })[];
  /** In metres; drawn enlarged, with a scale bar of their own. */
  vectors?: { origin: PlanePosition; vector: PlaneVector; tone: SketchTone }[];
  highlightedSide?: Side;
  hasSideLengths?: boolean;
  /** The X axis of arbitrary coordinates need not point north, so its arrow is labelled X. */
  hasArbitraryAxes?: boolean;
}

/** Lengths are pixels. */
export interface SketchViewport {
  width: number;
  height: number;
  fontSize: number;
  colors: Record<SketchTone | 'surface', string>;
  /** Default: the largest at which the sketch fits. */
  pixelsPerMeter?: number;
}

/** An SVG element with camelCase attribute names. */
export interface SketchElement {
  tag: 'path' | 'circle' | 'text';
  attributes: Record<string, string | number>;
  text?: string;
}
