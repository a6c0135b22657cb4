import type { DecodedImage, Georeference } from '@/types/filePageProtocol';
import { AppError } from '../AppError';
import { MARKERS, parseJpeg, serializeJpeg } from '../exif/jpegSegments';
import { TOKYO_EPSG_CODE } from '../geodesy/epsgCodes';
import { assertFileSize } from '../media/fileLimits';
import { decodeText } from '../text/encoding';
import { identifyWellKnownText } from './identifySystem';
import { parseWorldFile } from './worldFile';

interface SourceFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface ImageSource {
  fileName: string;
  bytes: Uint8Array;
  /** From the world file and the .prj file. */
  sidecar: Georeference;
}

const IMAGE_EXTENSION = /\.(tiff?|jpe?g|png|webp|bmp)$/i;
const WORLD_FILE_EXTENSION = /\.(tfw|tiff?w|jgw|jpe?gw|jpw|pgw|pngw|bpw|bmpw|wld)$/i;
const PROJECTION_EXTENSION = /\.prj$/i;
const MAX_SIDECAR_BYTES = 20_000;

function getBaseName(fileName: string): string {
  return fileName
    .replace(/\.\w+$/, '')
    .replace(IMAGE_EXTENSION, '')
    .normalize('NFC')
    .toLowerCase();
}

/** A world file counts the stored pixels, which a browser would first rotate by the EXIF orientation. */
function removeExif(bytes: Uint8Array): Uint8Array {
  if (bytes[0] !== 0xff) return bytes;
  const jpeg = parseJpeg(bytes);
  return serializeJpeg({ ...jpeg, segments: jpeg.segments.filter(({ marker }) => marker !== MARKERS.app1) });
}

/** Reads one image with its sidecar files. A sidecar of another name would place a neighbouring sheet's image. */
export async function readImageSource(files: readonly SourceFile[]): Promise<ImageSource> {
  const images = files.filter(({ name }) => IMAGE_EXTENSION.test(name));
  if (images.length !== 1)
    throw new AppError(images.length === 0 ? 'backgrounds:noImage' : 'backgrounds:severalImages');
  const [image] = images;
  assertFileSize('backgrounds', image.sizeBytes);

  async function readSidecar(extension: RegExp): Promise<Uint8Array | undefined> {
    const candidates = files.filter(({ name }) => extension.test(name));
    if (candidates.length === 0) return undefined;
    const file = candidates.find(({ name }) => getBaseName(name) === getBaseName(image.name));
    if (!file)
      throw new AppError('backgrounds:sidecarName', { name: candidates[0].name, imageName: image.name });
    if (file.sizeBytes > MAX_SIDECAR_BYTES)
      throw new AppError('backgrounds:sidecarTooLarge', { name: file.name });
    return file.readBytes();
  }

  const worldFile = await readSidecar(WORLD_FILE_EXTENSION);
  const projectionFile = await readSidecar(PROJECTION_EXTENSION);
  const sidecar = {
    transform: worldFile && parseWorldFile(worldFile),
    epsgCode: projectionFile && identifyWellKnownText(decodeText(projectionFile)),
  };
  const bytes = await image.readBytes();
  return { fileName: image.name, bytes: worldFile ? removeExif(bytes) : bytes, sidecar };
}

/** A GeoTIFF's own tags take precedence, as in GDAL, unless the .prj file names Tokyo Datum. */
export function mergeSidecar(image: DecodedImage, { transform, epsgCode }: Georeference): DecodedImage {
  return {
    ...image,
    transform: image.transform ?? transform,
    epsgCode: epsgCode === TOKYO_EPSG_CODE ? epsgCode : (image.epsgCode ?? epsgCode),
  };
}
