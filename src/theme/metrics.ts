import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radii = { chip: 5, control: 8, dialog: 12 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 1.6;
export const CONTROL_HEIGHT = 48;
export const FLOATING_SHADOW = '0 2px 4px rgba(0, 0, 0, 0.25)';

/** Window widths from which the tablet and the PC layout apply. */
export const breakpoints = { tablet: 768, desktop: 1100 } as const;

/** Roboto Slab has no Japanese glyphs: use it for numbers and the wordmark. */
export const fontFamilies = { numeric: 'RobotoSlab_500Medium', numericBold: 'RobotoSlab_700Bold' } as const;

export const textVariants = {
  display: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  numeric: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.numeric, fontVariant: ['tabular-nums'] },
  numericLarge: {
    fontSize: 32,
    lineHeight: 40,
    fontFamily: fontFamilies.numericBold,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
