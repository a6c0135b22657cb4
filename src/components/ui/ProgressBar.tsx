import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clampValue } from '@/domain/math';
import { createStylesHook } from '@/theme/usePalette';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clampValue(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: palette.border,
  },
  fill: { height: '100%', backgroundColor: palette.accent },
}));
