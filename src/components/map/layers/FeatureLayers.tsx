import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedFeature } from '@/domain/features/featureGeometry';
import type { MapLayerContent } from '@/domain/map/layerContent';
import { getFeatureMesh, getFeatureShape } from '@/domain/map/surveyContent';
import { useResolvedFeatures } from '@/hooks/features/useResolvedFeatures';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { FEATURE_TYPES, type FeatureType } from '@/types/records/feature';
import { MapLayer } from '../MapLayer';

export function getFeatureLayerId(type: FeatureType): string {
  return `features-${type}`;
}

function FeatureLayer({ type, features }: { type: FeatureType; features: ResolvedFeature[] }): ReactElement {
  const { t } = useTranslation('map');
  const { selectFeature } = useMapSelection();
  const content = useMemo((): MapLayerContent => {
    const layerFeatures = features.filter(({ feature }) => feature.type === type);
    return type === 'tin'
      ? { kind: 'triangles', meshes: layerFeatures.map(getFeatureMesh) }
      : { kind: 'shapes', shapes: layerFeatures.map(getFeatureShape) };
  }, [type, features]);
  return (
    <MapLayer
      id={getFeatureLayerId(type)}
      content={content}
      panelEntry={{ label: t(`layers.${type}`), hasOpacity: type === 'tin' }}
      isInExtent
      onPress={({ itemId }) => selectFeature(itemId)}
    />
  );
}

export function FeatureLayers(): ReactElement[] {
  const features = useResolvedFeatures();
  return FEATURE_TYPES.map((type) => <FeatureLayer key={type} type={type} features={features} />);
}
