export interface Splat {
  position: number[];
  /** Standard deviations along X, Y and Z. */
  scale: number[];
  /** Red, green and blue from 0 to 255. */
  color: ArrayLike<number>;
}

const RECORD_BYTES = 32;
const OPAQUE_AND_UNROTATED = [255, 255, 128, 128, 128];

/** A .splat file. */
export function encodeSplats(splats: readonly Splat[]): Uint8Array {
  const bytes = new Uint8Array(splats.length * RECORD_BYTES);
  const floats = new Float32Array(bytes.buffer);
  splats.forEach(({ position, scale, color }, index) => {
    floats.set([...position, ...scale], (index * RECORD_BYTES) / 4);
    bytes.set(color, index * RECORD_BYTES + 24);
    bytes.set(OPAQUE_AND_UNROTATED, index * RECORD_BYTES + 27);
  });
  return bytes;
}
