import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolledValue } from '@/hooks/receiver/usePolledValue';
import { useServices } from '@/hooks/useServices';
import { Card, Row, Text } from '../ui';
import { SignalBars } from './SignalBars';
import { SkyPlot } from './SkyPlot';

export function SatellitesCard(): ReactElement {
  const { t } = useTranslation('receiver');
  const satellites = usePolledValue(useServices().receiver.getSatellites);
  const constellations = [...new Set(satellites.map(({ constellation }) => constellation))];
  if (satellites.length === 0) {
    return (
      <Card title={t('satellites.title')}>
        <Text variant="secondary" color="mutedText">
          {t('satellites.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <Card
      title={t('satellites.title')}
      actions={<Text variant="secondary">{t('satellites.count', { number: satellites.length })}</Text>}
    >
      <SkyPlot satellites={satellites} />
      <Text variant="caption" color="mutedText">
        {t('satellites.legend')}
      </Text>
      <Text variant="label" color="mutedText">
        {t('satellites.signalTitle')}
      </Text>
      <Row canWrap gap="lg" align="flex-start">
        {constellations.map((constellation) => (
          <SignalBars
            key={constellation}
            constellation={constellation}
            satellites={satellites.filter((satellite) => satellite.constellation === constellation)}
          />
        ))}
      </Row>
    </Card>
  );
}
