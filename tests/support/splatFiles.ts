import { gzipSync } from 'node:zlib';
import type { Splat } from '../../dev/media/encodeSplats';

const SPHERICAL_HARMONIC_0 = 0.28209479177387814;
const PLY_PROPERTIES = 'x y z f_dc_0 f_dc_1 f_dc_2 opacity scale_0 scale_1 scale_2 rot_0 rot_1 rot_2 rot_3';

const getCoefficients = ({ color }: Splat) =>
  Array.from(color, (value) => (value / 255 - 0.5) / SPHERICAL_HARMONIC_0);

/** In the layout of the original 3D Gaussian Splatting implementation. */
export function encodePly(splats: Splat[]) {
  const properties = PLY_PROPERTIES.split(' ').map((name) => `property float ${name}\n`);
  const header = `ply\nformat binary_little_endian 1.0\nelement vertex ${splats.length}\n${properties.join('')}end_header\n`;
  const values = splats.flatMap((splat) => [
    ...splat.position,
    ...getCoefficients(splat),
    8,
    ...splat.scale.map(Math.log),
    ...[1, 0, 0, 0],
  ]);
  return Buffer.concat([Buffer.from(header), Buffer.from(Float32Array.from(values).buffer)]);
}

/** SPZ version 2, with 12 fractional bits. */
export function encodeSpz(splats: Splat[], declaredCount = splats.length) {
  const header = Buffer.from(Uint32Array.of(0x5053474e, 2, declaredCount, 12 << 8).buffer);
  const body = [
    ...splats.flatMap(({ position }) =>
      position.flatMap((value) => [0, 8, 16].map((shift) => (value * 4096) >> shift)),
    ),
    ...splats.map(() => 255),
    ...splats.flatMap((splat) =>
      getCoefficients(splat).map((value) => Math.round((value * 0.15 + 0.5) * 255)),
    ),
    ...splats.flatMap(({ scale }) => scale.map((value) => Math.round((Math.log(value) + 10) * 16))),
    ...splats.flatMap(() => [128, 128, 128]),
  ];
  return gzipSync(Buffer.concat([header, Buffer.from(body)]));
}
