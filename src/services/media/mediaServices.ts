import type { AuthServices } from '../auth/authServices';
import type { CameraDevice } from '../camera/CameraDevice';
import type { CoreServices } from '../coreServices';
import { createTabCoordinator } from '../storage/platformTabs';
import type { SyncServices } from '../sync/syncServices';
import type { ImageService } from './ImageService';
import { MediaLibrary } from './MediaLibrary';
import { MediaOutbox } from './MediaOutbox';
import type { MediaStore } from './MediaStore';
import { createBlobStore, openTemporaryUri } from './platformBlobs';
import { createImageService } from './platformImages';

export interface MediaDevices {
  mediaStore: MediaStore;
  camera: CameraDevice;
}

export interface MediaServices {
  getMediaLibrary: (memberId: string) => MediaLibrary;
  images: ImageService;
  camera: CameraDevice;
}

/** Keeps one member's request from being sent with no credentials, or with those of the next member. */
function requireCredentials(store: MediaStore, waitForCredentials: () => Promise<void>): MediaStore {
  return {
    put: (path, bytes, options) => waitForCredentials().then(() => store.put(path, bytes, options)),
    getUrl: (path) => waitForCredentials().then(() => store.getUrl(path)),
    remove: (path) => waitForCredentials().then(() => store.remove(path)),
  };
}

export function createMediaServices(
  { storage, auth, outboxes }: CoreServices & AuthServices & SyncServices,
  devices: MediaDevices,
): MediaServices {
  const dependencies = {
    storage,
    tabs: createTabCoordinator(),
    unsentFiles: createBlobStore('unsent-media', 'durable'),
    cachedFiles: createBlobStore('cached-media', 'cache'),
    openTemporaryUri,
  };
  const outbox = new MediaOutbox((memberId) => {
    const mediaStore = requireCredentials(devices.mediaStore, () => auth.waitForCredentials(memberId));
    return new MediaLibrary(memberId, { ...dependencies, mediaStore });
  });
  outboxes.register(outbox);
  return { getMediaLibrary: outbox.getLibrary, images: createImageService(), camera: devices.camera };
}
