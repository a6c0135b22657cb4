import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseConnection } from '@/services/firebase/firebaseConnection';
import { BACKEND_HOST, PORTS, PROJECT_ID } from './addresses';

export const EMULATOR_OPTIONS: FirebaseOptions = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function routeToEmulators(connection: FirebaseConnection): FirebaseConnection {
  connectAuthEmulator(connection.auth, `http://${BACKEND_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, BACKEND_HOST, PORTS.firestore);
  lite.connectFirestoreEmulator(connection.firestoreLite, BACKEND_HOST, PORTS.firestore);
  connectFunctionsEmulator(connection.functions, BACKEND_HOST, PORTS.functions);
  return connection;
}

/** An unsigned custom token, which only the Auth emulator accepts. */
export function createTestToken(memberId: string): string {
  return JSON.stringify({ uid: memberId, claims: { member_id: memberId } });
}
