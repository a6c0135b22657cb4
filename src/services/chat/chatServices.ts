import type { AuthServices } from '../auth/authServices';
import type { CoreServices } from '../coreServices';
import type { MediaServices } from '../media/mediaServices';
import type { SyncServices } from '../sync/syncServices';

export type ChatServices = object;

export function createChatServices(
  dependencies: CoreServices & AuthServices & SyncServices & MediaServices,
): ChatServices {
  return {};
}
