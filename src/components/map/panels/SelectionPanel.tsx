import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { abbreviateList } from '@/domain/text/abbreviation';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useSelectedFeature, useSelectedPoints } from '@/hooks/map/useSelectedRecords';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { FeaturePanel } from '../../features/FeaturePanel';
import { PointDetails } from '../../points/PointDetails';
import { PointSelectionActions } from '../../points/PointSelectionActions';
import { Text } from '../../ui';
import { MapToolPanel } from '../MapToolPanel';

const MAX_LISTED_NAME_COUNT = 50;

function PointPanel({ point, onClose }: { point: SurveyPoint; onClose: () => void }): ReactElement {
  const { channel } = useMapHost();
  const { x, y } = point;
  useEffect(() => channel.moveCamera({ type: 'reveal', position: { x, y } }), [channel, x, y]);
  return (
    <MapToolPanel title={point.name} onClose={onClose} testID="point-panel">
      <PointDetails point={point} onDeleted={onClose} />
    </MapToolPanel>
  );
}

/** Details of the selected feature, point or points. */
export function SelectionPanel(): ReactElement | null {
  const { t } = useTranslation('map');
  const { isBoxSelecting, setBoxSelecting, clearSelection } = useMapSelection();
  const points = useSelectedPoints();
  const resolvedFeature = useSelectedFeature();

  function closePanel(): void {
    clearSelection();
    setBoxSelecting(false);
  }

  if (resolvedFeature)
    return (
      <FeaturePanel key={resolvedFeature.feature.id} resolvedFeature={resolvedFeature} onClose={closePanel} />
    );
  if (points.length === 0 && !isBoxSelecting) return null;
  if (points.length === 1 && !isBoxSelecting)
    return <PointPanel key={points[0].id} point={points[0]} onClose={closePanel} />;
  const names = abbreviateList(points, MAX_LISTED_NAME_COUNT, { formatItem: ({ name }) => name });
  return (
    <MapToolPanel
      title={t('selectedCount', { total: points.length })}
      onClose={closePanel}
      testID="selection-panel"
    >
      <Text variant="secondary" color="mutedText" numberOfLines={2}>
        {points.length > 0 ? names : t('boxSelectHint')}
      </Text>
      {points.length > 0 && <PointSelectionActions points={points} />}
    </MapToolPanel>
  );
}
