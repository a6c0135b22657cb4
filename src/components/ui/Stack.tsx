import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '@/theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...props
}: StackProps & { canWrap?: boolean }): ReactElement {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, canWrap && styles.wrapping, style]} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
