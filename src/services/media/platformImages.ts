import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { ImageService } from './ImageService';
import { manipulateImage } from './manipulateImage';
import { consumeTemporaryUri } from './platformBlobs';
import { resizeImage } from './resizeImage';

const EDIT_QUALITY = 0.95;

export function createImageService(): ImageService {
  return {
    async pickImages({ allowMultiple = false } = {}) {
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: allowMultiple,
        // At any lower quality the picker encodes the image again, without its EXIF.
        quality: 1,
        // iOS then delivers a HEIC photo as a JPEG with the same metadata.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
        name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
        sizeBytes: fileSize ?? 0,
        readBytes: () => consumeTemporaryUri(uri),
      }));
    },
    computeSha256: async (bytes) =>
      bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource))),
    resizeImage,
    editImage: (bytes, { crop, rotation }) =>
      manipulateImage(bytes, EDIT_QUALITY, (context) => {
        if (crop)
          context.crop({ originX: crop.left, originY: crop.top, width: crop.width, height: crop.height });
        if (rotation !== 0) context.rotate(rotation);
      }),
  };
}
