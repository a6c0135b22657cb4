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
import { DEFAULT_ACCURACY_CLASS } from '@/domain/parcel/tolerances';
import { compareNames } from '@/domain/text/search';
import type { AccuracyClass } from '@/types/records/lot';
import { useCoordinateSettings } from '../measurement/useCoordinateSettings';
import { useRecordLookup, useSectionRecords } from '../records/useRecords';

export interface SectionLot {
  feature: LotFeature;
  /** Absent when `error` says why the lot has no area. */
  survey?: LotSurvey;
  error?: AppError;
  /** The lots that were split from this one. */
  pieces: SectionLot[];
}

export function useAccuracyClass(): AccuracyClass {
  return useCoordinateSettings().settings.accuracy_class ?? DEFAULT_ACCURACY_CLASS;
}

/** The lots of the selected section, in order of lot number. */
export function useLots(): SectionLot[] {
  const features = useSectionRecords('features');
  const findPoint = useRecordLookup('points');
  const accuracyClass = useAccuracyClass();
  return useMemo(() => {
    const lots = features
      .filter(isLotFeature)
      .sort(
        (left, right) =>
          compareNames(left.lot.lot_number, right.lot.lot_number) || left.updated_at - right.updated_at,
      )
      .map((feature): SectionLot => {
        const { value, error } = captureAppError(() =>
          surveyLot(feature, resolveCorners(feature.vertex_ids, findPoint), accuracyClass),
        );
        return { feature, survey: value, error, pieces: [] };
      });
    const lotsById = new Map<string | undefined, SectionLot>(lots.map((lot) => [lot.feature.id, lot]));
    for (const lot of lots) lotsById.get(lot.feature.lot.parent_id)?.pieces.push(lot);
    return lots;
  }, [features, findPoint, accuracyClass]);
}
