import { useMemo } from 'react';
import { captureAppError } from '@/domain/captureAppError';
import { buildControlPairs, canBeControlPoint } from '@/domain/restoration/pairing';
import { solveRestoration } from '@/domain/restoration/solveRestoration';
import type { CoordinateSet } from '@/types/records/coordinateSet';
import type { ControlPair, RestorationSolution } from '@/types/records/restorationJob';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useSectionRecords } from '../records/useRecords';
import { type FitDraftAccess, useFitDraft } from './useFitDraft';

interface RestorationFit extends FitDraftAccess {
  /** The section's points that can be the measured half of a pair. */
  candidates: SurveyPoint[];
  pairs: ControlPair[];
  solution: RestorationSolution | undefined;
  /** Why there is no solution. */
  error: unknown;
}

/** Fits `plan` again whenever a choice, a point or the plan changes. */
export function useRestorationFit(plan: CoordinateSet): RestorationFit {
  const draftAccess = useFitDraft(plan.id);
  const { choices, method, toleranceMm } = draftAccess.draft;
  const points = useSectionRecords('points');
  const candidates = useMemo(() => points.filter(canBeControlPoint), [points]);
  const pairs = useMemo(
    () => buildControlPairs(plan.points, candidates, choices),
    [plan, candidates, choices],
  );
  const { value: solution, error } = useMemo(
    () => captureAppError(() => solveRestoration({ plan, pairs, method, toleranceMm })),
    [plan, pairs, method, toleranceMm],
  );
  return { ...draftAccess, candidates, pairs, solution, error };
}
