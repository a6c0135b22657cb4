import type { PlaneBounds } from '@/types/primitives';
import { normalizeDegrees, RADIANS_PER_DEGREE } from '../geometry/plane';
import type { Task } from '../task';
import { visitInBatches } from './batches';
import type { DrawingEntity } from './drawing';

const AXIS_ANGLES = [0, 90, 180, 270];

/** Returns undefined for no entities. A text counts as its anchor. */
export function* computeDrawingBounds(entities: readonly DrawingEntity[]): Task<PlaneBounds | undefined> {
  const bounds = { min_x: Infinity, min_y: Infinity, max_x: -Infinity, max_y: -Infinity };
  function includePosition(x: number, y: number): void {
    if (x < bounds.min_x) bounds.min_x = x;
    if (x > bounds.max_x) bounds.max_x = x;
    if (y < bounds.min_y) bounds.min_y = y;
    if (y > bounds.max_y) bounds.max_y = y;
  }

  yield* visitInBatches(entities, (entity) => {
    if (entity.type === 'polyline' || entity.type === 'surface') {
      const { vertices } = entity;
      for (let offset = 0; offset < vertices.length; offset += 3)
        includePosition(vertices[offset], vertices[offset + 1]);
    } else if (entity.type === 'arc') {
      const { x, y, radius, startAngle, sweepAngle } = entity;
      const crossedAxes = AXIS_ANGLES.filter((angle) => normalizeDegrees(angle - startAngle) < sweepAngle);
      for (const angle of [startAngle, startAngle + sweepAngle, ...crossedAxes]) {
        const radians = angle * RADIANS_PER_DEGREE;
        includePosition(x + radius * Math.sin(radians), y + radius * Math.cos(radians));
      }
    } else {
      includePosition(entity.x, entity.y);
    }
  });
  return bounds.min_x <= bounds.max_x ? bounds : undefined;
}

/** The longer side. */
export function computeExtent({ min_x, min_y, max_x, max_y }: PlaneBounds): number {
  return Math.max(max_x - min_x, max_y - min_y);
}

/** A smaller drawing is a sheet or a detail, or it has been read in too small a unit. */
const MIN_PLAN_EXTENT_METERS = 2;

export function isPlanExtent(extent: number, unit: 'm' | 'mm'): boolean {
  return extent === 0 || extent >= MIN_PLAN_EXTENT_METERS * (unit === 'mm' ? 1000 : 1);
}
