import type { AuthServices } from '../auth/authServices';
import type { CoreServices } from '../coreServices';
import type { SyncServices } from '../sync/syncServices';

export type MediaDevices = object;

export type MediaServices = object;

export function createMediaServices(
  dependencies: CoreServices & AuthServices & SyncServices,
  devices: MediaDevices,
): MediaServices {
  return {};
}
