import { findFaces, type Surface } from '@/domain/tin/surfaceFaces';
import { traceLine } from '../canvas/paths';
import { sampleRamp } from './colorMath';
import { getFaceVertices } from './entityGeometry';
import { HeightRaster, LEVEL_COUNT } from './HeightRaster';
import type { RenderFrame } from './LayerRenderer';

/** The edges of faces with a smaller mean area, in pixels, would hide the shading. */
const MIN_OUTLINED_FACE_AREA = 60;
const EDGE_OPACITY = 0.22;
/** The cost of a stroke grows faster than the size of its path. */
const FACES_PER_PATH = 20;

let rasterCanvas: HTMLCanvasElement | undefined;

function drawRaster({ context, colors }: RenderFrame, { cells, width, height }: HeightRaster): void {
  const channels = Array.from({ length: LEVEL_COUNT }, (_, level) => [
    ...sampleRamp(colors.heightRamp, level / (LEVEL_COUNT - 1)),
    255,
  ]);
  const palette = new Uint32Array(Uint8Array.from(channels.flat()).buffer);
  const image = new ImageData(width, height);
  const pixels = new Uint32Array(image.data.buffer);
  for (let index = 0; index < cells.length; index += 1)
    if (cells[index] > 0) pixels[index] = palette[cells[index] % LEVEL_COUNT];
  // putImageData ignores the opacity and the scale of `context`, and drawImage does not.
  rasterCanvas ??= document.createElement('canvas');
  Object.assign(rasterCanvas, { width, height }).getContext('2d')!.putImageData(image, 0, 0);
  context.drawImage(rasterCanvas, 0, 0);
}

function drawEdges({ context, viewport }: RenderFrame, surface: Surface): void {
  for (let start = 0; start < surface.faces.length; start += FACES_PER_PATH * 3) {
    const end = Math.min(surface.faces.length, start + FACES_PER_PATH * 3);
    context.beginPath();
    for (let offset = start; offset < end; offset += 3)
      traceLine(context, viewport, getFaceVertices(surface, offset), true);
    context.stroke();
  }
}

/** Shades each of `surfaces` over its own range of heights. A later surface covers an earlier one. */
export function shadeSurfaces(frame: RenderFrame, surfaces: readonly Surface[]): void {
  const { context, viewport, colors } = frame;
  if (surfaces.length === 0 || viewport.width * viewport.height === 0) return;
  const raster = new HeightRaster(viewport);
  const outlinedSurfaces: Surface[] = [];
  for (const surface of surfaces) {
    // Vertical faces, such as those of a wall, cover no pixel and show only as edges.
    const maxFaceCount = (raster.addSurface(surface) || raster.cells.length) / MIN_OUTLINED_FACE_AREA;
    const faces = findFaces(surface, viewport.getBounds(), maxFaceCount + 1);
    if (faces.length / 3 <= maxFaceCount) outlinedSurfaces.push({ vertices: surface.vertices, faces });
  }
  drawRaster(frame, raster);
  context.save();
  context.strokeStyle = colors.ink;
  context.lineWidth = 1 / devicePixelRatio;
  context.globalAlpha *= EDGE_OPACITY;
  for (const surface of outlinedSurfaces) drawEdges(frame, surface);
  context.restore();
}
