import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createMarkerBuilder } from '@/domain/map/surveyContent';
import { useLayerSettings } from '@/hooks/map/useLayerSettings';
import { useMapEvent } from '@/hooks/map/useMapEvent';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { usePreference } from '@/hooks/usePreference';
import { POINTS_LAYER_ID } from '@/services/map/PressRouter';
import { pointLabelPreference } from '@/store/map/mapPreferences';
import { MapLayer } from '../MapLayer';

/** The section's points, selectable by a press, a box or the keyboard. */
export function PointsLayer(): ReactElement {
  const { t } = useTranslation('map');
  const { channel } = useMapHost();
  const points = useSectionRecords('points');
  const [{ isHidden }] = useLayerSettings(POINTS_LAYER_ID);
  const { pointIds, isBoxSelecting, selectPoints, togglePoint } = useMapSelection();
  const [pointLabel] = usePreference(pointLabelPreference);
  const buildMarker = useMemo(() => createMarkerBuilder(pointLabel), [pointLabel]);
  const content = useMemo(
    () => ({ kind: 'markers', markers: points.map(buildMarker) }) as const,
    [points, buildMarker],
  );

  useEffect(() => channel.setState({ type: 'setBoxSelecting', isBoxSelecting }), [channel, isBoxSelecting]);
  useMapEvent('boxSelect', ({ bounds: { min_x, min_y, max_x, max_y } }) => {
    if (isHidden) return;
    const enclosedPoints = points.filter(({ x, y }) => x >= min_x && x <= max_x && y >= min_y && y <= max_y);
    selectPoints([...new Set([...pointIds, ...enclosedPoints.map(({ id }) => id)])]);
  });
  useMapShortcuts({ 'Ctrl+A': () => selectPoints(points.map(({ id }) => id)) });

  return (
    <MapLayer
      id={POINTS_LAYER_ID}
      content={content}
      panelEntry={{ label: t('layers.points') }}
      isInExtent
      onPress={({ itemIds: [id], isAdditive }) => (isAdditive ? togglePoint(id) : selectPoints([id]))}
    />
  );
}
