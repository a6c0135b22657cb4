import type {
  ArcEntity,
  DrawingEntity,
  PointEntity,
  PolylineEntity,
  TextEntity,
  Vertices,
} from '@/domain/cad/drawing';
import { unpackVertices } from '@/domain/cad/vertices';
import { isEntityClosed, tessellateEntity } from '@/domain/cad/tessellation';
import { RADIANS_PER_DEGREE } from '@/domain/geometry/plane';
import { findLabelPosition } from '@/domain/geometry/ring';
import { hasHeights } from '@/domain/tin/surfaceFaces';
import { FONT_FAMILY, type Label } from '../canvas/LabelLayout';
import { OccupancyGrid } from '../canvas/OccupancyGrid';
import { traceLine } from '../canvas/paths';
import { getLegibleColor } from './colorMath';
import { getAnchorFractions, getFaceVertices, LINE_SPACING } from './entityGeometry';
import type { RenderFrame } from './LayerRenderer';

/** Sizes in pixels. A smaller entity is one dot, and smaller text is unreadable. */
const MIN_ENTITY_SIZE = 1.5;
const MIN_TEXT_HEIGHT = 3;
const MIN_LABELLED_SIZE = 24;
/** A canvas draws a larger arc visibly off its position. */
const MAX_NATIVE_ARC_RADIUS = 2_000;
/** The cost of a stroke grows faster than the vertex count of its path. */
const MAX_PATH_VERTEX_COUNT = 500;
const MAX_LABEL_COUNT = 1_500;
/** Among more corner names than this, the lot numbers of a parcel map cannot be found. */
const MAX_CORNER_LABEL_COUNT = 60;
/** Text is set at one size and scaled. CAD text height lies between the font's cap height and its em. */
const FONT_SIZE = 36;
const FONT_TEXT_HEIGHT = 32;

/** Draws the entities of one frame, joining consecutive lines of one colour into one path. */
export class EntityPainter {
  private readonly dots: OccupancyGrid;
  private readonly cssColors = new Map<number | undefined, string>();
  private entityColor: number | undefined = NaN;
  private cssColor = '';
  private pathVertexCount = 0;
  private labelCount = 0;
  private readonly namedPoints: PointEntity[] = [];
  private hasLots = false;

  constructor(private readonly frame: RenderFrame) {
    this.dots = new OccupancyGrid(frame.viewport, 1);
    frame.context.font = `${FONT_SIZE}px ${FONT_FAMILY}`;
    frame.context.beginPath();
  }

  /** `size` is the entity's extent in pixels. A surface with heights is left to `shadeSurfaces`. */
  drawEntity(entity: DrawingEntity, size: number): void {
    if (entity.color !== this.entityColor) this.setColor(entity.color);
    if (entity.type === 'point') return this.drawPoint(entity);
    if (entity.type === 'text') return this.drawText(entity);
    if (entity.type === 'arc')
      return size < MIN_ENTITY_SIZE && entity.sweepAngle >= 90
        ? this.drawDot(entity.x, entity.y, 1)
        : this.drawArc(entity);
    if (size < MIN_ENTITY_SIZE) return this.drawDot(entity.vertices[0], entity.vertices[1], 1);
    if (entity.type === 'polyline') return this.drawPolyline(entity, size);
    if (hasHeights(entity)) return;
    for (let offset = 0; offset < entity.faces.length; offset += 3)
      this.addLine(getFaceVertices(entity, offset), true);
  }

  /** Call after the last entity. */
  finishFrame(): void {
    this.flushPath();
    if (this.hasLots && this.namedPoints.length > MAX_CORNER_LABEL_COUNT) return;
    for (const point of this.namedPoints.slice(0, MAX_LABEL_COUNT)) {
      if (point.color !== this.entityColor) this.setColor(point.color);
      this.addLabel({
        text: point.name!,
        ...this.frame.viewport.toScreen(point),
        symbolRadius: 3,
        isSecondary: true,
      });
    }
  }

  private flushPath(): void {
    this.frame.context.stroke();
    this.frame.context.beginPath();
    this.pathVertexCount = 0;
  }

