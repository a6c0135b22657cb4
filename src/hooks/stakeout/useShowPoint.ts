import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useMapCamera } from '../map/useMapCamera';
import { useMapSelection } from '../map/useMapSelection';
import { useMapTool } from '../map/useMapTool';
import { useShowSiteTab } from '../navigation/useAppNavigation';
import { STAKEOUT_TOOL_ID } from '@/store/stakeout/stakeoutSlice';

/** Returns a function that leaves any stakeout and shows a point with its details on the map. */
export function useShowPoint(): (point: SurveyPoint) => void {
  const { activeToolId, stopTool } = useMapTool();
  const { selectPoints } = useMapSelection();
  const { centerOn } = useMapCamera();
  const showSiteTab = useShowSiteTab();
  return (point) => {
    if (activeToolId === STAKEOUT_TOOL_ID) stopTool();
    selectPoints([point.id]);
    centerOn(point);
    showSiteTab('Map');
  };
}
