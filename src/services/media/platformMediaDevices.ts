import type { FirebaseConnection } from '../firebase/firebaseConnection';
import type { MediaDevices } from './mediaServices';

export function createPlatformMediaDevices(firebase: FirebaseConnection): MediaDevices {
  return {};
}
