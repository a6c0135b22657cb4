import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { AppError } from '@/domain/AppError';
import type { EncodedImage } from '@/domain/media/imageGeometry';
import { consumeTemporaryUri, openTemporaryUri } from './platformBlobs';

function releaseImage(image: ImageRef): void {
  // In a browser the image holds an object URL of a PNG copy, which `release` does not revoke.
  if ('uri' in image && typeof image.uri === 'string') URL.revokeObjectURL(image.uri);
  image.release();
}

/** Releases each bitmap at once: the garbage collector does not see their size, and a batch would exhaust memory. */
export async function manipulateImage(
  bytes: Uint8Array,
  quality: number,
  addActions: (context: ImageManipulatorContext) => Promise<void> | void,
): Promise<EncodedImage> {
  const source = openTemporaryUri(bytes);
  const context = ImageManipulator.manipulate(source.uri);
  let image: ImageRef | undefined;
  try {
    await addActions(context);
    image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { bytes: await consumeTemporaryUri(uri), width, height };
  } catch (cause) {
    throw new AppError('media:unreadableImage', {}, { cause });
  } finally {
    if (image) releaseImage(image);
    context.release();
    source.release();
  }
}
