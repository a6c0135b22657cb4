import { isPointInRing } from '@/domain/geometry/ring';
import type { MapMesh } from '@/types/mapContent';
import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import { tracePolygon } from '../canvas/paths';
import type { ScreenPoint } from '../Viewport';
import { sampleRamp } from './colorMath';
import { getSquareBounds, HIT_RANKS, type HitCandidate, type HitQuery } from './hitTesting';
import type { RenderFrame } from './LayerRenderer';
import { computeVertexBounds, IndexedItems } from './SpatialIndex';

/** With more triangles in view, each is a few pixels wide and gets one colour. */
const MAX_GRADIENT_COUNT = 2_000;
const GRADIENT_STOPS = [0, 0.25, 0.5, 0.75, 1];
const EDGE_OPACITY = 0.22;

/** `level` is the height as a fraction of the mesh's height range. */
type MeshVertex = PlanePosition & { level: number };
type Corner = ScreenPoint & { level: number };

function findTriangles(
  { vertices, faces }: MapMesh,
  { min_x, min_y, max_x, max_y }: PlaneBounds,
): MeshVertex[][] {
  const heights = vertices.filter((_, offset) => offset % 3 === 2);
  const minHeight = heights.reduce((min, height) => Math.min(min, height), Infinity);
  const range = heights.reduce((max, height) => Math.max(max, height), -Infinity) - minHeight;
  const meshVertices = heights.map((height, index) => ({
    x: vertices[index * 3],
    y: vertices[index * 3 + 1],
    level: range > 0 ? (height - minHeight) / range : 0.5,
  }));
  const triangles: MeshVertex[][] = [];
  for (let offset = 0; offset < faces.length; offset += 3) {
    const triangle = faces.slice(offset, offset + 3).map((index) => meshVertices[index]);
    const isOutside =
      triangle.every(({ x }) => x < min_x) ||
      triangle.every(({ x }) => x > max_x) ||
      triangle.every(({ y }) => y < min_y) ||
      triangle.every(({ y }) => y > max_y);
    if (!isOutside) triangles.push(triangle);
  }
  return triangles;
}

/** A gradient up the triangle's slope, so that each pixel has the colour of its own height. */
function createSlopeGradient(
  context: CanvasRenderingContext2D,
  corners: Corner[],
  ramp: readonly string[],
): CanvasGradient | undefined {
  const [low, middle, high] = [...corners].sort((left, right) => left.level - right.level);
  const [first, second] = [middle, high].map(({ left, top, level }) => ({
    left: left - low.left,
    top: top - low.top,
    level: level - low.level,
  }));
  const determinant = first.left * second.top - second.left * first.top;
  const slopeLeft = (first.level * second.top - second.level * first.top) / determinant;
  const slopeTop = (second.level * first.left - first.level * second.left) / determinant;
  const scale = second.level / (slopeLeft ** 2 + slopeTop ** 2);
  const end = { left: low.left + slopeLeft * scale, top: low.top + slopeTop * scale };
  if (!Number.isFinite(end.left + end.top)) return undefined;
  const gradient = context.createLinearGradient(low.left, low.top, end.left, end.top);
  for (const stop of GRADIENT_STOPS)
    gradient.addColorStop(stop, sampleRamp(ramp, low.level + stop * second.level));
  return gradient;
}

export class MeshRenderer extends IndexedItems<MapMesh> {
  draw({ context, viewport, colors, options }: RenderFrame): void {
    const bounds = viewport.getBounds();
    const triangles = this.findItems(bounds).flatMap((mesh) => findTriangles(mesh, bounds));
    const hasGradients = triangles.length <= MAX_GRADIENT_COUNT;
    context.strokeStyle = colors.ink;
    context.lineWidth = hasGradients ? 1 : 0.3;
    for (const triangle of triangles) {
      const corners = triangle.map((vertex) => ({ ...viewport.toScreen(vertex), level: vertex.level }));
      const gradient = hasGradients ? createSlopeGradient(context, corners, colors.heightRamp) : undefined;
      context.fillStyle =
        gradient ?? sampleRamp(colors.heightRamp, corners.reduce((sum, { level }) => sum + level, 0) / 3);
      context.beginPath();
      tracePolygon(context, corners);
      context.globalAlpha = options.opacity;
      context.fill();
      context.globalAlpha = options.opacity * EDGE_OPACITY;
      context.stroke();
    }
  }

  findHit({ position }: HitQuery): HitCandidate | undefined {
    const bounds = getSquareBounds(position, 0);
    const mesh = this.findItems(bounds).findLast((item) =>
      findTriangles(item, bounds).some((triangle) => isPointInRing(position, triangle)),
    );
    return mesh && { target: { itemIds: [mesh.id] }, rank: HIT_RANKS.area, distance: 0 };
  }

  protected getItemBounds({ vertices }: MapMesh): PlaneBounds {
    return computeVertexBounds(vertices);
  }
}
