import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PositionDifference } from '@/domain/measurement/positionDifference';
import { formatSigned } from '@/domain/text/numbers';
import { Column, Icon, Row, StatusChip, Text } from '../ui';

/** The verdict, and each axis against its tolerance. */
export function DifferenceSummary({ difference }: { difference: PositionDifference }): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <Column gap="xs" testID="position-difference">
      <StatusChip
        severity={difference.isWithinTolerance ? 'success' : 'danger'}
        label={t(difference.isWithinTolerance ? 'difference.within' : 'difference.over')}
      />
      {difference.axes.map(({ axis, differenceMm, toleranceMm, isWithinTolerance }) => (
        <Row key={axis} canWrap>
          <Text variant="label" style={styles.axis}>
            Δ{axis.toUpperCase()}
          </Text>
          <Text variant="numeric" color={isWithinTolerance ? 'text' : 'danger'} style={styles.value}>
            {formatSigned(differenceMm, 0)} mm
          </Text>
          <Icon
            name={isWithinTolerance ? 'check' : 'error'}
            size={20}
            color={isWithinTolerance ? 'success' : 'danger'}
          />
          <Text variant="secondary" color="mutedText">
            {t('difference.limit', { limit: toleranceMm })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { minWidth: 28 },
  value: { minWidth: 96, fontSize: 20, lineHeight: 28, textAlign: 'right' },
});
