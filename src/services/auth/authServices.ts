import type { CoreServices } from '../coreServices';

export type AuthServices = object;

export function createAuthServices(core: CoreServices): AuthServices {
  return {};
}
