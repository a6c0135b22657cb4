import type { Vertices } from '@/domain/cad/drawing';
import { packVertices } from '@/domain/cad/vertices';
import { tessellateEntity } from '@/domain/cad/tessellation';
import { computeDistance, getSquareBounds } from '@/domain/geometry/plane';
import { isPointInRing } from '@/domain/geometry/ring';
import type { MapShape } from '@/types/mapContent';
import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import { clipSegment, traceLine, tracePolygon } from '../canvas/paths';
import {
  computeDistanceToLine,
  HIT_RADIUS,
  HIT_RANKS,
  type HitCandidate,
  type HitQuery,
  pickBestHit,
} from './hitTesting';
import { type RenderFrame, resolveColor } from './LayerRenderer';
import { listShapeLabels } from './shapeLabels';
import { computeVertexBounds, IndexedItems } from './SpatialIndex';

const DEFAULT_WIDTH = 3;
const DEFAULT_FILL_OPACITY = 0.1;
const ARROWHEAD_LENGTH = 18;
const ARROWHEAD = new Path2D(`M1 0L${-ARROWHEAD_LENGTH} -9l4 9l-4 9z`);

function getOutline(shape: MapShape): Vertices {
  if (shape.type !== 'circle')
    return packVertices(shape.type === 'arrow' ? [shape.from, shape.to] : shape.positions);
  const { center, radius } = shape;
  return tessellateEntity({
    type: 'arc',
    layer: '',
    x: center.x,
    y: center.y,
    radius,
    startAngle: 0,
    sweepAngle: 360,
  });
}

function isClosed({ type }: MapShape): boolean {
  return type === 'polygon' || type === 'circle';
}

/** Undefined for a shape that encloses nothing. */
function isInsideShape(position: PlanePosition, shape: MapShape): boolean | undefined {
  if (shape.type === 'circle') return computeDistance(position, shape.center) <= shape.radius;
  return shape.type === 'polygon' ? isPointInRing(position, shape.positions) : undefined;
}

function fillShape({ context, viewport, options }: RenderFrame, shape: MapShape): void {
  context.beginPath();
  if (shape.type === 'circle') {
    const { left, top } = viewport.toScreen(shape.center);
    context.arc(left, top, shape.radius * viewport.pixelsPerMeter, 0, 2 * Math.PI);
  } else if (shape.type === 'polygon') {
    tracePolygon(
      context,
      shape.positions.map((position) => viewport.toScreen(position)),
    );
  }
  context.globalAlpha = options.opacity * (shape.fillOpacity ?? DEFAULT_FILL_OPACITY);
  context.fill('evenodd');
  context.globalAlpha = options.opacity;
}

/** The head of an arrow that leaves the screen is drawn at the edge. */
function drawArrowhead({ context, viewport }: RenderFrame, from: PlanePosition, to: PlanePosition): void {
  const segment = clipSegment(viewport.toScreen(from), viewport.toScreen(to), viewport, 0);
  if (!segment) return;
  const [start, end] = segment;
  const scale = Math.min(1, Math.hypot(end.left - start.left, end.top - start.top) / ARROWHEAD_LENGTH);
  context.save();
  context.translate(end.left, end.top);
  context.rotate(Math.atan2(end.top - start.top, end.left - start.left));
  context.scale(scale, scale);
  context.fill(ARROWHEAD);
  context.restore();
}

function drawShape(frame: RenderFrame, shape: MapShape): void {
  const { context, viewport, colors, labels, options } = frame;
  const { color = 'ink', width = DEFAULT_WIDTH } = shape;
  context.fillStyle = context.strokeStyle = resolveColor(color, colors);
  if (isClosed(shape)) fillShape(frame, shape);
  context.beginPath();
  traceLine(context, viewport, getOutline(shape), isClosed(shape));
  context.setLineDash(shape.isDashed ? [2 * width + 2, 2 * width + 2] : []);
  context.lineWidth = shape.type === 'pipe' ? width + 4 : width;
  context.stroke();
  if (shape.type === 'pipe') {
    context.strokeStyle = colors.halo;
    context.lineWidth = width - 1;
    context.stroke();
  }
  if (shape.type === 'arrow') drawArrowhead(frame, shape.from, shape.to);
  // The selection colour is too light for text.
  const labelColor = resolveColor(color === 'selection' ? 'ink' : color, colors);
  for (const label of listShapeLabels(shape, viewport))
    labels.addLabel({ ...label, color: labelColor, opacity: options.opacity });
}

export class ShapeRenderer extends IndexedItems<MapShape> {
  draw(frame: RenderFrame): void {
    frame.context.lineCap = 'round';
    const shapes = this.findItems(frame.viewport.getBounds(ARROWHEAD_LENGTH));
    shapes.sort((left, right) => Number(isClosed(right)) - Number(isClosed(left)));
    shapes.forEach((shape) => drawShape(frame, shape));
  }

  findHit({ position, metersPerPixel }: HitQuery): HitCandidate | undefined {
    const tolerance = HIT_RADIUS * metersPerPixel;
    const candidates = this.findItems(getSquareBounds(position, tolerance)).map((shape) => {
      const distance = computeDistanceToLine(position, getOutline(shape), isClosed(shape));
      const isInside = isInsideShape(position, shape);
      if (distance > tolerance && !isInside) return undefined;
      const rank = distance > tolerance ? HIT_RANKS.area : HIT_RANKS.shapeEdge;
      return { target: { itemIds: [shape.id] }, rank, distance, isInside };
    });
    return pickBestHit(candidates);
  }

  protected getItemBounds(shape: MapShape): PlaneBounds {
    return computeVertexBounds(getOutline(shape));
  }
}
