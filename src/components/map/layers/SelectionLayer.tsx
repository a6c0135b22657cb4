import { type ReactElement, useMemo } from 'react';
import type { ResolvedFeature } from '@/domain/features/featureGeometry';
import type { MapLayerContent } from '@/domain/map/layerContent';
import { useSelectedFeature, useSelectedPoints } from '@/hooks/map/useSelectedRecords';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { MapLayer } from '../MapLayer';

function highlightPoints(points: SurveyPoint[]): MapLayerContent {
  return { kind: 'markers', markers: points.map(({ id, x, y }) => ({ id, x, y, symbol: 'ring' })) };
}

function highlightFeature({ feature: { id, type }, points }: ResolvedFeature): MapLayerContent {
  if (type === 'tin') return highlightPoints(points);
  const positions = points.map(({ x, y }) => ({ x, y }));
  return { kind: 'shapes', shapes: [{ id, type, positions, color: 'selection', hasSideLengths: true }] };
}

export function SelectionLayer(): ReactElement {
  const points = useSelectedPoints();
  const feature = useSelectedFeature();
  const content = useMemo(
    () => (feature ? highlightFeature(feature) : highlightPoints(points)),
    [feature, points],
  );
  return (
    <MapLayer id="selection" content={content} level={content.kind === 'shapes' ? 'features' : 'overlay'} />
  );
}
