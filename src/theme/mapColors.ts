import type { MapColors } from '@/types/mapProtocol';
import { brandColors, type Palette, palettes } from './colors';

function deriveMapColors(
  palette: Palette,
  ownColors: Pick<MapColors, 'pipe' | 'minorGrid' | 'majorGrid' | 'background' | 'heightRamp'>,
): MapColors {
  const { text, mutedText, accent, success, warning, danger } = palette;
  const selection = brandColors.marker;
  return {
    ink: text,
    muted: mutedText,
    accent,
    success,
    warning,
    danger,
    selection,
    halo: palette.background,
    ...ownColors,
  };
}

/** The dark set is also used over satellite imagery. */
export const mapColors = {
  light: deriveMapColors(palettes.light, {
    background: '#F1F4F2',
    minorGrid: '#E5EBE9',
    majorGrid: '#CBD7D8',
    pipe: '#1F5FD0',
    heightRamp: ['#8FC7DE', '#A9DBC0', '#E4EBB0', '#F3CF94', '#DFA184'],
  }),
  dark: deriveMapColors(palettes.dark, {
    background: '#04121A',
    minorGrid: '#0B1F2A',
    majorGrid: '#1B3745',
    pipe: '#7FAEFF',
    heightRamp: ['#17506E', '#1C6660', '#55703C', '#836631', '#8F4F38'],
  }),
};
