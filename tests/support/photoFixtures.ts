import { createHash } from 'node:crypto';
import { encode } from 'jpeg-js';
import type { Photo } from '@/types/records/photo';
import { Raster } from '../../dev/media/Raster';

export const CELL_PIXELS = 64;

export function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** A JPEG of square cells, from rows of 0xRRGGBB colours. */
export function encodeCells(rows: number[][]) {
  const raster = new Raster(rows[0].length * CELL_PIXELS, rows.length * CELL_PIXELS);
  const [width, height] = [1 / rows[0].length, 1 / rows.length];
  rows.forEach((colors, row) =>
    colors.forEach((color, column) =>
      raster.fillRectangle([column * width, row * height], [width, height], color),
    ),
  );
  return { bytes: new Uint8Array(encode(raster, 90).data), width: raster.width, height: raster.height };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const { id = 'photo' } = overrides;
  return {
    id,
    org_id: 'org',
    site_id: 'site',
    section_id: 'section',
    owner_id: 'owner',
    updated_by: 'owner',
    updated_at: 0,
    revision: 1,
    title: '',
    storage_path: `org/site/section/photos/${id}/owner/original.jpg`,
    sha256: '0'.repeat(64),
    size_bytes: 1,
    width: 4000,
    height: 3000,
    exif: {},
    taken_at: new Date(2026, 4, 12, 9, 30).getTime(),
    rotation: 0,
    ...overrides,
  };
}
