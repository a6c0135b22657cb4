import { computeCrossProduct, normalizeVector, type SpaceVector } from '../../geometry/spaceVector';
import { transformEntity, type AffineTransform } from '../affineTransform';
import type { DrawingEntity } from '../drawing';
import type { DxfScanner } from './dxfScanner';

const NORTH: SpaceVector = [0, 1, 0];
const UP: SpaceVector = [0, 0, 1];
/** From the "Arbitrary Axis Algorithm" of the DXF Reference. */
const POLAR_THRESHOLD = 1 / 64;

/** The vector in groups `code`, `code` + 10 and `code` + 20: east, north and up. */
export function readVector(groups: Pick<DxfScanner, 'getNumber'>, code: number): SpaceVector {
  return [groups.getNumber(code), groups.getNumber(code + 10), groups.getNumber(code + 20)];
}

export function readExtrusion(scanner: DxfScanner): SpaceVector {
  return normalizeVector(readVector(scanner, 210)) ?? UP;
}

/** From the record's object coordinate system (OCS) to world coordinates; undefined when they are equal. */
export function readObjectTransform(scanner: DxfScanner): AffineTransform | undefined {
  if (!scanner.hasGroup(230)) return undefined;
  const normal = readExtrusion(scanner);
  if (normal[2] === 1) return undefined;
  const isPolar = Math.abs(normal[0]) < POLAR_THRESHOLD && Math.abs(normal[1]) < POLAR_THRESHOLD;
  const firstAxis = normalizeVector(computeCrossProduct(isPolar ? NORTH : UP, normal));
  if (!firstAxis) return undefined;
  const secondAxis = computeCrossProduct(normal, firstAxis);
  const [y, x, h] = normal.map((value, axis) => ({
    x: secondAxis[axis],
    y: firstAxis[axis],
    h: value,
    offset: 0,
  }));
  return { x, y, h };
}

/** The inverse of `objectTransform`, which is a rotation, applied to a vector in world coordinates. */
export function convertToObject(
  vector: SpaceVector,
  objectTransform: AffineTransform | undefined,
): SpaceVector {
  if (!objectTransform) return vector;
  const [east, north, up] = vector;
  const { x, y, h } = objectTransform;
  const projectOnAxis = (axis: 'x' | 'y' | 'h'): number => north * x[axis] + east * y[axis] + up * h[axis];
  return [projectOnAxis('y'), projectOnAxis('x'), projectOnAxis('h')];
}

export function convertToWorld(
  entity: DrawingEntity,
  objectTransform: AffineTransform | undefined,
): DrawingEntity {
  return objectTransform ? transformEntity(entity, objectTransform) : entity;
}
