import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { MAIN_BUTTON_SIZE, useMapLayout } from '../mapLayout';

const MAX_RAIL_WIDTH = 240;

interface ToolRailFrameProps extends PropsWithChildren {
  /** The width of the panel between the map and the right edge of the parent view. */
  rightInset?: number;
  /** With less height available, the rail is hidden. */
  minHeight?: number;
  onHeightChange: (height: number) => void;
}

/** Stacks buttons along the right edge of the map, starting in its corner. Those that do not fit form further columns. */
export function ToolRailFrame({
  rightInset = 0,
  minHeight = MAIN_BUTTON_SIZE,
  onHeightChange,
  children,
}: ToolRailFrameProps): ReactElement {
  const { isHandheld, bottomInset, maxRailHeight } = useMapLayout();
  return (
    <View
      style={[
        styles.rail,
        { right: rightInset + spacing.sm, maxHeight: maxRailHeight },
        isHandheld ? { flexDirection: 'column-reverse', bottom: bottomInset + spacing.sm } : styles.top,
        maxRailHeight < minHeight && styles.hidden,
      ]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height + spacing.sm)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    width: MAX_RAIL_WIDTH,
    // With wrap-reverse, flex-start is the right edge.
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  top: { top: spacing.sm },
  hidden: { display: 'none' },
});
