import type { CoreServices } from '../coreServices';
import { createFirebaseCredentials } from './firebaseCredentials';
import { createSessionService, type SessionService } from './sessionService';

export interface AuthServices {
  auth: SessionService;
}

export function createAuthServices({ firebase, storage }: CoreServices): AuthServices {
  return { auth: createSessionService(storage, createFirebaseCredentials(firebase.auth)) };
}
