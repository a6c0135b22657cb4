import { useMemo } from 'react';
import { isObsoleteDesign } from '@/domain/restoration/solution';
import { toStakeDesign } from '@/domain/stakeout/stakeoutList';
import { type StakeoutSession, stakeoutSlice } from '@/store/stakeout/stakeoutSlice';
import { useHeightCorrector } from '../measurement/useHeightCorrector';
import { useRecordLookup } from '../records/useRecords';
import { useCurrentJobs } from '../restoration/useCurrentJobs';
import { useOpenSite } from '../site/useOpenSite';
import { useAppDispatch, useAppSelector } from '../useStore';

/**
 * The selected section's session. A target that is a survey point follows any correction of that point, and the
 * session ends when anyone supersedes or deletes the restoration of a target.
 */
export function useStakeoutSession(): {
  session: StakeoutSession | undefined;
  selectTarget: (index: number) => void;
} {
  const dispatch = useAppDispatch();
  const { section } = useOpenSite();
  const findPoint = useRecordLookup('points');
  const correctHeight = useHeightCorrector();
  const currentJobs = useCurrentJobs();
  const storedSession = useAppSelector((state) => state.stakeout.session);
  const session = useMemo(() => {
    if (storedSession?.sectionId !== section.id) return undefined;
    if (storedSession.targets.some((target) => isObsoleteDesign(target, currentJobs))) return undefined;
    const targets = storedSession.targets.map((target) => {
      const point = target.point_id === undefined ? undefined : findPoint(target.point_id);
      return point ? toStakeDesign(correctHeight(point)) : target;
    });
    return { ...storedSession, targets };
  }, [storedSession, section.id, currentJobs, findPoint, correctHeight]);
  return { session, selectTarget: (index) => void dispatch(stakeoutSlice.actions.selectTarget(index)) };
}
