import { scaleProgress, type Task } from '../../task';
import { visitInBatches } from '../batches';
import type { DrawingEntity, PolylineEntity } from '../drawing';
import { hashIntegers } from '../hashIntegers';
import type { DxfScanner } from './dxfScanner';
import type { HatchOutline } from './parseHatch';

/** Per file unit. Programs round a boundary and its polyline separately. */
const STEPS_PER_UNIT = 1e6;

function toSteps(value: number = 0): number {
  return Math.round(value * STEPS_PER_UNIT);
}

/** Equal for rings for which `areRingsEqual` holds. */
function hashRing({ vertices, bulges }: PolylineEntity): number {
  let hash = 0;
  for (let offset = 0; offset < vertices.length; offset += 3) {
    const bulge = Math.abs(toSteps(bulges?.[offset / 3]));
    hash += hashIntegers(toSteps(vertices[offset]), toSteps(vertices[offset + 1])) + bulge;
  }
  return hash;
}

/** Whether the rings have the same segments in plan, whatever their first vertex and direction. */
function areRingsEqual(left: PolylineEntity, right: PolylineEntity): boolean {
  const vertexCount = left.vertices.length / 3;
  if (right.vertices.length !== left.vertices.length) return false;
  const isSameCorner = (leftIndex: number, rightIndex: number): boolean =>
    toSteps(left.vertices[leftIndex * 3]) === toSteps(right.vertices[rightIndex * 3]) &&
    toSteps(left.vertices[leftIndex * 3 + 1]) === toSteps(right.vertices[rightIndex * 3 + 1]);
  let startIndex = 0;
  while (startIndex < vertexCount && !isSameCorner(0, startIndex)) startIndex += 1;

  return [1, -1].some((direction) => {
    for (let index = 0; index < vertexCount; index += 1) {
      const rightIndex = (startIndex + direction * index + vertexCount) % vertexCount;
      const segmentIndex = direction > 0 ? rightIndex : (rightIndex + vertexCount - 1) % vertexCount;
      const isSameBulge = toSteps(left.bulges?.[index]) === direction * toSteps(right.bulges?.[segmentIndex]);
      if (!isSameBulge || !isSameCorner(index, rightIndex)) return false;
    }
    return true;
  });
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
    // A hash collision keeps one ring, so at worst an outline is drawn twice.
    const ringsByHash = new Map<number, PolylineEntity>();
    const addRing = (ring: PolylineEntity): unknown => ringsByHash.set(hashRing(ring), ring);
    yield* scaleProgress(visitInBatches(this.rings, addRing), 0.2, 0.5);
    const hasEqualRing = (outline: PolylineEntity): boolean => {
      const ring = ringsByHash.get(hashRing(outline));
      return ring !== undefined && areRingsEqual(ring, outline);
    };
    const isDrawn = ({ entity, sourceHandles }: HatchOutline): boolean =>
      (sourceHandles.length > 0 && !sourceHandles.some((handle) => missingHandles.has(handle))) ||
      (isRing(entity) && hasEqualRing(entity));
    const visitAll = visitInBatches(this.hatches, ({ typeName, outlines }) =>
      visit(
        typeName,
        outlines.filter((outline) => !isDrawn(outline)).map(({ entity }) => entity),
      ),
    );
    yield* scaleProgress(visitAll, 0.5, 1);
  }
}
