import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, FLOATING_SHADOW, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Icon, type IconName, Text, Touchable } from '../ui';

interface MapNoticeProps extends PropsWithChildren {
  icon: IconName;
  caption: string;
  onPress: () => void;
  testID?: string;
}

/** A small card at the top of the map, between the rails. */
export function MapNotice({ icon, caption, onPress, testID, children }: MapNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} testID={testID} style={styles.notice}>
      <Icon name={icon} color="accent" />
      <View style={styles.text}>
        <Text variant="caption" color="mutedText" numberOfLines={2}>
          {caption}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
}));
