import { type Auth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { CredentialProvider } from './sessionService';

export function createFirebaseCredentials(auth: Auth): CredentialProvider {
  return {
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    signIn: async (customToken) => (await signInWithCustomToken(auth, customToken)).user.uid,
    signOut: () => signOut(auth),
  };
}
