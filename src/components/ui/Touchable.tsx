import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** In a browser a view is a DOM element, to which react-native-web forwards no `title` attribute. */
function setTooltip(view: View | null, text: string = ''): void {
  if (view && Platform.OS === 'web') (view as unknown as HTMLElement).title = text;
}

/** The base of every control: a full-size touch target that shows its pressed and disabled states. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      ref={(view) => setTooltip(view, props['aria-label'])}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
