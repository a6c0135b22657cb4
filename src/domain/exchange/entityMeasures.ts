import type { ArcEntity, PolylineEntity, Vertices } from '../cad/drawing';
import { computeBulgeArc } from '../cad/tessellation';
import { unpackVertices } from '../cad/vertices';
import { computeDistance, RADIANS_PER_DEGREE } from '../geometry/plane';
import { listRingSides } from '../geometry/ring';
import { computeSignedDoubleArea, DOUBLE_MM2_PER_M2 } from '../parcel/area';

function computeDoubleArea(ring: Vertices): number {
  return Math.abs(computeSignedDoubleArea(unpackVertices(ring)));
}

/** The plan length in metres and, for a closed entity, the area in m² without its holes. Arcs are exact. */
export function measureEntity(entity: PolylineEntity | ArcEntity): { length: number; area?: number } {
  if (entity.type === 'arc') {
    const { radius, sweepAngle } = entity;
    return {
      length: radius * sweepAngle * RADIANS_PER_DEGREE,
      area: sweepAngle >= 360 ? Math.PI * radius ** 2 : undefined,
    };
  }
  const { isClosed, bulges, holes = [] } = entity;
  const vertices = unpackVertices(entity.vertices);
  let length = 0;
  let doubleArea = computeSignedDoubleArea(vertices);
  listRingSides(vertices)
    .slice(0, isClosed ? undefined : -1)
    .forEach(([start, end], index) => {
      const arc = computeBulgeArc(start, end, bulges?.[index] ?? 0);
      length += arc ? arc.radius * Math.abs(arc.sweepRadians) : computeDistance(start, end);
      // The signed area is positive clockwise, and a sweep counterclockwise.
      if (arc) doubleArea -= (arc.radius * 1000) ** 2 * (arc.sweepRadians - Math.sin(arc.sweepRadians));
    });
  const netDoubleArea = holes.reduce((rest, hole) => rest - computeDoubleArea(hole), Math.abs(doubleArea));
  return { length, area: isClosed ? netDoubleArea / DOUBLE_MM2_PER_M2 : undefined };
}
