import type { NamedPosition, PlanePosition } from '@/types/primitives';
import { type ControlPair, type Finding, MIN_PAIR_COUNT } from '@/types/records/restorationJob';
import { FIT_STATUSES, type FitStatus } from '@/types/records/surveyPoint';
import { computeCentroid, computeDistance } from '../geometry/plane';
import {
  applyTransform,
  computeRms,
  computeScalePpm,
  exceedsTolerance,
  type Fit,
  fitTransform,
} from './helmert';
import { diagnoseMarkers } from './movedMarkers';
import { DETECTABLE_DISPLACEMENT_FACTOR, findUncheckedMarkers } from './sensitivity';

// In this module `pairs` are the included pairs, and `tolerance` is in metres.

const CLUSTER_DIAMETER_METERS = 1;

/**
 * The distance tolerance of class 甲2 on a 10 m side. A larger scale error is no survey error: the plan has another
 * unit, or the measured figure is only similar to it, as offset markers around a lot are.
 */
const MAX_SCALE_ERROR_PPM = 7_000;

/** Swapping X and Y must reduce the RMS by this factor to be reported. */
const SWAPPED_RMS_RATIO = 5;
/** Or, when both orders fit, move the plan from at least this far away to within 1% of that distance. */
const MIN_SWAPPED_SHIFT_METERS = 500;

/** The best overall result that each finding allows. */
export const FINDING_STATUSES: Record<Finding['code'], FitStatus> = {
  swapped_axes: 'failed',
  moved_marker: 'failed',
  ambiguous_marker: 'failed',
  excessive_residual: 'failed',
  clustered_pairs: 'unverified',
  two_pairs: 'unverified',
  weak_geometry: 'unverified',
  collinear_pairs: 'unverified',
  excessive_scale: 'unverified',
  scale_or_marker: 'passed',
  uniform_scale: 'passed',
  extrapolated: 'passed',
};

/** Undefined when `statuses` holds none. */
export function getWorstStatus(statuses: readonly (FitStatus | undefined)[]): FitStatus | undefined {
  return FIT_STATUSES.filter((status) => statuses.includes(status)).pop();
}

export function swapAxes<Position extends PlanePosition>(position: Position): Position {
  return { ...position, x: position.y, y: position.x };
}

function fitSwappedAxes(pairs: ControlPair[]): Fit {
  return fitTransform(
    pairs.map(({ recorded, measured }) => ({ recorded: swapAxes(recorded), measured })),
    'helmert',
  );
}

/** Swapped axes mirror the plan, which no rotation undoes. */
function hasSwappedAxes(pairs: ControlPair[], tolerance: number): boolean {
  const fit = fitTransform(pairs, 'helmert');
  const [rms, swappedRms] = [computeRms(fit), computeRms(fitSwappedAxes(pairs))];
  if (rms > SWAPPED_RMS_RATIO * Math.max(swappedRms, tolerance)) return true;

  // Pairs on one line fit their mirror image, but a plan in the site's own system still reveals the order.
  const recordedCentroid = computeCentroid(pairs.map(({ recorded }) => recorded));
  const shift = computeDistance(recordedCentroid, fit.centroid);
  const swappedShift = computeDistance(swapAxes(recordedCentroid), fit.centroid);
  return swappedRms <= tolerance && shift > MIN_SWAPPED_SHIFT_METERS && swappedShift < shift / 100;
}

function buildFinding(code: Finding['code'], pairs: ControlPair[] = [], indexes: number[] = []): Finding {
  return { code, names: indexes.map((index) => pairs[index].recorded_id) };
}

function isClustered(positions: PlanePosition[]): boolean {
  return positions.every((from) =>
    positions.every((to) => computeDistance(from, to) <= CLUSTER_DIAMETER_METERS),
  );
}

/** Moving a marker of `suspectIndexes` would explain the pairs as well as their scale error does. */
function inspectScale(pairs: ControlPair[], suspectIndexes: number[]): Finding[] {
  const finding = buildFinding(
    suspectIndexes.length === 0 ? 'uniform_scale' : 'scale_or_marker',
    pairs,
    suspectIndexes,
  );
  const scalePpm = computeScalePpm(fitTransform(pairs, 'helmert').transform);
  return Math.abs(scalePpm) > MAX_SCALE_ERROR_PPM ? [finding, buildFinding('excessive_scale')] : [finding];
}

/** What is wrong with the markers or the plan, whichever method is chosen. */
export function inspectMarkers(pairs: ControlPair[], tolerance: number): Finding[] {
  if (hasSwappedAxes(pairs, tolerance)) return [buildFinding('swapped_axes')];
  const diagnosis = diagnoseMarkers(pairs, tolerance);
  switch (diagnosis.kind) {
    case 'none':
      return [];
    case 'moved':
      return diagnosis.markers.map(({ index, distance }) => ({
        ...buildFinding('moved_marker', pairs, [index]),
        distance_mm: distance * 1000,
      }));
    case 'ambiguous':
      return [buildFinding('ambiguous_marker', pairs, diagnosis.indexes)];
    case 'scale':
      return inspectScale(pairs, diagnosis.indexes);
  }
}

/** Whether the mirror image of the plan fits the pairs too, and puts one of `lostPoints` elsewhere. */
function isMirrorAmbiguous(pairs: ControlPair[], lostPoints: NamedPosition[], tolerance: number): boolean {
  const [fit, swappedFit] = [fitTransform(pairs, 'helmert'), fitSwappedAxes(pairs)];
  if (Math.max(computeRms(fit), computeRms(swappedFit)) > tolerance) return false;
  return lostPoints.some((point) => {
    const mirrored = applyTransform(swappedFit.transform, swapAxes(point));
    const distance = computeDistance(applyTransform(fit.transform, point), mirrored);
    return distance > DETECTABLE_DISPLACEMENT_FACTOR * tolerance;
  });
}

/** What the arrangement of the pairs cannot reveal, whichever method is chosen. */
export function inspectLayout(
  pairs: ControlPair[],
  lostPoints: NamedPosition[],
  tolerance: number,
): Finding[] {
  const findings: Finding[] = [];
  if (isClustered(pairs.map(({ measured }) => measured))) findings.push(buildFinding('clustered_pairs'));
  if (pairs.length === MIN_PAIR_COUNT) findings.push(buildFinding('two_pairs'));
  else if (isMirrorAmbiguous(pairs, lostPoints, tolerance)) findings.push(buildFinding('collinear_pairs'));
  return findings;
}

/** The residuals of `fit` that exceed the tolerance or, without any, the markers that it does not check. */
export function inspectResiduals(pairs: ControlPair[], fit: Fit, tolerance: number): Finding[] {
  const flaggedIndexes = [...pairs.keys()].filter((index) =>
    exceedsTolerance(fit.residuals[index], tolerance),
  );
  if (flaggedIndexes.length > 0) return [buildFinding('excessive_residual', pairs, flaggedIndexes)];
  const uncheckedIndexes = pairs.length > MIN_PAIR_COUNT ? findUncheckedMarkers(fit, tolerance) : [];
  return uncheckedIndexes.length > 0 ? [buildFinding('weak_geometry', pairs, uncheckedIndexes)] : [];
}
