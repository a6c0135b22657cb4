import { fromArrayBuffer, type GeoTIFF, type GeoTIFFImage, registerTag } from 'geotiff';
import { AppError } from '@/domain/AppError';
import { identifyGeoKeys } from '@/domain/backgrounds/identifySystem';
import type { DecodedImage, GeoTransform } from '@/types/filePageProtocol';
import { ImageReducer } from './ImageReducer';
import { readRows } from './readRows';

const MAX_SOURCE_MEGAPIXELS = 500;
const MIN_BAND_ROW_COUNT = 128;
/** None, LZW, JPEG, Deflate, PackBits, Deflate (old code), LERC, Zstandard and WebP. */
const SUPPORTED_COMPRESSIONS = [1, 5, 7, 8, 32773, 32946, 34887, 50000, 50001];
const RASTER_PIXEL_IS_POINT = 2;
const MASK_SUBFILE_TYPE = 4;
const UNSIGNED_SAMPLE_FORMAT = 1;
const ARRAY_TAGS = {
  StripOffsets: 273,
  StripByteCounts: 279,
  ColorMap: 320,
  TileOffsets: 324,
  TileByteCounts: 325,
};

// geotiff 3.0.5 reads a lazily loaded array as little-endian even in a big-endian file, so these load eagerly.
for (const [name, tag] of Object.entries(ARRAY_TAGS)) registerTag(tag, name, undefined, true, true);

interface DecodedTiff extends Omit<DecodedImage, 'dataUri'> {
  /** RGBA. */
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

/** Undefined for a plain TIFF, and for one that has only ground control points. */
async function readTransform(image: GeoTIFFImage): Promise<GeoTransform | undefined> {
  const matrix = await image.fileDirectory.loadValue('ModelTransformation');
  const scale = await image.fileDirectory.loadValue('ModelPixelScale');
  const [tiePoint] = matrix ? [{ i: 0, j: 0, x: matrix[3], y: matrix[7] }] : await image.getTiePoints();
  const steps = matrix ? [matrix[0], matrix[1], matrix[4], matrix[5]] : scale && [scale[0], 0, 0, -scale[1]];
  if (!tiePoint || !steps) return undefined;
  const [eastPerColumn, eastPerRow, northPerColumn, northPerRow] = steps;
  const centerOffset = image.getGeoKeys()?.GTRasterTypeGeoKey === RASTER_PIXEL_IS_POINT ? 0.5 : 0;
  const [column, row] = [tiePoint.i + centerOffset, tiePoint.j + centerOffset];
  const originEast = tiePoint.x - column * eastPerColumn - row * eastPerRow;
  const originNorth = tiePoint.y - column * northPerColumn - row * northPerRow;
  return { originEast, originNorth, eastPerColumn, eastPerRow, northPerColumn, northPerRow };
}

async function assertDecodable(image: GeoTIFFImage, fileBytes: number): Promise<void> {
  const { fileDirectory, isTiled } = image;
  if (image.getWidth() * image.getHeight() > MAX_SOURCE_MEGAPIXELS * 1e6)
    throw new AppError('backgrounds:tooManyPixels', { limit: MAX_SOURCE_MEGAPIXELS });
  if (!SUPPORTED_COMPRESSIONS.includes(fileDirectory.getValue('Compression') ?? 1))
    throw new AppError('backgrounds:unsupportedCompression');
  if (image.getSampleFormat() !== UNSIGNED_SAMPLE_FORMAT || image.getBitsPerSample() > 16)
    throw new AppError('backgrounds:notPicture');
  const offsets = (await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets')) ?? [];
  const lengths = (await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts')) ?? [];
  if (Array.from(offsets).some((offset, index) => Number(offset) + Number(lengths[index]) > fileBytes))
    throw new AppError('media:unreadableImage');
}

/** JPEG compression has no alpha channel, so such a file keeps its transparency in a second image. */
async function findMask(tiff: GeoTIFF): Promise<GeoTIFFImage | undefined> {
  const imageCount = await tiff.getImageCount();
  for (let index = 1; index < imageCount; index += 1) {
    const image = await tiff.getImage(index);
    if ((await image.fileDirectory.loadValue('NewSubfileType')) === MASK_SUBFILE_TYPE) return image;
  }
  return undefined;
}

/** Decodes and reduces the image in bands of whole tiles or strips. */
export async function decodeTiff(
  buffer: ArrayBuffer,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<DecodedTiff> {
  const tiff = await fromArrayBuffer(buffer);
  const image = await tiff.getImage();
  await assertDecodable(image, buffer.byteLength);
  const mask = await findMask(tiff);
  const sourceSize = { width: image.getWidth(), height: image.getHeight() };
  const reducer = new ImageReducer(sourceSize);
  const bandRowCount = Math.ceil(MIN_BAND_ROW_COUNT / image.getTileHeight()) * image.getTileHeight();
  for (let top = 0; top < sourceSize.height; top += bandRowCount) {
    await onProgress?.(top / sourceSize.height);
    for await (const row of readRows(image, mask, top, Math.min(sourceSize.height, top + bandRowCount)))
      reducer.addRow(row);
  }
  return {
    pixels: reducer.pixels,
    size: reducer.size,
    sourceSize,
    transform: await readTransform(image),
    epsgCode: identifyGeoKeys(image.getGeoKeys() ?? {}),
  };
}
