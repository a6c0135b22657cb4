import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { isSigmaAccepted } from './acceptance';
import { comparePositions, compareSets, type PositionDifference } from './positionDifference';

/** Whether the user had to confirm the point's fix or σ. */
export function isBelowAcceptanceLimit({ fix, sigma_h }: SurveyPointFields): boolean {
  return fix !== 'manual' && (fix !== 'fix' || !isSigmaAccepted(sigma_h));
}

/** Measured minus known. Undefined unless the point is a check on a known point. */
export function compareWithCheckedPoint(point: SurveyPointFields): PositionDifference | undefined {
  return point.checked_point && comparePositions(point.checked_point, point, point.checked_point);
}

export function hasQualityWarning(point: SurveyPointFields): boolean {
  const differences = [point.sets && compareSets(point.sets), compareWithCheckedPoint(point)];
  return (
    isBelowAcceptanceLimit(point) ||
    point.quality?.has_low_resolution === true ||
    differences.some((difference) => difference?.isWithinTolerance === false)
  );
}
