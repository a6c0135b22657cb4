import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMeters } from '@/domain/text/numbers';
import { useAntennaHeight } from '@/hooks/measurement/useAntennaHeight';
import { useHasFrameProblem } from '@/hooks/measurement/useLivePosition';
import { useNextPoint } from '@/hooks/measurement/useNextPoint';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { spacing } from '@/theme/metrics';
import { Icon, Row, StatusChip, Text, Touchable } from '../ui';
import { NextPointDialog } from './NextPointDialog';

/** The footer has a fixed height; the dialog has the same values in scalable text. */
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

function NextPointButton(): ReactElement {
  const { t } = useTranslation('measure');
  const [nextPoint] = useNextPoint();
  const { antennaHeight } = useAntennaHeight();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasAntennaHeight = antennaHeight !== undefined;
  return (
    <>
      <Touchable testID="measurement-summary" onPress={() => setIsDialogOpen(true)} style={styles.summary}>
        <Row gap="xs">
          <Text {...LINE_PROPS} variant="caption" color="mutedText" style={styles.prefix}>
            {t('setup.next')}
          </Text>
          <Text {...LINE_PROPS} variant="heading" ellipsizeMode="head" style={styles.name}>
            {nextPoint.name}
          </Text>
          <Icon name="edit" size={16} color="accent" />
        </Row>
        <Text {...LINE_PROPS} variant="label" color={hasAntennaHeight ? 'text' : 'warning'}>
          {hasAntennaHeight
            ? t('antenna.summary', { height: formatMeters(antennaHeight) })
            : t('antenna.notSet')}
        </Text>
      </Touchable>
      {isDialogOpen && <NextPointDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

/** The footer's view of the next measurement, or the reason why there cannot be one. */
export function MeasurementSummary(): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const hasFrameProblem = useHasFrameProblem();
  if (hasFrameProblem) {
    return (
      <Touchable
        testID="frame-problem"
        onPress={() => navigation.navigate('CoordinateSettings')}
        style={styles.summary}
      >
        <Row gap="xs">
          <Icon name="warning" size={16} color="danger" />
          <Text {...LINE_PROPS} variant="label" color="danger" style={styles.name}>
            {t('setup.frameProblem')}
          </Text>
        </Row>
        <Text {...LINE_PROPS} variant="caption" color="mutedText">
          {t('setup.frameProblemDetail')}
        </Text>
      </Touchable>
    );
  }
  return canEditSection ? (
    <NextPointButton />
  ) : (
    <StatusChip severity="info" icon="visibility" label={t('common:roles.viewer')} />
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  prefix: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
