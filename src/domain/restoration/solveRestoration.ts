import type { PlanePosition } from '@/types/primitives';
import {
  type ControlPair,
  type Finding,
  type FitMethod,
  type FitSummary,
  MAX_PAIR_COUNT,
  MIN_PAIR_COUNT,
  type RestorationSolution,
} from '@/types/records/restorationJob';
import { AppError } from '../AppError';
import { computeDistance } from '../geometry/plane';
import { computeVectorLength, subtractVectors } from '../geometry/vector';
import {
  FINDING_STATUSES,
  getWorstStatus,
  inspectLayout,
  inspectMarkers,
  inspectResiduals,
} from './findings';
import { applyTransform, computeRms, type Fit, fitTransform } from './helmert';
import { listPlanOutlines, type Plan } from './plan';
import { DETECTABLE_DISPLACEMENT_FACTOR } from './sensitivity';
import { computeUncertaintyRadius } from './uncertainty';

export interface RestorationInput {
  plan: Plan;
  pairs: ControlPair[];
  method: FitMethod;
  toleranceMm: number;
}

const MIN_PAIR_SEPARATION_METERS = 0.0005;

function isCoincident(positions: PlanePosition[]): boolean {
  return positions.every((position) => computeDistance(positions[0], position) < MIN_PAIR_SEPARATION_METERS);
}

function selectIncludedPairs(pairs: ControlPair[]): ControlPair[] {
  if (pairs.length > MAX_PAIR_COUNT)
    throw new AppError('restoration:tooManyPairs', { limit: MAX_PAIR_COUNT });
  const included = pairs.filter((pair) => pair.is_included);
  if (included.length < MIN_PAIR_COUNT) throw new AppError('restoration:tooFewPairs');
  if (
    isCoincident(included.map((pair) => pair.recorded)) ||
    isCoincident(included.map((pair) => pair.measured))
  ) {
    throw new AppError('restoration:coincidentPairs');
  }
  return included;
}

/**
 * Fits the plan to the included pairs by both methods, judges each fit, and restores every other point of the
 * plan by `method`. Coordinates are not rounded. Throws AppError when the pairs define no transform.
 */
export function solveRestoration({
  plan,
  pairs,
  method,
  toleranceMm,
}: RestorationInput): RestorationSolution {
  const included = selectIncludedPairs(pairs);
  const tolerance = toleranceMm / 1000;
  const includedNames = new Set(included.map((pair) => pair.recorded_id));
  const lostPoints = plan.points.filter(({ name }) => !includedNames.has(name));
  const commonFindings = [
    ...inspectMarkers(included, tolerance),
    ...inspectLayout(included, lostPoints, tolerance),
  ];

  function assessMethod(fitMethod: FitMethod): { fit: Fit; findings: Finding[]; summary: FitSummary } {
    const fit = fitTransform(included, fitMethod);
    const findings = [...commonFindings, ...inspectResiduals(included, fit, tolerance)];
    const summary = {
      params: fit.transform,
      rms_mm: computeRms(fit) * 1000,
      max_residual_mm: Math.max(...fit.residuals.map(computeVectorLength)) * 1000,
      validation_status: getWorstStatus(findings.map(({ code }) => FINDING_STATUSES[code])) ?? 'passed',
    };
    return { fit, findings, summary };
  }

  const assessments = { helmert: assessMethod('helmert'), fixed_scale: assessMethod('fixed_scale') };
  const { fit, findings, summary } = assessments[method];
  const stakeoutPoints = lostPoints.map(({ name, x, y }) => {
    const position = applyTransform(fit.transform, { x, y });
    const radius = computeUncertaintyRadius(fit, position, tolerance);
    return { name, ...position, recorded: { x, y }, radius_mm: radius * 1000 };
  });
  const extrapolatedNames = stakeoutPoints
    .filter((point) => point.radius_mm > DETECTABLE_DISPLACEMENT_FACTOR * toleranceMm)
    .map(({ name }) => name);
  if (summary.validation_status === 'passed' && extrapolatedNames.length > 0) {
    findings.push({ code: 'extrapolated', names: extrapolatedNames });
  }

  return {
    ...summary,
    method,
    tolerance_mm: toleranceMm,
    control_pairs: pairs.map((pair) => ({
      ...pair,
      residual: subtractVectors(pair.measured, applyTransform(fit.transform, pair.recorded)),
    })),
    fits: { helmert: assessments.helmert.summary, fixed_scale: assessments.fixed_scale.summary },
    findings,
    stakeout_points: stakeoutPoints,
    rings: listPlanOutlines(plan).map(({ name, vertices }) => ({
      name,
      point_names: vertices.map((vertex) => vertex.name),
    })),
  };
}
