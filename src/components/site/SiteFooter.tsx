import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { brandColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { MeasurementSummary } from '../measurement/MeasurementSummary';
import { AccuracyBadge } from '../receiver/AccuracyBadge';
import { Row } from '../ui';
import { SiteTabBar, type SiteTabBarProps } from './SiteTabBar';
import { useHasStackedBars } from './useHasStackedBars';

/** The tabs and the accuracy badge. The badge has space of its own, so it covers no control and none covers it. */
export function SiteFooter(tabBarProps: SiteTabBarProps): ReactElement {
  const styles = useStyles();
  const hasStackedBars = useHasStackedBars();
  // Above the keyboard of a small phone, a row of tabs would leave no room for the focused field.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.footer}>
      <Row style={styles.row}>
        {!hasStackedBars && <SiteTabBar {...tabBarProps} />}
        <Row isFlexible justify={hasStackedBars ? 'flex-start' : 'flex-end'}>
          <MeasurementSummary />
        </Row>
        <AccuracyBadge />
      </Row>
      {hasStackedBars && !isKeyboardVisible && <SiteTabBar {...tabBarProps} />}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  footer: { borderTopWidth: 2, borderColor: brandColors.navy, backgroundColor: palette.background },
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
