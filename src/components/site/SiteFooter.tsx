import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { brandColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { MeasurementSummary } from '../measurement/MeasurementSummary';
import { AccuracyBadge } from '../receiver/AccuracyBadge';
import { Row } from '../ui';
import { SiteTabBar, type SiteTabBarProps } from './SiteTabBar';

/** The tabs and the accuracy badge. The badge has space of its own, so it covers no control and none covers it. */
export function SiteFooter(tabBarProps: SiteTabBarProps): ReactElement {
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.footer}>
      <Row style={styles.row}>
        {!isPhone && <SiteTabBar {...tabBarProps} />}
        <Row isFlexible justify={isPhone ? 'flex-start' : 'flex-end'}>
          <MeasurementSummary />
        </Row>
        <AccuracyBadge />
      </Row>
      {isPhone && <SiteTabBar {...tabBarProps} />}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  footer: { borderTopWidth: 2, borderColor: brandColors.navy, backgroundColor: palette.background },
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
