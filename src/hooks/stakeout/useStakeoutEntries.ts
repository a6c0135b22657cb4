import { useMemo } from 'react';
import { computeDisplacement } from '@/domain/stakeout/guidance';
import { buildSectionStakeoutList } from '@/domain/stakeout/sectionStakeoutList';
import { buildStakeoutEntries, type StakeoutEntry } from '@/domain/stakeout/stakeoutList';
import type { StakeDesign } from '@/types/records/surveyPoint';
import { useRecord, useSectionRecords } from '../records/useRecords';
import { useRestorationIndex } from '../restoration/useRestorationIndex';

export function useStakeoutEntries(designs: readonly StakeDesign[]): StakeoutEntry[] {
  const points = useSectionRecords('points');
  const photos = useSectionRecords('photos');
  return useMemo(() => buildStakeoutEntries(designs, points, photos), [designs, points, photos]);
}

export function useSectionStakeoutList(): StakeoutEntry[] {
  const index = useRestorationIndex();
  const features = useSectionRecords('features');
  const photos = useSectionRecords('photos');
  return useMemo(() => buildSectionStakeoutList({ index, features, photos }), [index, features, photos]);
}

/** Undefined unless `design` is a corner of a job. `radiusMm` is its 95% radius, rounded up to whole millimetres. */
export function useJobCorner(
  design: StakeDesign,
): { planId: string; recordedName: string; radiusMm: number } | undefined {
  const job = useRecord('restoration_jobs', design.restoration_job_id);
  const corner = job?.stakeout_points.find((point) => computeDisplacement(point, design).distanceMm === 0);
  return (
    job &&
    corner && {
      planId: job.coordinate_set_id,
      recordedName: corner.name,
      radiusMm: Math.ceil(corner.radius_mm),
    }
  );
}
