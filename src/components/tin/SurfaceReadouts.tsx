import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ResolvedFeature } from '@/domain/features/featureGeometry';
import { formatSigned, roundToMillimeter } from '@/domain/text/numbers';
import { createSurfaceComparer } from '@/domain/tin/surfaceDifference';
import { hasHeight } from '@/domain/tin/tinSurface';
import { useResolvedFeatures } from '@/hooks/features/useResolvedFeatures';
import { useLayerSettings } from '@/hooks/map/useLayerSettings';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useHeightCorrector } from '@/hooks/measurement/useHeightCorrector';
import { useLivePosition } from '@/hooks/measurement/useLivePosition';
import { getFeatureLayerId } from '../map/layers/FeatureLayers';
import { MapNotice } from '../map/MapNotice';
import { Text } from '../ui';

function SurfaceReadout({ feature, points }: ResolvedFeature): ReactElement | null {
  const { t } = useTranslation('tin');
  const { selectFeature } = useMapSelection();
  const correctHeight = useHeightCorrector();
  const position = useLivePosition();
  const hasLiveHeight = position !== undefined && hasHeight(position);
  // Indexing a large TIN is wasted work in the office, where there is no live height.
  const compareWithSurface = useMemo(
    () => (hasLiveHeight ? createSurfaceComparer(points.map(correctHeight)) : undefined),
    [hasLiveHeight, points, correctHeight],
  );
  const exactDifference = hasLiveHeight ? compareWithSurface?.(position) : undefined;
  if (exactDifference === undefined) return null;
  const difference = roundToMillimeter(exactDifference);
  return (
    <MapNotice
      icon={difference < 0 ? 'arrow-downward' : 'arrow-upward'}
      caption={t(difference < 0 ? 'below' : 'above', { name: feature.name })}
      onPress={() => selectFeature(feature.id)}
      testID="surface-readout"
    >
      <Text variant="numeric" style={styles.difference}>
        {formatSigned(difference, 3)} m
      </Text>
      {position?.epoch.status !== 'fix' && (
        <Text variant="caption" color="warning">
          {t('withoutFix')}
        </Text>
      )}
    </MapNotice>
  );
}

/** The height of the live position above or below each visible TIN that it is on. */
export function SurfaceReadouts(): ReactElement[] {
  const [{ isHidden }] = useLayerSettings(getFeatureLayerId('tin'));
  return useResolvedFeatures()
    .filter(({ feature }) => feature.type === 'tin' && !isHidden)
    .map((tin) => <SurfaceReadout key={tin.feature.id} {...tin} />);
}

const styles = StyleSheet.create({ difference: { fontSize: 22, lineHeight: 28 } });
