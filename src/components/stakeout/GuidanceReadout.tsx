import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeConvergence } from '@/domain/geodesy/planeProjection';
import { meetsAcceptanceRule } from '@/domain/measurement/acceptance';
import type { Guidance } from '@/domain/stakeout/guidance';
import type { LivePosition } from '@/hooks/measurement/useLivePosition';
import { useHeading } from '@/hooks/receiver/useHeading';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useMapLayout } from '../map/mapLayout';
import { Column, Row, StatusChip, Text } from '../ui';
import { StakeoutDial } from './StakeoutDial';

const DIAL_SIZES = { phone: 104, landscape: 100, tablet: 144, desktop: 240 };
const MAX_METERS_WITH_DECIMALS = 1_000;

function AxisDifference({
  direction,
  millimeters,
}: {
  direction: 'north' | 'south' | 'east' | 'west';
  millimeters: number;
}): ReactElement {
  const { t } = useTranslation('stakeout');
  return (
    <Row gap="xs" align="baseline" canWrap>
      <Text variant="heading" style={styles.direction}>
        {t(`directions.${direction}`)}
      </Text>
      <Text variant="numericLarge">{Math.abs(millimeters)}</Text>
      <Text variant="secondary" color="mutedText">
        mm
      </Text>
    </Row>
  );
}

function formatDistance(distanceMm: number): string {
  const meters = distanceMm / 1000;
  return meters < MAX_METERS_WITH_DECIMALS ? `${meters.toFixed(2)} m` : `${(meters / 1000).toFixed(1)} km`;
}

/** How the pole has to move. A position that could not be stored without confirmation is never on target. */
export function GuidanceReadout({
  guidance,
  position,
}: {
  guidance: Guidance;
  position: LivePosition;
}): ReactElement {
  const { t } = useTranslation('stakeout');
  const { site } = useOpenSite();
  const { arrangement } = useMapLayout();
  const trueHeading = useHeading();
  const heading =
    trueHeading === undefined ? undefined : trueHeading - computeConvergence(site.plane_zone, position);
  const { proximity, northMm, eastMm, distanceMm, bearing } = guidance;
  const isAccurate = meetsAcceptanceRule(position.epoch);
  const isOnTarget = isAccurate && proximity === 'arrived';
  return (
    <Row gap="lg" justify="center" canWrap testID="stakeout-guidance">
      <StakeoutDial
        guidance={guidance}
        heading={heading}
        isOnTarget={isOnTarget}
        size={DIAL_SIZES[arrangement]}
      />
      <Column gap="none" style={styles.figures}>
        {proximity === 'far' ? (
          <>
            <Text variant="numericLarge">{formatDistance(distanceMm)}</Text>
            <Text>{t('bearing', { bearing: Math.round(bearing) % 360 })}</Text>
            <Text variant="caption" color="mutedText">
              {t(heading === undefined ? 'northUp' : 'headingUp')}
            </Text>
          </>
        ) : (
          <>
            <AxisDifference direction={northMm < 0 ? 'south' : 'north'} millimeters={northMm} />
            <AxisDifference direction={eastMm < 0 ? 'west' : 'east'} millimeters={eastMm} />
          </>
        )}
        {!isAccurate && <StatusChip severity="warning" label={t('lowAccuracy')} />}
        {isOnTarget && <StatusChip severity="success" label={t('arrived')} />}
        {isAccurate && proximity === 'near' && (
          <StatusChip severity="info" icon="adjust" label={t('remaining', { distance: distanceMm })} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, flexBasis: 140, maxWidth: 240 },
  direction: { flexGrow: 1 },
});
