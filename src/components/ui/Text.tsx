import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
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
      lineBreakStrategyIOS="standard"
      {...props}
      style={[styles.text, textVariants[variant], { color: palette[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // By default a browser breaks Japanese between any two characters, also inside a word.
  text: Platform.select({ web: { wordBreak: 'auto-phrase', lineBreak: 'strict' } as TextStyle, default: {} }),
});
