import type { AuthServices } from '../auth/authServices';
import type { CoreServices } from '../coreServices';

export type SyncServices = object;

export function createSyncServices(dependencies: CoreServices & AuthServices): SyncServices {
  return {};
}
