import { AppError } from '@/domain/AppError';
import { computeDisplacement } from '@/domain/stakeout/guidance';
import { STAKEOUT_TOOL_ID, type StakeoutSession, stakeoutSlice } from '@/store/stakeout/stakeoutSlice';
import type { StakeDesign } from '@/types/records/surveyPoint';
import { useMapTool } from '../map/useMapTool';
import { useShowSiteTab } from '../navigation/useAppNavigation';
import { useOpenSite } from '../site/useOpenSite';
import { useNotifications } from '../useNotifications';
import { useAppDispatch } from '../useStore';

/** Each function shows the map with the stakeout tool. `toStakeDesign` makes a design of a survey point. */
interface StakeoutStarter {
  /** Guides to the target at `activeIndex` first. Does nothing without that target. */
  stakePoints: (targets: StakeDesign[], activeIndex?: number) => void;
  stakeLine: (start: StakeDesign, end: StakeDesign) => void;
  /** Lets the user choose a point or a line on the map. */
  pickTarget: () => void;
}

/** Callable from any screen of the site. */
export function useStartStakeout(): StakeoutStarter {
  const dispatch = useAppDispatch();
  const { section } = useOpenSite();
  const { startTool, stopTool } = useMapTool();
  const { showError } = useNotifications();
  const showSiteTab = useShowSiteTab();

  function showTool(session?: Omit<StakeoutSession, 'sectionId'>): void {
    if (session) dispatch(stakeoutSlice.actions.startSession({ ...session, sectionId: section.id }));
    else stopTool();
    startTool(STAKEOUT_TOOL_ID);
    showSiteTab('Map');
  }

  return {
    stakePoints(targets, activeIndex = 0) {
      if (targets[activeIndex]) showTool({ mode: 'point', targets, activeIndex });
    },
    stakeLine(start, end) {
      if (computeDisplacement(start, end).distanceMm === 0)
        showError(new AppError('stakeout:coincidentEnds'));
      else showTool({ mode: 'line', targets: [start, end], activeIndex: 0 });
    },
    pickTarget: () => showTool(),
  };
}
