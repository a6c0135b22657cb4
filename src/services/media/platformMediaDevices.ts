import { platformCamera } from '../camera/platformCamera';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseConnection } from '../firebase/firebaseConnection';
import type { MediaDevices } from './mediaServices';
import { sendUpload } from './platformUpload';
import { createPresignedMediaStore } from './presignedMediaStore';

export function createPlatformMediaDevices(firebase: FirebaseConnection): MediaDevices {
  return {
    camera: platformCamera,
    mediaStore: createPresignedMediaStore((name, input) => callFunction(firebase, name, input), sendUpload),
  };
}
