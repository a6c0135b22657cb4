import { MAX_EDGE_PIXELS } from '@/domain/backgrounds/imageBackgrounds';
import { limitSize, type Size } from '@/domain/media/imageGeometry';
import type { DecodedImage } from '@/types/filePageProtocol';
import { decodeTiff } from './decodeTiff';

const ENCODING_QUALITY = 0.88;
/** The image crosses to the app, and later to the map, as one message. */
const MAX_TRANSPARENT_URI_LENGTH = 16_000_000;

function createContext(size: Size): CanvasRenderingContext2D {
  return Object.assign(document.createElement('canvas'), size).getContext('2d', {
    willReadFrequently: true,
  })!;
}

function hasTransparency(context: CanvasRenderingContext2D): boolean {
  const { data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  for (let offset = 3; offset < data.length; offset += 4) if (data[offset] < 255) return true;
  return false;
}

function encodeCanvas(context: CanvasRenderingContext2D): string {
  const { canvas } = context;
  if (hasTransparency(context)) {
    // WebKit has no WebP encoder and returns a PNG, which is several times larger.
    const dataUri = canvas.toDataURL('image/webp', ENCODING_QUALITY);
    if (dataUri.length <= MAX_TRANSPARENT_URI_LENGTH) return dataUri;
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
  return canvas.toDataURL('image/jpeg', ENCODING_QUALITY);
}

/** Takes a TIFF, or any format that the browser decodes. */
export async function decodeImage(
  bytes: Uint8Array<ArrayBuffer>,
  onProgress: (fraction: number) => Promise<void>,
): Promise<DecodedImage> {
  if (['II', 'MM'].includes(String.fromCharCode(bytes[0], bytes[1]))) {
    const { pixels, ...image } = await decodeTiff(bytes.buffer, onProgress);
    const context = createContext(image.size);
    context.putImageData(new ImageData(pixels, image.size.width), 0, 0);
    return { ...image, dataUri: encodeCanvas(context) };
  }
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const sourceSize = { width: bitmap.width, height: bitmap.height };
  const size = limitSize(sourceSize, MAX_EDGE_PIXELS);
  await onProgress(0.5);
  const context = createContext(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  return { size, sourceSize, dataUri: encodeCanvas(context) };
}
