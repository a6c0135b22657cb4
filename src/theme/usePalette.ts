import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Palette, palettes } from './colors';

/** `navy` is for choosing and configuring; `content` follows the device's light or dark mode. */
export type Tone = 'content' | 'navy';

export const ToneContext = createContext<Tone>('content');

export function usePalette(): Palette {
  const tone = useContext(ToneContext);
  const colorScheme = useColorScheme();
  if (tone === 'navy') return palettes.navy;
  return colorScheme === 'dark' ? palettes.dark : palettes.light;
}

/** Returns a hook that gives the style sheet for the current palette. Each sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map(
    Object.values(palettes).map((palette) => [palette, StyleSheet.create(buildStyles(palette))]),
  );
  return function useStyles() {
    return stylesByPalette.get(usePalette())!;
  };
}
