import { createRequire } from 'node:module';

/** Tags by number, in the directories `0th`, `Exif`, `GPS` and `1st`, and the `thumbnail`. */
export type PiexifData = Record<string, Record<number, unknown> | string | null>;

/** The package has no type declarations. Its files are Latin-1 strings. */
export const piexif: {
  load(jpeg: string): PiexifData;
  dump(data: PiexifData): string;
  insert(exif: string, jpeg: string): string;
} = createRequire(__filename)('piexifjs');

export function insertWithPiexif(jpeg: Uint8Array, data: PiexifData) {
  return Buffer.from(
    piexif.insert(
      piexif.dump(data),
      Buffer.from(jpeg.buffer, jpeg.byteOffset, jpeg.length).toString('latin1'),
    ),
    'latin1',
  );
}
