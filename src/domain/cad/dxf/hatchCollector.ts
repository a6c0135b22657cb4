import { scaleProgress, type Task } from '../../task';
import { visitInBatches } from '../batches';
import type { DrawingEntity, PolylineEntity } from '../drawing';
import type { HatchOutline } from './parseHatch';

/** Per file unit. Programs round a boundary and its polyline separately. */
const STEPS_PER_UNIT = 1e6;

/** Equal for rings with the same segments in plan, whatever their first vertex and direction. */
function getRingKey({ vertices, bulges }: PolylineEntity): string {
  const corners: string[] = [];
  for (let offset = 0; offset < vertices.length; offset += 3)
    corners.push(
      `${Math.round(vertices[offset] * STEPS_PER_UNIT)} ${Math.round(vertices[offset + 1] * STEPS_PER_UNIT)}`,
    );
  const segments = corners.map((start, index) => {
    const end = corners[(index + 1) % corners.length];
    const bulge = Math.round((bulges?.[index] ?? 0) * STEPS_PER_UNIT);
    return start < end ? `${start} ${end} ${bulge}` : `${end} ${start} ${-bulge}`;
  });
  return segments.sort().join();
}

function isRing(entity: DrawingEntity): entity is PolylineEntity {
  return entity.type === 'polyline' && entity.isClosed;
}

/** Keeps the hatches of a block until its end, because the entities of a boundary can follow their hatch. */
export class HatchCollector {
  private readonly hatches: { typeName: string; outlines: HatchOutline[] }[] = [];
  private readonly curveHandles: string[] = [];
  private readonly rings: PolylineEntity[] = [];

  addHatch(typeName: string, outlines: HatchOutline[]): void {
    this.hatches.push({ typeName, outlines });
  }

  /** Records an entity of the block that is drawn. `handle` is empty in a file without handles. */
  registerEntity(entity: DrawingEntity, handle: string): void {
    if (handle !== '' && (entity.type === 'polyline' || entity.type === 'arc'))
      this.curveHandles.push(handle);
    if (isRing(entity)) this.rings.push(entity);
  }

  /** Passes on, per hatch, the outlines that neither their source entities nor an equal polyline already draw. */
  *visitHatches(visit: (typeName: string, entities: DrawingEntity[]) => void): Task<void> {
    if (this.hatches.length === 0) return;
    const handles = new Set(this.curveHandles);
    const ringKeys = new Set<string>();
    yield* scaleProgress(
      visitInBatches(this.rings, (ring) => ringKeys.add(getRingKey(ring))),
      0,
      0.5,
    );
    const isDrawn = ({ entity, sourceHandles }: HatchOutline): boolean =>
      (sourceHandles.length > 0 && sourceHandles.every((handle) => handles.has(handle))) ||
      (ringKeys.size > 0 && isRing(entity) && ringKeys.has(getRingKey(entity)));
    const visitAll = visitInBatches(this.hatches, ({ typeName, outlines }) =>
      visit(
        typeName,
        outlines.filter((outline) => !isDrawn(outline)).map(({ entity }) => entity),
      ),
    );
    yield* scaleProgress(visitAll, 0.5, 1);
  }
}
