import { useMemo } from 'react';
import { createHeightCorrector, type HeightCorrector } from '@/domain/tin/heightCorrection';
import { useSectionRecords } from '../records/useRecords';

/** Applies the TIN correction that is in effect in the selected section. */
export function useHeightCorrector(): HeightCorrector {
  const corrections = useSectionRecords('tin_corrections');
  const points = useSectionRecords('points');
  return useMemo(() => createHeightCorrector(corrections, points), [corrections, points]);
}
