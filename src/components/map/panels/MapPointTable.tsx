import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { POINTS_LAYER_ID } from '@/services/map/PressRouter';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { MANUAL_POINT_TOOL_ID } from '../../points/NewPointDialog';
import { PointTable } from '../../points/PointTable';
import { Button, EmptyState } from '../../ui';
import { useAvailableTools } from '../useAvailableTools';

/** The ways to a first point that need no receiver. */
function FirstPointActions(): ReactElement {
  const { t } = useTranslation(['points', 'cad']);
  const navigation = useAppNavigation();
  const { startTool } = useMapTool();
  return (
    <EmptyState icon="place" title={t('table.emptyTitle')} message={t('table.emptyMessage')}>
      <Button
        variant="secondary"
        icon="upload-file"
        label={t('cad:import.title')}
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        variant="text"
        icon="keyboard"
        label={t('addManually')}
        onPress={() => startTool(MANUAL_POINT_TOOL_ID)}
      />
    </EmptyState>
  );
}

/** The point table beside the map. Pressing a row does what pressing that point on the map does. */
export function MapPointTable(): ReactElement {
  const points = useSectionRecords('points');
  const { canEditSection } = useOpenSite();
  const { pressRouter } = useMapHost();
  const { activeTool } = useAvailableTools();
  const { pointIds, selectPoints } = useMapSelection();

  function pressPoint({ id, x, y }: SurveyPoint): void {
    if (!activeTool) return selectPoints([id]);
    const hits = [{ layerId: POINTS_LAYER_ID, itemIds: [id] }];
    pressRouter.routeToTool({ type: 'press', position: { x, y }, hits, isAdditive: false });
  }

  if (points.length === 0 && canEditSection) return <FirstPointActions />;
  return (
    <PointTable
      points={points}
      selectedIds={pointIds}
      onSelectionChange={selectPoints}
      onOpenPoint={pressPoint}
    />
  );
}
