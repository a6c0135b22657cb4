import { platformCamera } from '@/services/camera/platformCamera';
import type { MediaDevices } from '@/services/media/mediaServices';
import { createDeviceMediaStore } from './deviceMediaStore';
import { simulatedCamera } from './simulatedCamera';

declare global {
  /** A browser test sets this before the app loads, to exercise expo-camera. */
  var hasPlatformCameraForTest: boolean | undefined;
}

export function createDevMediaDevices(): MediaDevices {
  return {
    mediaStore: createDeviceMediaStore(),
    camera: globalThis.hasPlatformCameraForTest ? platformCamera : simulatedCamera,
  };
}
