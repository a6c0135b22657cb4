import { weakMapMemoize } from '@reduxjs/toolkit';
import { createOutdatedCheck, type OutdatedCheck } from '@/domain/parcel/outdatedPoints';
import { RestorationIndex, type RestorationRecords } from '@/domain/restoration/RestorationIndex';
import { useSectionRecords } from '../records/useRecords';

// Each row of a list calls these hooks, so the results are shared between components.
const getIndex = weakMapMemoize(
  (
    jobs: RestorationRecords['jobs'],
    plans: RestorationRecords['plans'],
    points: RestorationRecords['points'],
  ) => new RestorationIndex({ jobs, plans, points }),
);
const getOutdatedCheck = weakMapMemoize(createOutdatedCheck);

/** Of the selected section. */
export function useRestorationIndex(): RestorationIndex {
  return getIndex(
    useSectionRecords('restoration_jobs'),
    useSectionRecords('coordinate_sets'),
    useSectionRecords('points'),
  );
}

/** Of the selected section. */
export function useOutdatedCheck(): OutdatedCheck {
  return getOutdatedCheck(useRestorationIndex(), useSectionRecords('features'));
}
