/** Colours that are the same in light and dark mode. The bright ones are legible on navy only. */
export const brandColors = {
  navy: '#023047',
  teal: '#219DBB',
  paleBlue: '#8DC9E5',
  orange: '#FA8400',
  amber: '#FFB603',
  yellow: '#FFE94D',
  green: '#00FF6C',
  red: '#FF7A70',
  grey: '#B4BFC5',
  marker: '#FF6B00',
  white: '#FFFFFF',
  hover: 'rgba(127, 159, 176, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.55)',
} as const;

/** Every text colour has a contrast of at least 4.5 on `background`, `surface` and its own `…Surface`. */
const light = {
  background: '#FAFAF8',
  surface: '#FFFFFF',
  mutedSurface: '#EFF1F0',
  border: '#DDE0E0',
  inputBorder: '#84919A',
  text: '#023047',
  mutedText: '#566770',
  primary: '#023047',
  onPrimary: '#FFFFFF',
  accent: '#0A6C84',
  accentSurface: '#E0F2F7',
  success: '#0B6E37',
  successSurface: '#E2F6E9',
  warning: '#8A5200',
  warningSurface: '#FFF3D6',
  danger: '#B71C1C',
  dangerSurface: '#FFEBEE',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const navy: Palette = {
  background: '#023047',
  surface: '#1B4559',
  mutedSurface: '#0F3A50',
  border: '#33586B',
  inputBorder: '#7F9FB0',
  text: '#FFFFFF',
  mutedText: '#A9D5EA',
  primary: '#4FC0DB',
  onPrimary: '#012233',
  accent: '#7AD4EA',
  accentSurface: '#0C4C66',
  success: '#5CF59D',
  successSurface: '#0B4A45',
  warning: '#FFC53D',
  warningSurface: '#43432B',
  danger: '#FFA8A1',
  dangerSurface: '#4B3345',
};

const dark: Palette = {
  ...navy,
  background: '#071821',
  surface: '#102936',
  mutedSurface: '#173443',
  border: '#284655',
  text: '#F1F6F8',
};

export const palettes = { light, dark, navy } as const;
