import type { PlanePosition } from '@/types/primitives';
import type { Feature } from '@/types/records/feature';
import type { AccuracyClass, Lot } from '@/types/records/lot';
import type { FitStatus, SurveyPoint } from '@/types/records/surveyPoint';
import { AppError } from '../AppError';
import { computeDistance } from '../geometry/plane';
import { isSelfIntersecting, listRingSides } from '../geometry/ring';
import { roundPosition } from '../geometry/vector';
import { getWorstStatus } from '../restoration/findings';
import { roundToMillimeter } from '../text/numbers';
import { computeLegalArea, computeRingArea } from './area';
import { checkArea, checkDistance, type ToleranceCheck } from './tolerances';

/** The 23 地目 of 不動産登記規則 第99条, the common ones first. */
export const LAND_CATEGORIES = (
  '宅地 田 畑 山林 雑種地 公衆用道路 原野 用悪水路 学校用地 鉄道用地 塩田 鉱泉地 ' +
  '池沼 牧場 墓地 境内地 運河用地 水道用地 ため池 堤 井溝 保安林 公園'
).split(' ');

export type LotFeature = Feature & { lot: Lot };

export function isLotFeature(feature: Feature): feature is LotFeature {
  return feature.type === 'polygon' && feature.lot !== undefined;
}

export function assertSimpleRing(ring: readonly PlanePosition[]): void {
  if (ring.length < 3) throw new AppError('parcel:tooFewCorners');
  if (isSelfIntersecting(ring)) throw new AppError('parcel:selfIntersecting');
}

/** The distance between coordinates as a sheet prints them, so that a reader can reproduce it. */
export function computeSideLength(from: PlanePosition, to: PlanePosition): number {
  return roundToMillimeter(computeDistance(roundPosition(from), roundPosition(to)));
}

export interface LotSide {
  from: SurveyPoint;
  to: SurveyPoint;
  length: number;
  recordedLength?: number;
  check?: ToleranceCheck;
}

export function formatSideName({ from, to }: LotSide): string {
  return `${from.name}–${to.name}`;
}

/** A lot with its corners, area and tolerance checks. */
export interface LotSurvey {
  feature: LotFeature;
  corners: SurveyPoint[];
  /** In m², not truncated. */
  area: number;
  accuracyClass: AccuracyClass;
  /** Absent without a registered area. */
  areaCheck?: ToleranceCheck;
  sides: LotSide[];
  /** The worst result among the restorations that its corners come from. */
  fitStatus?: FitStatus;
}

type RecordedSide = NonNullable<Lot['recorded_sides']>[number];

function isSameSide({ from_id, to_id }: RecordedSide, { from, to }: Pick<LotSide, 'from' | 'to'>): boolean {
  return (from_id === from.id && to_id === to.id) || (from_id === to.id && to_id === from.id);
}

/** The result of the restoration that `point` was computed or staked from, if any. */
export function getPointFitStatus(point: SurveyPoint): FitStatus | undefined {
  return point.fit_status ?? point.design?.fit_status;
}

/** Throws AppError when a corner is missing or the ring intersects itself. */
export function resolveCorners(
  vertexIds: readonly string[],
  findPoint: (id: string) => SurveyPoint | undefined,
): SurveyPoint[] {
  const corners = vertexIds.flatMap((id) => findPoint(id) ?? []);
  if (corners.length < vertexIds.length) throw new AppError('parcel:missingCorner');
  assertSimpleRing(corners);
  return corners;
}

export function surveyLot(
  feature: LotFeature,
  corners: SurveyPoint[],
  accuracyClass: AccuracyClass,
): LotSurvey {
  const { land_category, registered_area, recorded_sides = [] } = feature.lot;
  const sides = listRingSides(corners).map(([from, to]) => {
    const length = computeSideLength(from, to);
    const recordedLength = recorded_sides.find((side) => isSameSide(side, { from, to }))?.length;
    const check =
      recordedLength === undefined ? undefined : checkDistance(recordedLength, length, accuracyClass);
    return { from, to, length, recordedLength, check };
  });
  const legalArea = computeLegalArea(corners, land_category);
  return {
    feature,
    corners,
    area: computeRingArea(corners),
    accuracyClass,
    areaCheck:
      registered_area === undefined ? undefined : checkArea(registered_area, legalArea, accuracyClass),
    sides,
    fitStatus: getWorstStatus(corners.map(getPointFitStatus)),
  };
}

/** An undefined `length` removes the side's recorded length. */
export function setRecordedLength(lot: Lot, side: LotSide, length: number | undefined): Lot {
  const otherSides = (lot.recorded_sides ?? []).filter((recordedSide) => !isSameSide(recordedSide, side));
  const newSides = length === undefined ? [] : [{ from_id: side.from.id, to_id: side.to.id, length }];
  return { ...lot, recorded_sides: [...otherSides, ...newSides] };
}
