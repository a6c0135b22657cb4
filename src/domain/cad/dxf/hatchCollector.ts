import { scaleProgress, type Task } from '../../task';
import { visitInBatches } from '../batches';
import type { DrawingEntity, PolylineEntity } from '../drawing';
import type { DxfScanner } from './dxfScanner';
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

/** Rings with equal keys share it, and it is far cheaper to compute. */
function getMinNorthing({ vertices }: PolylineEntity): number {
  let minNorthing = Infinity;
  for (let offset = 0; offset < vertices.length; offset += 3)
    minNorthing = Math.min(minNorthing, vertices[offset]);
  return Math.round(minNorthing * STEPS_PER_UNIT);
}

function isRing(entity: DrawingEntity): entity is PolylineEntity {
  return entity.type === 'polyline' && entity.isClosed;
}

/** Keeps the hatches of a block until its end, because the entities of a boundary can follow their hatch. */
export class HatchCollector {
  private readonly hatches: { typeName: string; outlines: HatchOutline[] }[] = [];
  private readonly curveHandleOffsets: number[] = [];
  private readonly rings: PolylineEntity[] = [];

  addHatch(typeName: string, outlines: HatchOutline[]): void {
    this.hatches.push({ typeName, outlines });
  }

  /** Records an entity of the block that is drawn. `handleOffset` is -1 in a file without handles. */
  registerEntity(entity: DrawingEntity, handleOffset: number): void {
    if (handleOffset >= 0 && (entity.type === 'polyline' || entity.type === 'arc'))
      this.curveHandleOffsets.push(handleOffset);
    if (isRing(entity)) this.rings.push(entity);
  }

  /** Passes on, per hatch, the outlines that neither their source entities nor an equal polyline already draw. */
  *visitHatches(
    scanner: DxfScanner,
    visit: (typeName: string, entities: DrawingEntity[]) => void,
  ): Task<void> {
    if (this.hatches.length === 0) return;
    const allOutlines = this.hatches.flatMap(({ outlines }) => outlines);
    const missingHandles = new Set(allOutlines.flatMap(({ sourceHandles }) => sourceHandles));
    if (missingHandles.size > 0) {
      const deleteHandle = (offset: number): boolean =>
        missingHandles.delete(scanner.getStringAtOffset(offset));
      yield* scaleProgress(visitInBatches(this.curveHandleOffsets, deleteHandle), 0, 0.2);
    }
    const minNorthings = new Set(
      allOutlines
        .map(({ entity }) => entity)
        .filter(isRing)
        .map(getMinNorthing),
    );
    const ringKeys = new Set<string>();
    const addRingKey = (ring: PolylineEntity): unknown =>
      minNorthings.has(getMinNorthing(ring)) && ringKeys.add(getRingKey(ring));
    yield* scaleProgress(visitInBatches(this.rings, addRingKey), 0.2, 0.5);
    const isDrawn = ({ entity, sourceHandles }: HatchOutline): boolean =>
      (sourceHandles.length > 0 && !sourceHandles.some((handle) => missingHandles.has(handle))) ||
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
