import { assertFileSize } from '@/domain/media/fileLimits';
import type { EncodedImage } from '@/domain/media/imageGeometry';
import { useServices } from '../useServices';

const CHAT_IMAGE_EDGE_PIXELS = 2048;

/** Returns a function that picks one image from the library and downsizes it. Undefined when the user cancels. */
export function usePickChatImage(): () => Promise<EncodedImage | undefined> {
  const { images } = useServices();
  return async () => {
    const [file] = await images.pickImages();
    if (!file) return undefined;
    assertFileSize('photos', file.sizeBytes);
    return images.resizeImage(await file.readBytes(), CHAT_IMAGE_EDGE_PIXELS);
  };
}
