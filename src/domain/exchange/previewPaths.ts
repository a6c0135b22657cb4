import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import type { DrawingEntity, Vertices } from '../cad/drawing';
import { isEntityClosed, tessellateEntity } from '../cad/tessellation';
import { sampleEvenly } from '../collections';
import type { Size } from '../media/imageGeometry';
import { createPixelProjection } from '../sketch/pixelProjection';

interface PreviewLabel {
  text: string;
  left: number;
  top: number;
}

/** SVG path data in pixels, with north up. A point is a segment of zero length. */
interface PreviewPaths {
  lines: string;
  faces: string;
  /** Whether `faces` is so small a sample that hairlines would hardly show. */
  areFacesSparse: boolean;
  points: string;
  sitePoints: string;
  pointCount: number;
  labels: PreviewLabel[];
}

const MARGIN_PIXELS = 28;
/** These limits bound the cost of a preview, whatever the size of the drawing. */
const MAX_ENTITY_COUNT = 12_000;
const MAX_FACE_COUNT = 4_000;
const MAX_DENSE_FACE_STRIDE = 4;
const MAX_VERTEX_COUNT = 2_000;
const MAX_LABELLED_POINT_COUNT = 40;
const MAX_LABEL_LENGTH = 10;
const LABEL_SIZE_PIXELS = { characterWidth: 8, height: 14 };

function computeStride(itemCount: number, limit: number): number {
  return Math.max(1, Math.ceil(itemCount / limit));
}

function omitOverlappingLabels(labels: PreviewLabel[]): PreviewLabel[] {
  const { characterWidth, height } = LABEL_SIZE_PIXELS;
  const visible: PreviewLabel[] = [];
  for (const label of labels) {
    const isOverlapping = ({ text, left, top }: PreviewLabel): boolean =>
      Math.abs(top - label.top) < height &&
      Math.abs(left - label.left) < ((text.length + label.text.length) * characterWidth) / 2;
    if (!visible.some(isOverlapping)) visible.push(label);
  }
  return visible;
}

export function buildPreviewPaths(
  entities: readonly DrawingEntity[],
  bounds: PlaneBounds,
  { width, height }: Size,
  sitePositions: readonly PlanePosition[],
): PreviewPaths {
  const scale = Math.min(
    (width - 2 * MARGIN_PIXELS) / (bounds.max_y - bounds.min_y || 1),
    (height - 2 * MARGIN_PIXELS) / (bounds.max_x - bounds.min_x || 1),
  );
  const toPixel = createPixelProjection(bounds, { width, height }, scale);

  function toRoundedPixel(position: PlanePosition): { left: number; top: number } {
    const { x, y } = toPixel(position);
    return { left: Math.round(2 * x) / 2, top: Math.round(2 * y) / 2 };
  }

  function formatPixel(position: PlanePosition): string {
    const { left, top } = toRoundedPixel(position);
    return `${left} ${top}`;
  }

  function formatDots(positions: readonly PlanePosition[]): string {
    return [...new Set(positions.map((position) => `M${formatPixel(position)}h.01`))].join('');
  }

  function isInView(position: PlanePosition): boolean {
    const { left, top } = toRoundedPixel(position);
    return left > 0 && left < width && top > 0 && top < height;
  }

  function formatPath(vertices: Vertices, isClosed: boolean): string {
    const pixels: string[] = [];
    const stride = 3 * computeStride(vertices.length / 3, MAX_VERTEX_COUNT);
    for (let offset = 0; offset < vertices.length; offset += stride) {
      const pixel = formatPixel({ x: vertices[offset], y: vertices[offset + 1] });
      if (pixel !== pixels[pixels.length - 1]) pixels.push(pixel);
    }
    return `M${pixels.join('L')}${isClosed ? 'Z' : ''}`;
  }

  const points = sampleEvenly(
    entities.filter((entity) => entity.type === 'point'),
    MAX_ENTITY_COUNT,
  );
  const curves = entities.filter((entity) => entity.type === 'polyline' || entity.type === 'arc');
  const lines = new Set(
    sampleEvenly(curves, MAX_ENTITY_COUNT).map((curve) =>
      formatPath(tessellateEntity(curve), isEntityClosed(curve)),
    ),
  );
  const surfaces = entities.filter((entity) => entity.type === 'surface');

  const faces: string[] = [];
  const faceStride = computeStride(
    surfaces.reduce((sum, surface) => sum + surface.faces.length / 3, 0),
    MAX_FACE_COUNT,
  );
  let faceOffset = 0;
  for (const surface of surfaces) {
    for (; faceOffset < surface.faces.length; faceOffset += 3 * faceStride) {
      const corners = Array.from(surface.faces.slice(faceOffset, faceOffset + 3));
      faces.push(
        formatPath(
          corners.flatMap((index) => [surface.vertices[index * 3], surface.vertices[index * 3 + 1], 0]),
          true,
        ),
      );
    }
    faceOffset -= surface.faces.length;
  }

  const labels = (points.length <= MAX_LABELLED_POINT_COUNT ? points : []).flatMap(({ name, x, y }) =>
    name ? { text: name.slice(0, MAX_LABEL_LENGTH), ...toRoundedPixel({ x, y }) } : [],
  );
  return {
    lines: [...lines].join(''),
    faces: faces.join(''),
    areFacesSparse: faceStride > MAX_DENSE_FACE_STRIDE,
    points: formatDots(points),
    sitePoints: formatDots(sampleEvenly(sitePositions.filter(isInView), MAX_ENTITY_COUNT)),
    pointCount: points.length,
    labels: omitOverlappingLabels(labels),
  };
}
