/** A page that works on one file pulls it part by part, so no message holds more than one part. */
export interface FilePartRequest {
  type: 'requestFilePart';
  offset: number;
}

export interface FilePart {
  type: 'filePart';
  fileName: string;
  totalBytes: number;
  offset: number;
  base64: string;
}

export interface SplatCommand {
  type: 'zoomIn' | 'zoomOut' | 'resetView' | 'cycleUpAxis';
}

export type SplatEvent =
  { type: 'loaded' } | { type: 'failed'; reason: 'damaged' | 'webglUnavailable' | 'viewerStopped' };

/** From pixels, counted from the image's outer upper left corner, to the file's own coordinate system. */
export interface GeoTransform {
  originEast: number;
  originNorth: number;
  eastPerColumn: number;
  northPerColumn: number;
  eastPerRow: number;
  northPerRow: number;
}

export interface Georeference {
  transform?: GeoTransform;
  /** Absent when the file does not identify its coordinate system. */
  epsgCode?: number;
}

/** An image that is reduced to a size which every device can draw. */
export interface DecodedImage extends Georeference {
  dataUri: string;
  size: { width: number; height: number };
  /** The pixels that `transform` counts. */
  sourceSize: { width: number; height: number };
}

export type ImageryEvent =
  | { type: 'progress'; fraction: number }
  | { type: 'decoded'; image: DecodedImage }
  | { type: 'failed'; code: `${string}:${string}`; parameters?: Record<string, string | number> };
