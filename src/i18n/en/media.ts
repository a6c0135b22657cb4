import type { media as japanese } from '../ja/media';

export const media: typeof japanese = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  upload: { queued: 'Waiting to upload', progress: 'Uploading {{percent}}%', failed: 'upload failed, retry' },
  errors: {
    fileTooLarge: 'The file is too large. The limit is {{limit}} MB.',
    localFileMissing: 'The file to upload is no longer on this device. Add it again.',
    notUploaded: 'The file has not arrived yet. It appears once the device that added it has uploaded it.',
    refused: 'You do not have access to this file. Ask your administrator.',
    unreachable: 'The file storage cannot be reached. Check your connection.',
    unreadableImage: 'The image cannot be read. It is damaged or in an unsupported format.',
    uploadFailed: 'upload failed, retry',
  },
};
