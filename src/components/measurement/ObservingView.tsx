import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeScatter } from '@/domain/measurement/epochStatistics';
import { formatDeviations } from '@/domain/measurement/pointText';
import { formatMeters } from '@/domain/text/numbers';
import type { ObservingStep } from '@/services/measurement/MeasurementSession';
import { Banner, Column, ProgressBar, Row, StatusChip, Text } from '../ui';
import { ScatterPlot } from './ScatterPlot';

function PhaseBanner({ step: { averaging, latestEpoch } }: { step: ObservingStep }): ReactElement {
  const { t } = useTranslation(['measure', 'receiver']);
  if (averaging.phase === 'no_signal') {
    return (
      <Banner severity="danger" title={t('observing.noSignal')} message={t('observing.noSignalMessage')} />
    );
  }
  if (averaging.phase === 'below_limit' && latestEpoch) {
    const title = t('observing.belowLimit', {
      fix: t(`receiver:fix.${latestEpoch.status}`),
      sigma: formatMeters(latestEpoch.accuracy?.sigmaH),
    });
    return <Banner severity="danger" title={title} message={t('observing.belowLimitMessage')} />;
  }
  return <Banner severity="info" message={t('observing.holdStill')} />;
}

export function ObservingView({ step }: { step: ObservingStep }): ReactElement {
  const { t } = useTranslation(['measure', 'receiver', 'coordinates']);
  const { setNumber, antennaHeight, missingHeightReason, latestEpoch } = step;
  const { epochs, targetEpochCount, confirmedStatus, source } = step.averaging;
  const { scatter_h, scatter_v } = computeScatter(epochs);
  return (
    <>
      <PhaseBanner step={step} />
      <Row gap="md">
        <Column gap="none" isFlexible>
          <Text variant="secondary" color="mutedText">
            {t('observing.progress')}
          </Text>
          <Text variant="numericLarge" testID="epoch-count">
            {epochs.length} / {targetEpochCount}
          </Text>
          <Text variant="secondary" color="mutedText">
            {t('observing.scatter')}
          </Text>
          <Text variant="numeric">{formatDeviations(scatter_h, scatter_v)}</Text>
        </Column>
        <ScatterPlot epochs={epochs} />
      </Row>
      <ProgressBar label={t('observing.progress')} fraction={epochs.length / targetEpochCount} />
      <Row canWrap>
        {source === 'receiver' && (
          <StatusChip
            severity="info"
            icon="height"
            label={t('antenna.summary', { height: formatMeters(antennaHeight) })}
          />
        )}
        {setNumber !== undefined && (
          <StatusChip severity="info" icon="repeat" label={t('observing.set', { setNumber })} />
        )}
        {confirmedStatus && (
          <StatusChip
            severity="warning"
            label={t('observing.confirmed', { fix: t(`receiver:fix.${confirmedStatus}`) })}
          />
        )}
      </Row>
      {latestEpoch?.hasLowResolution && <Banner severity="warning" message={t('observing.lowResolution')} />}
      {missingHeightReason && (
        <Banner severity="warning" message={t(`coordinates:missingHeight.${missingHeightReason}`)} />
      )}
    </>
  );
}
