import type { EncodedImage, Rectangle, Size } from '@/domain/media/imageGeometry';
import type { PickedFile } from '../files/FileService';

export interface ResizedImage extends EncodedImage {
  /** Of the source, with its EXIF orientation applied. */
  sourceSize: Size;
}

export interface PixelEdits {
  /** In pixels of the upright source. Applied first. */
  crop?: Rectangle;
  /** Degrees clockwise. */
  rotation: number;
}

export const RESIZE_QUALITY = 0.8;

/** Decoding applies the EXIF orientation. An image that cannot be decoded rejects with `media:unreadableImage`. */
export interface ImageService {
  /** From the device's photo library, unmodified. Resolves to no files when the user cancels. */
  pickImages(options?: { allowMultiple?: boolean }): Promise<PickedFile[]>;
  resizeImage(bytes: Uint8Array, maxEdgePixels: number): Promise<ResizedImage>;
  editImage(bytes: Uint8Array, edits: PixelEdits): Promise<EncodedImage>;
  /** In lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
