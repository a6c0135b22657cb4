import { connectFirebase, type FirebaseConnection } from '@/services/firebase/firebaseConnection';
import { EMULATOR_OPTIONS, routeToEmulators } from './emulatorClient';

export function connectEmulators(): FirebaseConnection {
  return routeToEmulators(connectFirebase(EMULATOR_OPTIONS));
}
