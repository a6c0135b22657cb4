import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';
import { REGION } from '@/types/region';
import { createAuthPersistence } from './authPersistence';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  /** For one-time queries. `firestore` would match each of their documents against every active listener. */
  firestoreLite: lite.Firestore;
  functions: Functions;
}

export function connectFirebase(options: FirebaseOptions): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence() }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    firestoreLite: lite.getFirestore(app),
    functions: getFunctions(app, REGION),
  };
}
