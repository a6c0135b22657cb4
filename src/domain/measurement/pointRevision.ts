import { roundToMillimeter } from '@/domain/text/numbers';
import type { ObservationSet } from '@/types/records/pointObservation';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { applyReduction, roundHeight, roundReducedPosition } from './reduction';

type Derivation = Required<Pick<SurveyPointFields, 'observation' | 'reduction'>>;
export type Observed<Point extends SurveyPointFields> = Point & Derivation;

/** Whether the point was measured by GNSS, and so can be recomputed. */
export function isObserved<Point extends SurveyPointFields>(point: Point): point is Observed<Point> {
  return point.observation !== undefined && point.reduction !== undefined;
}

/** Recomputes a point from its raw observation. Its sets move with it, and its TIN correction stays applied. */
export function recomputePoint<Point extends Observed<SurveyPointFields>>(
  point: Point,
  revision: Partial<Derivation>,
): Point {
  const { observation, reduction } = { ...point, ...revision };
  const before = roundReducedPosition(applyReduction(point.observation, point.reduction));
  const after = roundReducedPosition(applyReduction(observation, reduction));
  const moveSet = (set: ObservationSet): ObservationSet => ({
    ...set,
    x: roundToMillimeter(set.x + after.x - before.x),
    y: roundToMillimeter(set.y + after.y - before.y),
    h:
      set.h === undefined || before.h === undefined || after.h === undefined
        ? undefined
        : roundToMillimeter(set.h + after.h - before.h),
  });
  const { sets, tin_correction } = point;
  return {
    ...point,
    ...after,
    h: roundHeight(after.h === undefined ? undefined : after.h + (tin_correction?.offset ?? 0)),
    observation,
    reduction,
    sets: sets && { ...sets, first: moveSet(sets.first), second: moveSet(sets.second) },
  };
}

/** Unlike a point from the phone, it has an antenna height and depends on the frame. */
export function isReceiverPoint<Point extends SurveyPointFields>(point: Point): point is Observed<Point> {
  return isObserved(point) && point.observation.source === 'receiver';
}

export function correctAntennaHeight<Point extends Observed<SurveyPointFields>>(
  point: Point,
  antennaHeight: number,
): Point {
  return recomputePoint(point, { observation: { ...point.observation, antenna_height: antennaHeight } });
}
