import { deriveUnusedName } from '@/domain/measurement/pointNames';
import { markerTypePreference } from '@/store/stakeout/markerTypePreference';
import type { MarkerType, StakeDesign, SurveyPointFields } from '@/types/records/surveyPoint';
import { useMeasurePoint } from '../measurement/useMeasurePoint';
import { useRestorationIndex } from '../restoration/useRestorationIndex';
import { useOpenSite } from '../site/useOpenSite';
import { usePreference } from '../usePreference';

const STAKED_SUFFIX = 'S';

export function useStakeMarkerType(): [MarkerType | undefined, (markerType: MarkerType | undefined) => void] {
  return usePreference(markerTypePreference, useOpenSite().site.id);
}

/** Returns a function that measures a stake and links it to `design`. It resolves to undefined when nothing was saved. */
export function useRecordStake(): (design: StakeDesign) => Promise<SurveyPointFields | undefined> {
  const { usedNames } = useRestorationIndex();
  const [markerType] = useStakeMarkerType();
  const measurePoint = useMeasurePoint();
  return (design) =>
    measurePoint({
      name: deriveUnusedName(design.name, STAKED_SUFFIX, usedNames),
      kind: 'staked',
      marker_type: markerType,
      design,
    });
}
