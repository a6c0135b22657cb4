import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'accent', fill: 'surface', border: 'accent' },
  danger: { content: 'danger', fill: 'dangerSurface', border: 'danger' },
  text: { content: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isFlexible,
  style,
  testID,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const colors = {
    backgroundColor: fill && palette[fill],
    borderColor: border ? palette[border] : 'transparent',
  };
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      testID={testID}
      style={[styles.button, colors, isFlexible && styles.flexible, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text color={content} style={[styles.label, isFlexible && !icon && !isBusy && styles.flexibleLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  flexible: { flexGrow: 1, minWidth: 120 },
  label: { fontWeight: '700', textAlign: 'center', flexShrink: 1 },
  // Gives short labels the same flex basis, so that 保存 is as wide as キャンセル.
  flexibleLabel: { minWidth: 86 },
});
