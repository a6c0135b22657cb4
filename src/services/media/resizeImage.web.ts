import { AppError } from '@/domain/AppError';
import { limitSize } from '@/domain/media/imageGeometry';
import { RESIZE_QUALITY, type ResizedImage } from './ImageService';

/** In a browser expo-image-manipulator resamples in JavaScript, which blocks the page for each photo of a batch. */
export async function resizeImage(bytes: Uint8Array, maxEdgePixels: number): Promise<ResizedImage> {
  const bitmap = await createImageBitmap(new Blob([bytes as BlobPart])).catch((cause: unknown) => {
    throw new AppError('media:unreadableImage', {}, { cause });
  });
  const sourceSize = { width: bitmap.width, height: bitmap.height };
  const { width, height } = limitSize(sourceSize, maxEdgePixels);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  // JPEG has no alpha channel, and would show transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: RESIZE_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height, sourceSize };
}
