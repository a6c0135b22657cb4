import type { ImageService } from '../media/ImageService';
import type { MediaLibrary } from '../media/MediaLibrary';

/** What storing and exporting photos needs from the platform. */
export interface PhotoTools {
  library: Pick<MediaLibrary, 'readBytes' | 'saveWithFiles'>;
  images: Omit<ImageService, 'pickImages'>;
}
