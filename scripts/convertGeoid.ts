// Usage: npx tsx scripts/convertGeoid.ts jp_gsi_jpgeo2024.tif
// Writes the bundled geoid file from the GeoTIFF in PROJ-data 1.24.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fromFile } from 'geotiff';
import { encodeGeoidFile, GEOID_EXTENT, GEOID_UNITS_PER_METER } from '@/domain/geodesy/geoidFile';

const OUTPUT_PATH = path.resolve(__dirname, '../assets/geoid/jpgeo2024.bin');

async function convertGeoid(inputPath: string | undefined): Promise<void> {
  if (!inputPath) throw new Error('Expected the path of jp_gsi_jpgeo2024.tif as the only argument');
  const image = await (await fromFile(inputPath)).getImage();
  const { rowCount, columnCount } = GEOID_EXTENT;
  if (image.getHeight() !== rowCount || image.getWidth() !== columnCount) {
    throw new Error(
      `Expected ${columnCount} × ${rowCount} pixels, got ${image.getWidth()} × ${image.getHeight()}`,
    );
  }
  const heights = await image.readRasters({ interleave: true });
  const file = encodeGeoidFile(
    Int32Array.from(heights, (height) => Math.round(height * GEOID_UNITS_PER_METER)),
  );
  await writeFile(OUTPUT_PATH, file);
  console.log(`Wrote ${file.length} bytes to ${OUTPUT_PATH}`);
}

void convertGeoid(process.argv[2]);
