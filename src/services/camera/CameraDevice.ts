import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface Shutter {
  /** Resolves to a JPEG with the camera's own EXIF, if it writes any. */
  takePicture(): Promise<Uint8Array>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady: () => void;
  /** The camera is missing or in use. */
  onUnavailable: () => void;
}

export interface CameraDevice {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
