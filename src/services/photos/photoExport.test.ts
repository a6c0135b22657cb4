import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { AppError } from '@/domain/AppError';
import { streamZip } from '@/domain/zip/streamZip';
import { buildPhoto, computeSha256 } from '../../../tests/support/photoFixtures';
import { readLedgerEntries, readPhotoEntries } from './photoExport';

const BYTES = Uint8Array.of(1, 2, 3);

function createExport(photoCount: number) {
  const readBytes = vi.fn(async () => BYTES);
  const images = {
    computeSha256: async (bytes: Uint8Array) => computeSha256(bytes),
    editImage: vi.fn(),
    resizeImage: vi.fn(),
  };
  const options = {
    library: { readBytes, saveWithFiles: vi.fn() },
    images,
    variant: 'original',
    onFailure: vi.fn(),
  } as const;
  const descriptions = Array.from({ length: photoCount }, () => ({
    photo: buildPhoto({ title: '../境界', sha256: computeSha256(BYTES) }),
    photographerName: 'Endo',
  }));
  return {
    readBytes,
    options,
    descriptions,
    parts: streamZip(readPhotoEntries(descriptions, { zone: 9, frame: 'jgd' }, options)),
  };
}

test('a photo is read only after the previous one has been written', async () => {
  const { readBytes, parts } = createExport(3);
  const readCounts = [];
  for await (const part of parts) if (part === BYTES) readCounts.push(readBytes.mock.calls.length);
  expect(readCounts).toEqual([1, 2, 3]);
});

test('a missing or altered original is omitted, reported and marked in the index', async () => {
  const { readBytes, parts, options } = createExport(3);
  readBytes.mockRejectedValueOnce(new AppError('media:notUploaded')).mockResolvedValueOnce(Uint8Array.of(9));
  const archive = unzipSync(await buffer(parts));
  expect(Object.keys(archive)).toEqual(['0003_20260512_093000_.._境界.jpg', '写真一覧.csv']);
  expect(strFromU8(archive['写真一覧.csv']).match(/取得できませんでした/g)).toHaveLength(2);
  expect(options.onFailure.mock.calls.map(([{ error }]) => error.code)).toEqual([
    'media:notUploaded',
    'photos:checksumMismatch',
  ]);
});

test('a lost connection ends the export', async () => {
  const { readBytes, parts } = createExport(3);
  readBytes.mockRejectedValueOnce(new AppError('media:unreachable'));
  await expect(buffer(parts)).rejects.toThrow('media:unreachable');
});

test('a ledger over its limit is refused before any download', async () => {
  const { readBytes, descriptions, options } = createExport(301);
  await expect(readLedgerEntries(descriptions, options)).rejects.toThrow('photos:ledgerTooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});
