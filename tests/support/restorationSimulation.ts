import { computeDistance } from '@/domain/geometry/plane';
import { applyTransform } from '@/domain/restoration/helmert';
import { listMovedMarkerNames } from '@/domain/restoration/solution';
import { solveRestoration } from '@/domain/restoration/solveRestoration';
import type { PlanePosition } from '@/types/primitives';
import { DEFAULT_TOLERANCE_MM, type FitMethod } from '@/types/records/restorationJob';

const SQUARE_SIZE_METERS = 30;
const MIN_SEPARATION_METERS = 3;
const LOST_CORNER_COUNT = 3;
const MOVED_NAME = 'K0';

interface SimulationOptions {
  trialCount: number;
  /** Of one marker, in a random direction. */
  displacementMm?: number;
  scalePpm?: number;
  /** Standard deviation per axis of each measured position. */
  noiseMm?: number;
  pairCount?: number;
  method?: FitMethod;
  seed?: number;
}

/** Fractions of the trials. */
interface DetectionRates {
  onlyMoved: number;
  any: number;
}

interface SimulationResult {
  /** The moved-marker test. */
  named: DetectionRates;
  /** The baseline: each residual over the tolerance is flagged. */
  flagged: DetectionRates;
  passed: number;
  /** Fraction of the true corners inside their 95% radius. */
  coverage: number;
}

/** The Lehmer generator MINSTD; values are in (0, 1). */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function summarizeDetections(nameLists: string[][]): DetectionRates {
  return {
    onlyMoved: nameLists.filter((names) => names.join() === MOVED_NAME).length / nameLists.length,
    any: nameLists.filter((names) => names.length > 0).length / nameLists.length,
  };
}

/** Restores random plans: pairs at least 3 m apart in a 30 m square, under a random rotation. */
export function simulateRestorations(options: SimulationOptions): SimulationResult {
  const {
    trialCount,
    displacementMm = 0,
    scalePpm = 0,
    noiseMm = 7,
    pairCount = 5,
    method = 'helmert',
    seed = 1995,
  } = options;
  const random = createRandom(seed);
  const drawPosition = (): PlanePosition => ({
    x: random() * SQUARE_SIZE_METERS,
    y: random() * SQUARE_SIZE_METERS,
  });

  function displacePosition({ x, y }: PlanePosition, distance: number): PlanePosition {
    const angle = 2 * Math.PI * random();
    return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
  }

  const trials = Array.from({ length: trialCount }, () => {
    const positions: PlanePosition[] = [];
    while (positions.length < pairCount) {
      const candidate = drawPosition();
      if (positions.every((position) => computeDistance(position, candidate) >= MIN_SEPARATION_METERS))
        positions.push(candidate);
    }
    positions.push(...Array.from({ length: LOST_CORNER_COUNT }, drawPosition));
    const points = positions.map((position, index) => ({ name: `K${index}`, ...position }));
    const { x: a, y: b } = displacePosition({ x: 0, y: 0 }, 1 + scalePpm / 1e6);
    const truth = { a, b, tx: -35_000, ty: -8_000 };
    const pairs = points.slice(0, pairCount).map(({ name, ...recorded }) => {
      // Box–Muller: a Rayleigh distance in a uniform direction is normal on each axis.
      const noisy = displacePosition(
        applyTransform(truth, recorded),
        (noiseMm / 1000) * Math.sqrt(-2 * Math.log(random())),
      );
      const measured = displacePosition(noisy, name === MOVED_NAME ? displacementMm / 1000 : 0);
      return {
        recorded_id: name,
        measured_id: name,
        measured_name: name,
        recorded,
        measured,
        is_included: true,
      };
    });
    const solution = solveRestoration({
      plan: { points, rings: [] },
      pairs,
      method,
      toleranceMm: DEFAULT_TOLERANCE_MM,
    });
    return {
      namedMarkers: listMovedMarkerNames(solution),
      flaggedMarkers: solution.findings.find(({ code }) => code === 'excessive_residual')?.names ?? [],
      isPassed: solution.validation_status === 'passed',
      coveredCorners: solution.stakeout_points.filter(
        (corner) =>
          computeDistance(corner, applyTransform(truth, corner.recorded)) * 1000 <= corner.radius_mm,
      ),
    };
  });
  return {
    named: summarizeDetections(trials.map(({ namedMarkers }) => namedMarkers)),
    flagged: summarizeDetections(trials.map(({ flaggedMarkers }) => flaggedMarkers)),
    passed: trials.filter(({ isPassed }) => isPassed).length / trialCount,
    coverage:
      trials.flatMap(({ coveredCorners }) => coveredCorners).length / (trialCount * LOST_CORNER_COUNT),
  };
}
