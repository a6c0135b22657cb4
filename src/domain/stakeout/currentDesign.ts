import type { StakeDesign } from '@/types/records/surveyPoint';
import type { RestorationIndex } from '../restoration/RestorationIndex';
import { getComparableHeight, hasMeasuredHeight } from '../tin/heightCorrection';
import type { StakedPoint } from './stakeoutList';

/** The design that `stake` is judged against now. A measured design height is under the stake's TIN correction. */
export function resolveStakeDesign(stake: StakedPoint, index: RestorationIndex): StakeDesign {
  const design = index.findCurrentDesign(stake.design) ?? stake.design;
  const point = index.findPoint(design.point_id);
  return point && hasMeasuredHeight(point) ? { ...design, h: getComparableHeight(point, stake) } : design;
}
