import type { StakeDesign } from '@/types/records/surveyPoint';
import { useAppSelector } from '../useStore';

/** The design point that the user is being guided to. */
export function useStakeoutTarget(): StakeDesign | undefined {
  return useAppSelector(({ stakeout: { session } }) => session?.targets[session.activeIndex]);
}
