import { FIT_METHODS } from '@/types/records/restorationJob';
import { computeDistance } from '../geometry/plane';
import { computeVectorLength } from '../geometry/vector';
import { applyTransform, computeRms, type Fit, fitTransform, type PositionPair } from './helmert';

type MarkerDiagnosis =
  /** No marker stands out: the pairs agree, or no minority of them explains why they do not. */
  | { kind: 'none' }
  /** `distance` is metres from where the other pairs place the marker. */
  | { kind: 'moved'; markers: { index: number; distance: number }[] }
  /** A marker was moved, and the geometry cannot tell which of `indexes`. */
  | { kind: 'ambiguous'; indexes: number[] }
  /** A uniform scale error explains the pairs. Moving one of `indexes`, if any, would explain them as well. */
  | { kind: 'scale'; indexes: number[] };

// In units of tolerance². The tolerance is taken as 3σ per axis, so one unit is χ² = 9.
/** χ² = 18 with 2 degrees of freedom: about 0.01% false alarms per marker. */
const MARKER_PENALTY = 2;
/** χ² = 6.75 with 1 degree of freedom, the 1% level. Below MARKER_PENALTY, so a tie blames no marker. */
const SCALE_PENALTY = 0.75;
/** χ² = 4.5: the named marker is about ten times as likely as the next one. */
const AMBIGUITY_MARGIN = 0.5;

/** Sets of excluded pairs that are extended by one more pair in the next round. */
const BEAM_WIDTH = 4;
/** Among more pairs than this, a moved marker has little leverage and so one of the largest residuals. */
const MAX_CANDIDATE_COUNT = 8;

interface Hypothesis {
  /** Ascending. */
  excludedIndexes: number[];
  fit: Fit;
  /** Residual square sum of the remaining pairs, in units of tolerance². */
  misfit: number;
  cost: number;
}

function listRemainingIndexes(pairs: readonly PositionPair[], excludedIndexes: number[]): number[] {
  const excluded = new Set(excludedIndexes);
  return [...pairs.keys()].filter((index) => !excluded.has(index));
}

/** `excludedIndexes` with one more pair, for each of the remaining pairs with the largest residuals. */
function listExtensions(pairs: readonly PositionPair[], excludedIndexes: number[]): number[][] {
  const indexes = listRemainingIndexes(pairs, excludedIndexes);
  const { residuals } = fitTransform(
    indexes.map((index) => pairs[index]),
    'helmert',
  );
  return indexes
    .map((index, rank) => ({ index, residual: computeVectorLength(residuals[rank]) }))
    .sort((left, right) => right.residual - left.residual)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ index }) => [...excludedIndexes, index].sort((left, right) => left - right));
}

function evaluateExclusion(
  pairs: readonly PositionPair[],
  excludedIndexes: number[],
  tolerance: number,
): Hypothesis[] {
  const remainingPairs = listRemainingIndexes(pairs, excludedIndexes).map((index) => pairs[index]);
  return FIT_METHODS.flatMap((method) => {
    const fit = fitTransform(remainingPairs, method);
    // With little redundancy left, some subset fits by chance.
    if (fit.degreesOfFreedom < 2 * excludedIndexes.length - 1) return [];
    const misfit = fit.residualSquareSum / tolerance ** 2;
    const penalty = MARKER_PENALTY * excludedIndexes.length + (method === 'helmert' ? SCALE_PENALTY : 0);
    return { excludedIndexes, fit, misfit, cost: misfit + penalty };
  });
}

function removeDuplicateSets(indexSets: number[][]): number[][] {
  return [...new Map(indexSets.map((indexes) => [indexes.join(), indexes])).values()];
}

const compareCosts = (left: Hypothesis, right: Hypothesis): number => left.cost - right.cost;

/** In ascending order of cost. The remaining pairs are always a majority. */
function searchHypotheses(pairs: readonly PositionPair[], tolerance: number): Hypothesis[] {
  let round = evaluateExclusion(pairs, [], tolerance).sort(compareCosts);
  let hypotheses = round;
  for (let excludedCount = 1; 2 * excludedCount < pairs.length; excludedCount += 1) {
    if (MARKER_PENALTY * excludedCount > hypotheses[0].cost + MARKER_PENALTY) break;
    const parents = removeDuplicateSets(round.map(({ excludedIndexes }) => excludedIndexes));
    const extensions = parents.slice(0, BEAM_WIDTH).flatMap((parent) => listExtensions(pairs, parent));
    round = removeDuplicateSets(extensions)
      .flatMap((indexes) => evaluateExclusion(pairs, indexes, tolerance))
      .sort(compareCosts);
    // Two markers that moved together can mask each other in the first round.
    if (excludedCount > 1 && round[0].cost >= hypotheses[0].cost) break;
    hypotheses = [...hypotheses, ...round].sort(compareCosts);
  }
  return hypotheses;
}

function collectIndexes(hypotheses: Hypothesis[]): number[] {
  const indexes = new Set(hypotheses.flatMap(({ excludedIndexes }) => excludedIndexes));
  return [...indexes].sort((left, right) => left - right);
}

/**
 * Finds moved markers by refitting without each pair in turn, because one fit spreads a marker's error over all
 * residuals. Each hypothesis (excluded pairs, scale fixed or free) costs its misfit plus a penalty for each
 * assumption, and the cheapest wins. `tolerance` is in metres.
 */
export function diagnoseMarkers(pairs: readonly PositionPair[], tolerance: number): MarkerDiagnosis {
  const hypotheses = searchHypotheses(pairs, tolerance);
  const [best] = hypotheses;
  if (computeRms(best.fit) > tolerance) return { kind: 'none' };

  if (best.excludedIndexes.length === 0) {
    if (best.fit.method === 'fixed_scale') return { kind: 'none' };
    if (best.fit.degreesOfFreedom === 0) return { kind: 'scale', indexes: [...pairs.keys()] };
    const alternatives = hypotheses.filter(
      ({ excludedIndexes, fit, misfit }) =>
        excludedIndexes.length === 1 &&
        fit.method === 'fixed_scale' &&
        misfit < best.misfit + AMBIGUITY_MARGIN,
    );
    return { kind: 'scale', indexes: collectIndexes(alternatives) };
  }

  const tiedHypotheses = hypotheses.filter(
    ({ excludedIndexes, cost }) =>
      excludedIndexes.length === best.excludedIndexes.length && cost < best.cost + AMBIGUITY_MARGIN,
  );
  const suspectIndexes = collectIndexes(tiedHypotheses);
  if (suspectIndexes.length > best.excludedIndexes.length)
    return { kind: 'ambiguous', indexes: suspectIndexes };

  const markers = suspectIndexes.map((index) => {
    const { recorded, measured } = pairs[index];
    return { index, distance: computeDistance(applyTransform(best.fit.transform, recorded), measured) };
  });
  return { kind: 'moved', markers };
}
