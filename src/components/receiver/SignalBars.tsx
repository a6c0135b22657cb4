import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Constellation, Satellite } from '@/domain/gnss/satellites';
import { clampValue } from '@/domain/math';
import { brandColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/metrics';
import { Column, Row, Text } from '../ui';
import { CONSTELLATION_APPEARANCE, formatSatelliteName } from './constellationAppearance';

const BAR_HEIGHT = 36;
const MIN_SIGNAL_DB_HZ = 15;
const MAX_SIGNAL_DB_HZ = 55;

interface SignalBarsProps {
  constellation: Constellation;
  satellites: Satellite[];
}

function SignalBar({ satellite }: { satellite: Satellite }): ReactElement {
  const { constellation, signalDbHz, isUsed } = satellite;
  const { color } = CONSTELLATION_APPEARANCE[constellation];
  const fraction = ((signalDbHz ?? 0) - MIN_SIGNAL_DB_HZ) / (MAX_SIGNAL_DB_HZ - MIN_SIGNAL_DB_HZ);
  const height = BAR_HEIGHT * clampValue(fraction, 0, 1);
  return (
    <Column gap="none" align="center" style={styles.column}>
      <Text variant="caption" style={styles.number}>
        {signalDbHz?.toFixed(0) ?? '—'}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { height, borderColor: color }, isUsed && { backgroundColor: color }]} />
      </View>
      <Text variant="caption" color="mutedText" style={styles.number}>
        {formatSatelliteName(satellite)}
      </Text>
    </Column>
  );
}

/** The satellites of one constellation, each with the C/N0 of its strongest signal. */
export function SignalBars({ constellation, satellites }: SignalBarsProps): ReactElement {
  const { t } = useTranslation('receiver');
  const name = t(`constellation.${constellation}`);
  const trackedSatellites = satellites.filter(({ signalDbHz }) => signalDbHz !== undefined);
  const values = trackedSatellites
    .map((satellite) => `${formatSatelliteName(satellite)} ${satellite.signalDbHz}`)
    .join(', ');
  return (
    <Column gap="xs" style={styles.group} testID={`constellation-${constellation}`}>
      <Row canWrap>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="mutedText">
          {t('satellites.constellationCount', {
            visible: satellites.length,
            tracked: trackedSatellites.length,
          })}
        </Text>
      </Row>
      <Row
        accessible
        canWrap
        gap="xs"
        role="img"
        aria-label={t('satellites.signalSummary', { constellation: name, values })}
      >
        {satellites.map((satellite) => (
          <SignalBar key={satellite.number} satellite={satellite} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%' },
  column: { minWidth: 28 },
  number: { fontFamily: fontFamilies.numeric },
  track: {
    width: 18,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 2,
    backgroundColor: brandColors.navy,
  },
  bar: { borderWidth: 1, borderRadius: 2 },
});
