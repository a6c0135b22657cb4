import type { MapMarker, MapMesh, MapShape, PointLabel } from '@/types/mapContent';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { computeEnclosedArea, type ResolvedFeature } from '../features/featureGeometry';
import { formatArea } from '../features/featureText';
import { formatMeters } from '../text/numbers';
import { buildTinSurface } from '../tin/tinSurface';

/** An unchanged record keeps its map item, so a layer's diff compares identities instead of contents. */
function memoizeByIdentity<Source extends object, Item>(
  build: (source: Source) => Item,
): (source: Source) => Item {
  const items = new WeakMap<Source, Item>();
  return (source) => {
    if (!items.has(source)) items.set(source, build(source));
    return items.get(source)!;
  };
}

export function createMarkerBuilder(pointLabel: PointLabel): (point: SurveyPoint) => MapMarker {
  return memoizeByIdentity(({ id, x, y, h, kind, name }: SurveyPoint) => {
    const label = pointLabel === 'height' ? formatMeters(h) : name;
    return { id, x, y, symbol: kind, label: pointLabel === 'none' ? undefined : label };
  });
}

export const getFeatureShape = memoizeByIdentity(({ feature, points }: ResolvedFeature): MapShape => {
  const { id, type, name, lot, pipe_diameter_mm } = feature;
  const positions = points.map(({ x, y }) => ({ x, y }));
  if (type === 'pipe') {
    return { id, type, positions, color: 'pipe', label: pipe_diameter_mm ? `φ${pipe_diameter_mm}` : name };
  }
  if (type !== 'polygon') return { id, type: 'line', positions, width: 2, label: name };
  const area = computeEnclosedArea(positions);
  const areaLine = area === undefined ? '' : `\n${formatArea(area, lot?.land_category)}`;
  return {
    id,
    type,
    positions,
    width: 2,
    color: lot ? 'ink' : 'accent',
    fillOpacity: 0.07,
    label: (lot?.lot_number ?? name) + areaLine,
  };
});

export const getFeatureMesh = memoizeByIdentity(({ feature, points }: ResolvedFeature): MapMesh => ({
  id: feature.id,
  ...buildTinSurface(points),
}));
