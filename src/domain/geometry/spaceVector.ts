/** The components of a vector on right-handed axes. */
export type SpaceVector = [number, number, number];

export function computeCrossProduct(left: SpaceVector, right: SpaceVector): SpaceVector {
  return [
    left[1] * right[2] - left[2] * right[1],
    left[2] * right[0] - left[0] * right[2],
    left[0] * right[1] - left[1] * right[0],
  ];
}

/** Returns undefined for a zero vector. */
export function normalizeVector([x, y, z]: SpaceVector): SpaceVector | undefined {
  const length = Math.hypot(x, y, z);
  return length > 0 ? [x / length, y / length, z / length] : undefined;
}
