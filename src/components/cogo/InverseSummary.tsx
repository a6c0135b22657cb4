import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeInverse } from '@/domain/cogo/constructions';
import { formatOptionalLength } from '@/domain/measurement/pointText';
import { formatDms } from '@/domain/text/angles';
import { formatSigned } from '@/domain/text/numbers';
import type { NamedPosition } from '@/types/primitives';
import { Row, Text } from '../ui';

export function InverseSummary({ from, to }: { from: NamedPosition; to: NamedPosition }): ReactElement {
  const { t } = useTranslation('points', { keyPrefix: 'cogo.inverse' });
  const { distance, bearing, heightDifference, slopeDistance } = computeInverse(from, to);
  const readouts = [
    [t('distance'), formatOptionalLength(distance)],
    [t('bearing'), bearing === undefined ? undefined : formatDms(bearing)],
    [
      t('heightDifference'),
      heightDifference === undefined ? undefined : `${formatSigned(heightDifference, 3)} m`,
    ],
    [t('slopeDistance'), formatOptionalLength(slopeDistance)],
  ];
  return (
    <>
      <Row canWrap testID="inverse-summary">
        {readouts.map(([label, value = '—']) => (
          <View key={label} style={styles.readout}>
            <Text variant="secondary" color="mutedText">
              {label}
            </Text>
            <Text selectable variant="numeric" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Row>
      <Text variant="caption" color="mutedText">
        {t('hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexBasis: '45%', flexGrow: 1 },
  value: { fontSize: 20, lineHeight: 28 },
});
