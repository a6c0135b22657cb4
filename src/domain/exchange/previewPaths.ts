import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import type { DrawingEntity, Vertices } from '../cad/drawing';
import { isEntityClosed, tessellateEntity } from '../cad/tessellation';
import { sampleEvenly } from './sampleEvenly';

interface PreviewSize {
  width: number;
  height: number;
}

interface PreviewLabel {
  text: string;
  left: number;
  top: number;
}

/** SVG path data in pixels, with north up. A point is a segment of zero length. */
interface PreviewPaths {
  lines: string;
  faces: string;
  points: string;
  sitePoints: string;
  pointCount: number;
  labels: PreviewLabel[];
}

const MARGIN_PIXELS = 28;
/** These limits bound the cost of a preview, whatever the size of the drawing. */
const MAX_ENTITY_COUNT = 12_000;
const MAX_FACE_COUNT = 4_000;
const MAX_VERTEX_COUNT = 2_000;
const MAX_LABELED_POINT_COUNT = 40;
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
  { min_x, min_y, max_x, max_y }: PlaneBounds,
  { width, height }: PreviewSize,
  sitePositions: readonly PlanePosition[],
): PreviewPaths {
  const scale = Math.min(
    (width - 2 * MARGIN_PIXELS) / (max_y - min_y || 1),
    (height - 2 * MARGIN_PIXELS) / (max_x - min_x || 1),
  );
  const toLeft = (y: number): number => Math.round(2 * (width / 2 + (y - (min_y + max_y) / 2) * scale)) / 2;
  const toTop = (x: number): number => Math.round(2 * (height / 2 - (x - (min_x + max_x) / 2) * scale)) / 2;
  const formatDots = (positions: readonly PlanePosition[]): string =>
    [...new Set(positions.map(({ x, y }) => `M${toLeft(y)} ${toTop(x)}h.01`))].join('');

  function formatPath(vertices: Vertices, isClosed: boolean): string {
    const pixels: string[] = [];
    const stride = 3 * computeStride(vertices.length / 3, MAX_VERTEX_COUNT);
    for (let offset = 0; offset < vertices.length; offset += stride) {
      const pixel = `${toLeft(vertices[offset + 1])} ${toTop(vertices[offset])}`;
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

  const isInView = ({ x, y }: PlanePosition): boolean =>
    Math.abs(toLeft(y) * 2 - width) < width && Math.abs(toTop(x) * 2 - height) < height;
  const labels = (points.length <= MAX_LABELED_POINT_COUNT ? points : []).flatMap(({ name, x, y }) =>
    name ? { text: name.slice(0, MAX_LABEL_LENGTH), left: toLeft(y), top: toTop(x) } : [],
  );
  return {
    lines: [...lines].join(''),
    faces: faces.join(''),
    points: formatDots(points),
    sitePoints: formatDots(sampleEvenly(sitePositions.filter(isInView), MAX_ENTITY_COUNT)),
    pointCount: points.length,
    labels: omitOverlappingLabels(labels),
  };
}
