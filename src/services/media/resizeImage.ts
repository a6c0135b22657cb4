import { limitSize } from '@/domain/media/imageGeometry';
import { RESIZE_QUALITY, type ResizedImage } from './ImageService';
import { manipulateImage } from './manipulateImage';

export async function resizeImage(bytes: Uint8Array, maxEdgePixels: number): Promise<ResizedImage> {
  let sourceSize = { width: 0, height: 0 };
  const image = await manipulateImage(bytes, RESIZE_QUALITY, async (context) => {
    const source = await context.renderAsync();
    sourceSize = { width: source.width, height: source.height };
    source.release();
    context.resize(limitSize(sourceSize, maxEdgePixels));
  });
  return { ...image, sourceSize };
}
