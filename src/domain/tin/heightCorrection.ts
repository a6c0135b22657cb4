import type { PlanePosition } from '@/types/primitives';
import type { PointFix, SurveyPoint, SurveyPointFields } from '@/types/records/surveyPoint';
import type { HeightControl, TinCorrection } from '@/types/records/tinCorrection';
import type { AppError } from '../AppError';
import { computeDistance } from '../geometry/plane';
import { roundToMillimeter } from '../text/numbers';
import { findSampleError } from './tinSurface';
import { createInterpolator, type Sample } from './triangulation';

export type MeasuredHeightPoint = SurveyPoint & { h: number };
type HeightFields = Pick<SurveyPointFields, 'tin_correction'> & { h: number };
type MeasuredPosition = PlanePosition & Pick<SurveyPointFields, 'reduction'>;

/** A new measurement of a control's mark scatters around it, and so mostly falls outside the triangles. */
const CONTROL_RADIUS_METERS = 0.1;

/** Typed, imported and computed heights are not measurements, so no correction applies to them. */
export function hasMeasuredHeight(point: SurveyPoint): point is MeasuredHeightPoint {
  return point.fix !== 'manual' && point.h !== undefined;
}

/** The height before any TIN correction. Heights and offsets are whole millimetres, so this is exact. */
export function getMeasuredHeight({ h, tin_correction }: HeightFields): number {
  return roundToMillimeter(h - (tin_correction?.offset ?? 0));
}

/** The known point of the shift that moved the height, if any. */
function getShiftName({ reduction }: MeasuredPosition): string | undefined {
  const correction = reduction?.epoch_correction;
  return correction?.method === 'known_point_shift' && correction.dh !== 0 ? correction.name : undefined;
}

/** A shift also removes the height error at its known point, so offsets found without it would remove that twice. */
export function hasShiftMismatch(position: MeasuredPosition, controls: readonly HeightControl[]): boolean {
  const shiftName = getShiftName(position);
  return controls.every(({ shift_name }) => shift_name !== shiftName);
}

/** The height of `point` under the TIN correction, if any, of `remeasurement`, which was taken at the same position. */
export function getComparableHeight(point: MeasuredHeightPoint, remeasurement: SurveyPoint): number {
  const { tin_correction: correction } = remeasurement;
  const hasSameCorrection = point.tin_correction?.correction_id === correction?.correction_id;
  return hasSameCorrection || getShiftName(point) !== getShiftName(remeasurement)
    ? point.h
    : roundToMillimeter(getMeasuredHeight(point) + (correction?.offset ?? 0));
}

export function buildHeightControl(point: MeasuredHeightPoint, knownHeight: number): HeightControl {
  const { id: point_id, name, x, y } = point;
  const h = roundToMillimeter(knownHeight);
  const offset = roundToMillimeter(h - getMeasuredHeight(point));
  return { point_id, name, x, y, h, offset, shift_name: getShiftName(point) };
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
export function createOffsetInterpolator(
  controls: readonly HeightControl[],
): (position: MeasuredPosition) => number | undefined {
  const samples = findControlError(controls) ? [] : toSamples(controls);
  const interpolate = createInterpolator(samples);
  return (position) => {
    if (hasShiftMismatch(position, controls)) return undefined;
    const offset =
      interpolate(position) ??
      samples.find((sample) => computeDistance(sample, position) <= CONTROL_RADIUS_METERS)?.value;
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
  /** Undefined outside the triangles, and when `hasShiftMismatch`. */
  offset: number | undefined;
  /** Present when the stored height differs from what the correction gives. */
  patch?: HeightFields;
}

/** A point without an offset loses this correction, and keeps any other. */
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
export type HeightCorrector = <Position extends MeasuredPosition & Partial<HeightFields & { fix: PointFix }>>(
  position: Position,
) => Position & Partial<HeightFields>;

type Correction = Pick<TinCorrection, 'id' | 'control_points' | 'is_reverted' | 'updated_at'>;

/** Those that are not reverted and that one of the section's `points` includes. The one saved last comes first. */
export function listEffectiveCorrections(
  corrections: readonly Correction[],
  points: readonly SurveyPoint[],
): Correction[] {
  return corrections
    .filter(({ is_reverted }) => !is_reverted)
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
    for (const { id, interpolateOffset } of interpolators) {
      const offset = interpolateOffset(position);
      if (offset !== undefined)
        return { ...position, ...buildHeightPatch({ h, tin_correction }, { correction_id: id, offset }) };
    }
    return tin_correction ? { ...position, ...buildHeightPatch({ h, tin_correction }) } : position;
  };
}