  private setColor(color: number | undefined): void {
    const { context, colors, isDark } = this.frame;
    this.flushPath();
    this.entityColor = color;
    this.cssColor = this.cssColors.get(color) ?? getLegibleColor(color, colors.ink, isDark);
    this.cssColors.set(color, this.cssColor);
    context.strokeStyle = context.fillStyle = this.cssColor;
  }

  private countPathVertices(count: number): void {
    this.pathVertexCount += count;
    if (this.pathVertexCount > MAX_PATH_VERTEX_COUNT) this.flushPath();
  }

  private addLine(vertices: Vertices, isClosed: boolean): void {
    traceLine(this.frame.context, this.frame.viewport, vertices, isClosed);
    this.countPathVertices(vertices.length / 3);
  }

  private addLabel(label: Omit<Label, 'color' | 'opacity'>): void {
    this.labelCount += 1;
    if (this.labelCount > MAX_LABEL_COUNT) return;
    this.frame.labels.addLabel({
      ...label,
      color: this.cssColor,
      opacity: this.frame.options.opacity,
    });
  }

  private drawDot(x: number, y: number, size: number): void {
    const { context, viewport } = this.frame;
    const left = Math.floor(viewport.toLeft(y));
    const top = Math.floor(viewport.toTop(x));
    if (this.dots.claimCell(left, top))
      context.fillRect(left - (size - 1) / 2, top - (size - 1) / 2, size, size);
  }

  private drawPoint(point: PointEntity): void {
    this.drawDot(point.x, point.y, 3);
    if (point.name) this.namedPoints.push(point);
  }

  private drawPolyline(polyline: PolylineEntity, size: number): void {
    const { isClosed, holes, role, name, vertices } = polyline;
    this.addLine(tessellateEntity(polyline), isClosed);
    holes?.forEach((hole) => this.addLine(hole, true));
    this.hasLots ||= role === 'parcel';
    if (role !== 'parcel' || !name || size < MIN_LABELLED_SIZE) return;
    this.addLabel({
      text: name,
      maxWidth: size * 0.8,
      ...this.frame.viewport.toScreen(findLabelPosition(unpackVertices(vertices))),
    });
  }

  private drawArc(arc: ArcEntity): void {
    const { context, viewport } = this.frame;
    const radius = Math.abs(arc.radius) * viewport.pixelsPerMeter;
    if (radius > MAX_NATIVE_ARC_RADIUS) return this.addLine(tessellateEntity(arc), isEntityClosed(arc));
    const { left, top } = viewport.toScreen(arc);
    // Canvas angles run clockwise, so the arc is drawn from its end to its start.
    const endRadians = -(arc.startAngle + arc.sweepAngle) * RADIANS_PER_DEGREE;
    context.moveTo(left + radius * Math.cos(endRadians), top + radius * Math.sin(endRadians));
    context.arc(left, top, radius, endRadians, endRadians + arc.sweepAngle * RADIANS_PER_DEGREE);
    this.countPathVertices(8);
  }

  private drawText(entity: TextEntity): void {
    const { context, viewport } = this.frame;
    const height = entity.height * viewport.pixelsPerMeter;
    if (height < MIN_TEXT_HEIGHT) return this.drawDot(entity.x, entity.y, 1);
    const lines = entity.text.split('\n');
    const { horizontal, vertical } = getAnchorFractions(entity);
    const firstBaseline = 1 - (1 - vertical) * (1 + (lines.length - 1) * LINE_SPACING);
    context.save();
    context.translate(viewport.toLeft(entity.y), viewport.toTop(entity.x));
    context.rotate(-entity.angle * RADIANS_PER_DEGREE);
    context.scale(height / FONT_TEXT_HEIGHT, height / FONT_TEXT_HEIGHT);
    context.textAlign = (['left', 'center', 'right'] as const)[horizontal * 2];
    lines.forEach((line, index) =>
      context.fillText(line, 0, (firstBaseline + index * LINE_SPACING) * FONT_TEXT_HEIGHT),
    );
    context.restore();
  }
}
