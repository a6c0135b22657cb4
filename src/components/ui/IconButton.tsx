import type { ReactElement } from 'react';
import { CONTROL_HEIGHT, FLOATING_SHADOW, radii } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Icon, type IconColor, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: IconColor;
  /** Raised on a surface of its own, for use over the map or a picture. */
  isFloating?: boolean;
  isActive?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFloating,
  isActive,
  isDisabled,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const inactiveColor = isFloating && isDisabled ? 'inputBorder' : color;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      testID={testID}
      style={[
        styles.button,
        isFloating && styles.floating,
        isFloating && !isActive && styles.opaque,
        isActive && styles.active,
      ]}
    >
      <Icon name={icon} color={isActive ? 'onPrimary' : inactiveColor} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  floating: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
  // A picture would show through a disabled button, so only its icon is dimmed.
  opaque: { opacity: 1 },
  active: { backgroundColor: palette.primary },
}));
