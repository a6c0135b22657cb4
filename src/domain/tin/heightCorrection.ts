import type { PlanePosition } from '@/types/primitives';
import type { PointFix, SurveyPoint, SurveyPointFields } from '@/types/records/surveyPoint';
import type { HeightControl, TinCorrection } from '@/types/records/tinCorrection';
import type { AppError } from '../AppError';
import { roundToMillimeter } from '../text/numbers';
import type { Interpolator } from './surfaceFaces';
import { findSampleError } from './tinSurface';
import { createInterpolator, type Sample } from './triangulation';

export type MeasuredHeightPoint = SurveyPoint & { h: number };
type HeightFields = Pick<SurveyPointFields, 'tin_correction'> & { h: number };

/** Typed, imported and computed heights are not measurements, so no correction applies to them. */
export function hasMeasuredHeight(point: SurveyPoint): point is MeasuredHeightPoint {
  return point.fix !== 'manual' && point.h !== undefined;
}

/** The height before any TIN correction. Heights and offsets are whole millimetres, so this is exact. */
export function getMeasuredHeight({ h, tin_correction }: HeightFields): number {
  return roundToMillimeter(h - (tin_correction?.offset ?? 0));
}

export function buildHeightControl(point: MeasuredHeightPoint, knownHeight: number): HeightControl {
  const { id: point_id, name, x, y } = point;
  const h = roundToMillimeter(knownHeight);
  return { point_id, name, x, y, h, offset: roundToMillimeter(h - getMeasuredHeight(point)) };
}

/** Follows a later change of a control's point, such as a corrected antenna height. A deleted point keeps its copy. */
export function refreshControl(control: HeightControl, point: SurveyPoint | undefined): HeightControl {
  return point && hasMeasuredHeight(point) ? buildHeightControl(point, control.h) : control;
}

function toSamples(controls: readonly HeightControl[]): (Sample & { name: string })[] {
  return controls.map(({ name, x, y, offset }) => ({ name, x, y, value: offset }));
}

export function findControlError(controls: readonly HeightControl[]): AppError | undefined {
  return findSampleError(toSamples(controls));
}

/** Gives whole millimetres. Controls that define no surface cover no position. */
export function createOffsetInterpolator(controls: readonly HeightControl[]): Interpolator {
  const interpolate = createInterpolator(findControlError(controls) ? [] : toSamples(controls));
  return (position) => {
    const offset = interpolate(position);
    return offset === undefined ? undefined : roundToMillimeter(offset);
  };
}

/** The fields that replace any earlier correction of `point`; without `correction`, its measured height. */
export function buildHeightPatch(
  point: HeightFields,
  correction?: HeightFields['tin_correction'],
): HeightFields {
  return {
    h: roundToMillimeter(getMeasuredHeight(point) + (correction?.offset ?? 0)),
    tin_correction: correction,
  };
}

export interface CorrectionRow {
  point: MeasuredHeightPoint;
  /** Undefined outside the triangles. */
  offset: number | undefined;
  /** Present when the stored height differs from what the correction gives. */
  patch?: HeightFields;
}

/** Outside the triangles a point loses this correction, and keeps any other. */
export function planCorrection(
  correctionId: string,
  controls: readonly HeightControl[],
  points: readonly SurveyPoint[],
): CorrectionRow[] {
  const interpolateOffset = createOffsetInterpolator(controls);
  return points.filter(hasMeasuredHeight).map((point) => {
    const offset = interpolateOffset(point);
    const appliedOffset =
      point.tin_correction?.correction_id === correctionId ? point.tin_correction.offset : undefined;
    if (offset === appliedOffset) return { point, offset };
    const correction = offset === undefined ? undefined : { correction_id: correctionId, offset };
    return { point, offset, patch: buildHeightPatch(point, correction) };
  });
}

/** Takes a live position, a new measurement or a stored point. A height that was not measured is returned as it is. */
export type HeightCorrector = <Position extends PlanePosition & Partial<HeightFields & { fix: PointFix }>>(
  position: Position,
) => Position & Partial<HeightFields>;

type Correction = Pick<TinCorrection, 'id' | 'control_points' | 'updated_at'>;

/** A correction is in effect while one of its section's `points` includes it. The one saved last comes first. */
export function listEffectiveCorrections(
  corrections: readonly Correction[],
  points: readonly SurveyPoint[],
): Correction[] {
  return corrections
    .filter(({ id }) => points.some(({ tin_correction }) => tin_correction?.correction_id === id))
    .sort((left, right) => right.updated_at - left.updated_at);
}

/** Brings measured heights onto one basis: that of the first of `corrections` that covers the position. */
export function createHeightCorrector(...corrections: Correction[]): HeightCorrector {
  const interpolators = corrections.map(({ id, control_points }) => ({
    id,
    interpolateOffset: createOffsetInterpolator(control_points),
  }));
  return (position) => {
    const { h, fix, tin_correction } = position;
    if (h === undefined || fix === 'manual') return position;
    const correction = interpolators
      .flatMap(({ id, interpolateOffset }) => {
        const offset = interpolateOffset(position);
        return offset === undefined ? [] : { correction_id: id, offset };
      })
      .at(0);
    return correction || tin_correction
      ? { ...position, ...buildHeightPatch({ h, tin_correction }, correction) }
      : position;
  };
}
