import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { FirebaseConnection } from '@/services/firebase/firebaseConnection';
import { REGION } from '@/types/region';
import { createTestToken, EMULATOR_OPTIONS, routeToEmulators } from './emulatorClient';

export interface TestClient extends FirebaseConnection {
  close(): Promise<void>;
}

/** The client SDK on Node, for tests and benchmarks. It is signed out when `memberId` is undefined. */
export async function connectTestClient(memberId?: string): Promise<TestClient> {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const connection = routeToEmulators({
    auth: initializeAuth(app),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    firestoreLite: lite.getFirestore(app),
    functions: getFunctions(app, REGION),
  });
  if (memberId !== undefined) await signInWithCustomToken(connection.auth, createTestToken(memberId));
  return { ...connection, close: () => deleteApp(app) };
}
