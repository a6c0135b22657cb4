import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSigma, getAccuracyReadout } from '@/domain/gnss/accuracyReadout';
import { formatTime } from '@/domain/text/dates';
import { useGnssSolution } from '@/hooks/receiver/useGnssSolution';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { brandColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { Banner, Card, Column, Icon, Row, Text } from '../ui';
import { FIX_APPEARANCE } from './fixAppearance';

function Readout({
  label,
  value = '—',
  isLarge,
}: {
  label: string;
  value?: string | number;
  isLarge?: boolean;
}): ReactElement {
  return (
    <Column accessible gap="none" style={styles.readout}>
      <Text variant="secondary" color="mutedText">
        {label}
      </Text>
      <Text variant={isLarge ? 'numericLarge' : 'numeric'}>{value}</Text>
    </Column>
  );
}

export function SolutionCard(): ReactElement {
  const { t } = useTranslation('receiver');
  const isConnected = useObservable(useServices().receiver.linkState).status === 'connected';
  const solution = useGnssSolution();
  const { status, sigmaH, sigmaV, basis, delay } = getAccuracyReadout(solution);
  const { color, icon } = FIX_APPEARANCE[status];
  const age = solution?.correctionAgeSeconds?.toFixed(1);
  const fixChip = (
    <Row gap="xs" style={[styles.fixChip, { backgroundColor: color }]}>
      <Icon name={icon} size={20} color={brandColors.navy} />
      <Text variant="heading" style={styles.fixLabel}>
        {t(`fix.${status}`)}
      </Text>
    </Row>
  );
  return (
    <Card title={t('solution.title')} actions={fixChip} testID="solution-card">
      {!solution && isConnected && <Banner severity="warning" message={t('solution.noGga')} />}
      {!solution && !isConnected && (
        <Text variant="secondary" color="mutedText">
          {t('solution.noSource')}
        </Text>
      )}
      {solution?.status === 'none' && <Banner severity="info" message={t('solution.noFix')} />}
      {solution?.hasSourceMismatch && <Banner severity="danger" message={t('solution.sourceMismatch')} />}
      {delay?.isExpired && <Banner severity="danger" message={t('solution.expired')} />}
      {delay?.isExpired === false && <Banner severity="warning" message={t('solution.delayed')} />}
      {solution?.hasLowResolution && (
        <Banner severity="warning" title={t('lowResolution.title')} message={t('lowResolution.message')} />
      )}
      {solution && (
        <Row canWrap align="flex-start">
          <Readout isLarge label={t('solution.horizontal')} value={formatSigma(sigmaH)} />
          <Readout isLarge label={t('solution.vertical')} value={formatSigma(sigmaV)} />
          <Readout label={t('solution.age')} value={age && `${age} s`} />
          <Readout label={t('solution.hdop')} value={solution.hdop?.toFixed(1)} />
          <Readout label={t('solution.satelliteCount')} value={solution.satelliteCount} />
          <Readout label={t('solution.time')} value={formatTime(solution.timestamp)} />
        </Row>
      )}
      {basis && (
        <Text variant="secondary" color="mutedText">
          {t(`solution.${basis}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fixChip: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.chip },
  fixLabel: { color: brandColors.navy },
  readout: { minWidth: '48%' },
});
