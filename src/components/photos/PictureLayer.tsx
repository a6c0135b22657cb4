import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Decorative: the control or view around it carries the accessible name. Keeps its full resolution for zooming. */
export function PictureLayer({ uri }: { uri: string | undefined }): ReactElement | null {
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="cover"
      allowDownscaling={false}
      cachePolicy="none"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
