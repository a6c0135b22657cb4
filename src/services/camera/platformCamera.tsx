import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { AppError } from '@/domain/AppError';
import { consumeTemporaryUri } from '../media/platformBlobs';
import type { CameraDevice, ViewfinderProps } from './CameraDevice';

const JPEG_QUALITY = 0.9;

function Viewfinder({ ref, onReady, onUnavailable }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      try {
        const { uri } = await cameraRef.current!.takePictureAsync({
          quality: JPEG_QUALITY,
          // A browser's default is PNG.
          imageType: 'jpg',
          // iOS otherwise writes the file without its metadata.
          exif: true,
          // Android otherwise encodes the picture again and copies only the tags that it knows.
          skipProcessing: true,
        });
        return await consumeTemporaryUri(uri);
      } catch (cause) {
        throw new AppError('photos:captureFailed', {}, { cause });
      }
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      // iOS otherwise stores a landscape photo sideways when rotation is locked or the camera points down.
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}

export const platformCamera: CameraDevice = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Viewfinder,
};
