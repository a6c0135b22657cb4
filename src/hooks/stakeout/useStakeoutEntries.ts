import { useMemo } from 'react';
import { buildSectionStakeoutList } from '@/domain/stakeout/sectionStakeoutList';
import { buildStakeoutEntries, type StakeoutEntry } from '@/domain/stakeout/stakeoutList';
import type { StakeDesign } from '@/types/records/surveyPoint';
import { useRecord, useSectionRecords } from '../records/useRecords';

export function useStakeoutEntries(designs: readonly StakeDesign[]): StakeoutEntry[] {
  const points = useSectionRecords('points');
  const photos = useSectionRecords('photos');
  return useMemo(() => buildStakeoutEntries(designs, points, photos), [designs, points, photos]);
}

export function useSectionStakeoutList(): StakeoutEntry[] {
  const jobs = useSectionRecords('restoration_jobs');
  const features = useSectionRecords('features');
  const points = useSectionRecords('points');
  const photos = useSectionRecords('photos');
  return useMemo(
    () => buildSectionStakeoutList({ jobs, features, points, photos }),
    [jobs, features, points, photos],
  );
}

/** The 95% radius of a restored corner, rounded up to whole millimetres. Undefined for any other design. */
export function useUncertaintyRadiusMm({ name, restoration_job_id }: StakeDesign): number | undefined {
  const corner = useRecord('restoration_jobs', restoration_job_id)?.stakeout_points.find(
    (point) => point.name === name,
  );
  return corner && Math.ceil(corner.radius_mm);
}
