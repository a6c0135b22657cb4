import { Gunzip } from 'fflate';
import { AppError } from '../AppError';
import { concatBytes } from '../bytes';

const SPLAT_FORMATS = ['ply', 'splat', 'spz'] as const;
export type SplatFormat = (typeof SPLAT_FORMATS)[number];

/** What a phone's GPU sorts and draws interactively. */
export const MAX_SPLAT_COUNT = 2_000_000;

const SPLAT_RECORD_BYTES = 32;
const HEADER_SEARCH_BYTES = 16_384;
/** "NGSP" */
const SPZ_MAGIC = 0x5053474e;
const PLY_TYPE_BYTES: [RegExp, number][] = [
  [/char|8$/, 1],
  [/short|16$/, 2],
  [/double|64$/, 8],
];

export function getSplatFormat(fileName: string): SplatFormat {
  const format = SPLAT_FORMATS.find((extension) => fileName.toLowerCase().endsWith(`.${extension}`));
  if (!format) throw new AppError('models:unsupportedFormat');
  return format;
}

function countPlySplats(bytes: Uint8Array): number {
  const text = String.fromCharCode(...bytes.subarray(0, HEADER_SEARCH_BYTES));
  const header = /^ply\r?\n[^]*?\nend_header\r?\n/.exec(text)?.[0];
  if (!header) return 0;
  if (!/^property \w+ (scale_0|packed_scale)\s/m.test(header)) throw new AppError('models:notGaussian');
  let expectedBytes = header.length;
  let elementCount = 0;
  for (const [keyword, type, count] of header.split('\n').map((line) => line.trim().split(/\s+/))) {
    if (keyword === 'element') elementCount = Number(count);
    if (keyword === 'property')
      expectedBytes += elementCount * (PLY_TYPE_BYTES.find(([pattern]) => pattern.test(type))?.[1] ?? 4);
  }
  return bytes.length >= expectedBytes ? Number(/^element vertex (\d+)/m.exec(header)?.[1] ?? 0) : 0;
}

/** Versions 1 to 3 are one gzip stream; version 4 has a plain header. */
function countSpzSplats(bytes: Uint8Array): number {
  const prefix = bytes.subarray(0, HEADER_SEARCH_BYTES * 5);
  const parts = prefix[0] === 0x1f ? [] : [prefix];
  try {
    if (parts.length === 0) new Gunzip((part) => parts.push(part)).push(prefix);
    const header = new DataView(concatBytes(parts).buffer);
    return header.getUint32(0, true) === SPZ_MAGIC ? header.getUint32(8, true) : 0;
  } catch {
    return 0;
  }
}

/** The format has no header, so the first records must hold finite positions and non-negative scales. */
function countRawSplats(bytes: Uint8Array): number {
  if (bytes.length % SPLAT_RECORD_BYTES !== 0) return 0;
  const values = new Float32Array(Uint8Array.from(bytes.subarray(0, HEADER_SEARCH_BYTES)).buffer);
  const isValid = values.every(
    (value, index) => index % 8 > 5 || (Number.isFinite(value) && (index % 8 < 3 || value >= 0)),
  );
  return isValid ? bytes.length / SPLAT_RECORD_BYTES : 0;
}

/** Checks the header and the length in constant time, and returns the number of splats. */
export function validateSplatFile(format: SplatFormat, bytes: Uint8Array): number {
  const splatCount = { ply: countPlySplats, spz: countSpzSplats, splat: countRawSplats }[format](bytes);
  if (splatCount === 0) throw new AppError('models:damaged');
  if (splatCount > MAX_SPLAT_COUNT)
    throw new AppError('models:tooManySplats', { total: splatCount, limit: MAX_SPLAT_COUNT });
  return splatCount;
}
