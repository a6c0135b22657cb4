import type { ReactElement } from 'react';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { POINTS_LAYER_ID } from '@/services/map/PressRouter';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { PointTable } from '../../points/PointTable';
import { useAvailableTools } from '../useAvailableTools';

/** The point table beside the map. Pressing a row does what pressing that point on the map does. */
export function MapPointTable(): ReactElement {
  const points = useSectionRecords('points');
  const { pressRouter } = useMapHost();
  const { activeTool } = useAvailableTools();
  const { pointIds, selectPoints } = useMapSelection();

  function pressPoint({ id, x, y }: SurveyPoint): void {
    if (!activeTool) return selectPoints([id]);
    const hits = [{ layerId: POINTS_LAYER_ID, itemIds: [id] }];
    pressRouter.routeToTool({ type: 'press', position: { x, y }, hits, isAdditive: false });
  }

  return (
    <PointTable
      points={points}
      selectedIds={pointIds}
      onSelectionChange={selectPoints}
      onOpenPoint={pressPoint}
    />
  );
}
