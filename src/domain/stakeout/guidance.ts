import { MAX_NAME_LENGTH, type PlanePosition } from '@/types/primitives';
import type { StakeDesign, SurveyPointFields } from '@/types/records/surveyPoint';
import { computeOffset, computeStation } from '../geometry/directedLine';
import { computeBearing, computeDistance } from '../geometry/plane';
import { addScaledVector, computeDirection, roundPosition } from '../geometry/vector';
import { isSigmaAccepted } from '../measurement/acceptance';
import { getWorstStatus } from '../restoration/findings';
import { toMillimeters } from '../text/numbers';

/** Within this distance the pole is on the point, and a stake counts as correctly placed. */
export const STAKE_TOLERANCE_MM = 20;
/** Within this distance the target replaces the arrow. */
export const NEAR_DISTANCE_MM = 1_000;

export type Proximity = 'far' | 'near' | 'arrived';

/** From one position to another, on coordinates rounded to millimetres as they are displayed. */
export interface Displacement {
  northMm: number;
  eastMm: number;
  distanceMm: number;
}

export function computeDisplacement(from: PlanePosition, to: PlanePosition): Displacement {
  const northMm = toMillimeters(to.x) - toMillimeters(from.x);
  const eastMm = toMillimeters(to.y) - toMillimeters(from.y);
  return { northMm, eastMm, distanceMm: Math.round(Math.hypot(northMm, eastMm)) };
}

/** `position` minus `design` in millimetres; undefined unless both have a height. */
export function computeHeightErrorMm(design: { h?: number }, position: { h?: number }): number | undefined {
  return design.h === undefined || position.h === undefined
    ? undefined
    : toMillimeters(position.h) - toMillimeters(design.h);
}

/** `unreliable`: the stake's measurement fails the point acceptance rule, so its difference proves nothing. */
export type StakeJudgement = 'acceptable' | 'excessive' | 'unreliable';

export function judgeStake(design: PlanePosition, stake: SurveyPointFields): StakeJudgement {
  if (stake.fix !== 'fix' || !isSigmaAccepted(stake.sigma_h)) return 'unreliable';
  return computeDisplacement(design, stake).distanceMm <= STAKE_TOLERANCE_MM ? 'acceptable' : 'excessive';
}

/** How the pole has to move. */
export interface Guidance extends Displacement {
  /** Degrees clockwise from grid north. */
  bearing: number;
  proximity: Proximity;
}

function classifyProximity(distanceMm: number): Proximity {
  if (distanceMm <= STAKE_TOLERANCE_MM) return 'arrived';
  return distanceMm < NEAR_DISTANCE_MM ? 'near' : 'far';
}

export function computeGuidance(position: PlanePosition, target: PlanePosition): Guidance {
  const displacement = computeDisplacement(position, target);
  return {
    ...displacement,
    bearing: computeBearing(position, target),
    proximity: classifyProximity(displacement.distanceMm),
  };
}

/** Lengths are metres. */
export interface LinePosition {
  /** The nearest position on the line or its extension. */
  foot: PlanePosition;
  /** Along the line from its start. */
  station: number;
  /** Along the line to its end. */
  remainingLength: number;
  /** Positive to the right when facing the end. */
  offset: number;
}

export function locateOnLine(
  position: PlanePosition,
  start: PlanePosition,
  end: PlanePosition,
): LinePosition {
  const line = { origin: start, direction: computeDirection(start, end) };
  const station = computeStation(line, position);
  return {
    foot: addScaledVector(start, line.direction, station),
    station,
    remainingLength: computeDistance(start, end) - station,
    offset: computeOffset(line, position),
  };
}

const MIN_TICK_INTERVAL_MS = 250;
const MAX_TICK_INTERVAL_MS = 1_250;

/** Ticks quicken as the pole nears the point. Undefined for silence. */
export function computeTickIntervalMs({ proximity, distanceMm }: Guidance): number | undefined {
  if (proximity !== 'near') return undefined;
  return (
    MIN_TICK_INTERVAL_MS + ((MAX_TICK_INTERVAL_MS - MIN_TICK_INTERVAL_MS) * distanceMm) / NEAR_DISTANCE_MM
  );
}

/** The design of a stake on the line: the foot of `position`, named after its station, such as K1+5.20. */
export function buildLineDesign(position: PlanePosition, start: StakeDesign, end: StakeDesign): StakeDesign {
  const { foot, station } = locateOnLine(position, start, end);
  const stationText = `${station < 0 ? '-' : '+'}${Math.abs(station).toFixed(2)}`;
  return {
    name: start.name.slice(0, MAX_NAME_LENGTH - stationText.length) + stationText,
    ...roundPosition(foot),
    fit_status: getWorstStatus([start.fit_status, end.fit_status]),
  };
}
