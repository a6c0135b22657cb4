import { useWindowDimensions } from 'react-native';

/** A narrower window is a phone in portrait whose keyboard is open. */
const MIN_WIDTH = 560;
const MAX_HEIGHT = 480;

/** Whether the window is too short for stacked bars or a bottom card. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDTH && height <= MAX_HEIGHT;
}
