import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { brandColors } from '@/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** In a browser a view is a DOM element, to which react-native-web forwards no `title` attribute. */
function setTooltip(view: View | null, text: string = ''): void {
  if (view && Platform.OS === 'web') (view as unknown as HTMLElement).title = text;
}

/** react-native-web presses only buttons with the space bar, not checkboxes, radios, switches or tabs. */
function pressOnSpaceKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** The base of every control: a full-size touch target that shows its hovered, pressed and disabled states. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpaceKey })}
      {...props}
      ref={(view) => setTooltip(view, props['aria-label'])}
      role={role}
      disabled={disabled}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        hovered && !disabled && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  // A translucent grey layer over the control's own fill shows on light and on dark colours.
  hovered: { backgroundImage: `linear-gradient(${brandColors.hover}, ${brandColors.hover})` } as ViewStyle,
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
