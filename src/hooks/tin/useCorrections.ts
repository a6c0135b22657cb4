import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { refreshControl } from '@/domain/tin/heightCorrection';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';
import type { TinCorrection } from '@/types/records/tinCorrection';
import { useRecordLookup, useRecords } from '../records/useRecords';

const refreshCorrection = weakMapMemoize(
  (correction: TinCorrection, ...points: (SurveyPoint | undefined)[]): TinCorrection => ({
    ...correction,
    control_points: correction.control_points.map((control, index) => refreshControl(control, points[index])),
  }),
);

/**
 * The TIN corrections of `scope` with their controls as they are now: a member who revises a control point cannot
 * update a colleague's correction. Each keeps its identity until it or one of its control points changes.
 */
export function useCorrections(scope: RecordScope): TinCorrection[] {
  const corrections = useRecords('tin_corrections', scope);
  const findPoint = useRecordLookup('points');
  return useMemo(
    () =>
      corrections.map((correction) =>
        refreshCorrection(
          correction,
          ...correction.control_points.map(({ point_id }) => findPoint(point_id)),
        ),
      ),
    [corrections, findPoint],
  );
}
