import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import {
  createHeightCorrector,
  type HeightCorrector,
  listEffectiveCorrections,
} from '@/domain/tin/heightCorrection';
import { useSectionRecords } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { useCorrections } from '../tin/useCorrections';

const getCorrector = weakMapMemoize(createHeightCorrector);

/** Applies the TIN corrections that are in effect in the selected section. Its identity changes only with them. */
export function useHeightCorrector(): HeightCorrector {
  const corrections = useCorrections(useOpenSite().sectionScope);
  const points = useSectionRecords('points');
  return useMemo(() => getCorrector(...listEffectiveCorrections(corrections, points)), [corrections, points]);
}
