import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { type ReactElement, useCallback, useImperativeHandle, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { CameraDevice, ViewfinderProps } from '@/services/camera/CameraDevice';
import { resizeImage } from '@/services/media/resizeImage';
import { addCameraExif } from './addCameraExif';
import { drawMarkerScene } from './drawMarkerScene';

async function renderPicture(
  seed: number,
  isLandscape: boolean,
): Promise<{ bytes: Uint8Array; uri: string }> {
  const size = isLandscape ? { width: 1280, height: 960 } : { width: 960, height: 1280 };
  const bitmap = drawMarkerScene({ view: seed % 2 ? 'wide' : 'close', seed }, size).encodeBitmap();
  const bytes = addCameraExif((await resizeImage(bitmap, Infinity)).bytes);
  return { bytes, uri: `data:image/jpeg;base64,${fromByteArray(bytes)}` };
}

function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [seed, setSeed] = useState(0);
  const loadPicture = useCallback(() => renderPicture(seed, isLandscape), [seed, isLandscape]);
  const picture = useAsyncValue(loadPicture).value;
  useImperativeHandle(ref, () => ({
    async takePicture() {
      setSeed(seed + 1);
      return (picture ?? (await loadPicture())).bytes;
    },
  }));
  return (
    <Image source={picture?.uri} accessibilityLabel="" onLoad={onReady} style={StyleSheet.absoluteFill} />
  );
}

/** Shows a drawn scene, and another after each picture. */
export const simulatedCamera: CameraDevice = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  Viewfinder,
};
