import { useMemo } from 'react';
import type { AppError } from '@/domain/AppError';
import { captureAppError } from '@/domain/captureAppError';
import {
  isLotFeature,
  type LotFeature,
  type LotSurvey,
  resolveCorners,
  surveyLot,
} from '@/domain/parcel/lot';
import { createOutlineFinder, type RestoredOutline } from '@/domain/parcel/restoredLot';
import { DEFAULT_ACCURACY_CLASS } from '@/domain/parcel/tolerances';
import { compareNames } from '@/domain/text/search';
import type { AccuracyClass } from '@/types/records/lot';
import { useCoordinateSettings } from '../measurement/useCoordinateSettings';
import { useSectionRecords } from '../records/useRecords';
import { useOutdatedCheck, useRestorationIndex } from '../restoration/useRestorationIndex';

export interface SectionLot {
  feature: LotFeature;
  /** Absent when `error` says why the lot has no area. */
  survey?: LotSurvey;
  error?: AppError;
  /** The lots that were split from this one. */
  pieces: SectionLot[];
  /** Of a lot that was made of a restored outline. */
  source?: RestoredOutline;
  /** A corner of the lot or of its pieces is outdated. */
  isOutdated: boolean;
}

export function useAccuracyClass(): AccuracyClass {
  return useCoordinateSettings().settings.accuracy_class ?? DEFAULT_ACCURACY_CLASS;
}

/** The lots of the selected section, in order of lot number. */
export function useLots(): SectionLot[] {
  const features = useSectionRecords('features');
  const index = useRestorationIndex();
  const isOutdatedDesign = useOutdatedCheck();
  const accuracyClass = useAccuracyClass();
  return useMemo(() => {
    const findOutline = createOutlineFinder(index);
    const lots = features
      .filter(isLotFeature)
      .sort(
        (left, right) =>
          compareNames(left.lot.lot_number, right.lot.lot_number) || left.updated_at - right.updated_at,
      )
      .map((feature): SectionLot => {
        const { value, error } = captureAppError(() =>
          surveyLot(feature, resolveCorners(feature.vertex_ids, index.findPoint), accuracyClass),
        );
        const isOutdated = feature.vertex_ids.some((point_id) => isOutdatedDesign({ point_id }));
        return {
          feature,
          survey: value,
          error,
          pieces: [],
          source: value && findOutline(value.corners),
          isOutdated,
        };
      });
    const lotsById = new Map<string | undefined, SectionLot>(lots.map((lot) => [lot.feature.id, lot]));
    for (const lot of lots) {
      const parent = lotsById.get(lot.feature.lot.parent_id);
      if (!parent) continue;
      parent.pieces.push(lot);
      parent.isOutdated ||= lot.isOutdated;
    }
    return lots;
  }, [features, index, isOutdatedDesign, accuracyClass]);
}
