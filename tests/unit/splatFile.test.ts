import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getSplatFormat, validateSplatFile } from '@/domain/models/splatFile';
import { encodeSplats } from '../../dev/media/encodeSplats';
import { encodePly, encodeSpz } from '../support/splatFiles';

const SPLATS = [-1, 0, 1].map((x) => ({ position: [x, 0, 0], scale: [1, 1, 1], color: [255, 0, 0] }));

describe('getSplatFormat', () => {
  it('reads the extension in either case', () => {
    expect(getSplatFormat('現場.v2.SPZ')).toBe('spz');
    expect(() => getSplatFormat('site.las')).toThrow('models:unsupportedFormat');
  });
});

describe('validateSplatFile', () => {
  it.each([
    ['ply', encodePly],
    ['splat', encodeSplats],
    ['spz', encodeSpz],
  ] as const)('counts the splats of a .%s file', (format, encode) => {
    expect(validateSplatFile(format, encode(SPLATS))).toBe(3);
    expect(() => validateSplatFile(format, new Uint8Array())).toThrow('models:damaged');
  });

  it.each([
    ['a truncated PLY', 'ply', encodePly(SPLATS).subarray(0, -1), 'damaged'],
    ['a truncated SPLAT', 'splat', encodeSplats(SPLATS).subarray(0, -1), 'damaged'],
    ['non-finite positions', 'splat', new Uint8Array(64).fill(255), 'damaged'],
    [
      'a point cloud',
      'ply',
      Buffer.from('ply\nelement vertex 1\nproperty float x\nend_header\n1234'),
      'notGaussian',
    ],
    ['too many splats', 'spz', encodeSpz(SPLATS, 2_000_001), 'tooManySplats'],
  ] as const)('refuses %s', (_, format, bytes, expectedCode) => {
    expect(() => validateSplatFile(format, bytes)).toThrow(`models:${expectedCode}`);
  });

  it('refuses arbitrary bytes after a valid signature', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
        expect(() => validateSplatFile('spz', Uint8Array.of(0x1f, 0x8b, 8, ...bytes))).toThrow(
          'models:damaged',
        );
        expect(() => validateSplatFile('ply', Uint8Array.of(...Buffer.from('ply\n'), ...bytes))).toThrow(
          'models:damaged',
        );
      }),
      { seed: 8 },
    );
  });
});
