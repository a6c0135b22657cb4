import type { CoreServices } from '../coreServices';
import { createFirebaseCredentials } from './firebaseCredentials';
import { createSessionService, type SessionService } from './sessionService';
import { createSignInService, type SignInService } from './signInService';

export interface AuthServices {
  auth: SessionService;
  signIn: SignInService;
}

export function createAuthServices(core: CoreServices): AuthServices {
  const auth = createSessionService(core.storage, createFirebaseCredentials(core.firebase.auth));
  return { auth, signIn: createSignInService(core, auth) };
}
