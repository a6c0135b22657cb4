import type { AccuracyClass } from '@/types/records/lot';

/** The least that registration requires in urban areas. */
export const DEFAULT_ACCURACY_CLASS: AccuracyClass = 'ko2';

type Coefficients = [constant: number, factor: number];

/** 国土調査法施行令 別表第四, for numerical surveys. */
const CLASS_LIMITS: Record<AccuracyClass, { label: string; distance: Coefficients; area: Coefficients }> = {
  ko1: { label: '甲1', distance: [0.02, 0.003], area: [0.025, 0.003] },
  ko2: { label: '甲2', distance: [0.04, 0.01], area: [0.05, 0.01] },
  ko3: { label: '甲3', distance: [0.08, 0.02], area: [0.1, 0.02] },
  otsu1: { label: '乙1', distance: [0.13, 0.04], area: [0.1, 0.04] },
  otsu2: { label: '乙2', distance: [0.25, 0.07], area: [0.25, 0.07] },
  otsu3: { label: '乙3', distance: [0.5, 0.14], area: [0.5, 0.14] },
};

export function formatAccuracyClass(accuracyClass: AccuracyClass): string {
  return CLASS_LIMITS[accuracyClass].label;
}

/** In the unit of the compared values. */
export interface ToleranceCheck {
  /** Surveyed minus recorded. */
  difference: number;
  tolerance: number;
  isWithinTolerance: boolean;
}

const COMPARISON_EPSILON = 1e-9;

function buildCheck(difference: number, tolerance: number): ToleranceCheck {
  return { difference, tolerance, isWithinTolerance: Math.abs(difference) <= tolerance + COMPARISON_EPSILON };
}

/** 公差 = constant + factor·√S, for the recorded distance S in metres. */
export function checkDistance(
  recorded: number,
  surveyed: number,
  accuracyClass: AccuracyClass,
): ToleranceCheck {
  const [constant, factor] = CLASS_LIMITS[accuracyClass].distance;
  return buildCheck(surveyed - recorded, constant + factor * Math.sqrt(recorded));
}

/** 公差 = (constant + factor·F^¼)·√F, for the registered area F in m². */
export function checkArea(
  registered: number,
  surveyed: number,
  accuracyClass: AccuracyClass,
): ToleranceCheck {
  const [constant, factor] = CLASS_LIMITS[accuracyClass].area;
  return buildCheck(surveyed - registered, (constant + factor * registered ** 0.25) * Math.sqrt(registered));
}

/** Truncates, so that a difference beyond `tolerance` never prints as equal to it. */
export function formatTolerance(tolerance: number, decimalCount: number): string {
  const factor = 10 ** decimalCount;
  return (Math.floor((tolerance + COMPARISON_EPSILON) * factor) / factor).toFixed(decimalCount);
}
