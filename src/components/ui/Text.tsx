import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, type TextVariant, textVariants } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[textVariants[variant], { color: palette[color] }, style]}
    />
  );
}
