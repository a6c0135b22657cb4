import { AppError } from '@/domain/AppError';

/** Awaits an `import()`. On the web that is a separate bundle, which needs a connection until it is cached. */
export async function loadBundle<Module>(pendingModule: Promise<Module>): Promise<Module> {
  try {
    return await pendingModule;
  } catch (cause) {
    throw new AppError('common:offline', {}, { cause });
  }
}
