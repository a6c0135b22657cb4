import type { RestorationSolution } from '@/types/records/restorationJob';
import type { Side } from '../geometry/ring';
import { computeRingArea, formatLegalArea } from '../parcel/area';
import type { LotSurvey } from '../parcel/lot';
import type { NamedSubdivision } from '../parcel/lotChanges';
import { formatLotNumber } from '../parcel/lotNumbers';
import { exceedsTolerance } from '../restoration/helmert';
import { listPlanOutlines, type Plan } from '../restoration/plan';
import { listMovedMarkerNames, listRestoredOutlines } from '../restoration/solution';
import type { Sketch } from './sketch';

export function buildPlanSketch(plan: Plan): Sketch {
  const outlines = listPlanOutlines(plan);
  return {
    outlines: outlines.map(({ name, vertices }) => ({
      vertices,
      fill: 'accent',
      labels: [...(outlines.length > 1 ? [name] : []), `${formatLegalArea(computeRingArea(vertices))} m²`],
    })),
    points: plan.points,
    hasSideLengths: true,
    hasArbitraryAxes: true,
  };
}

/** Included markers are solid and carry their residual; restored corners are hollow. */
export function buildRestorationSketch(solution: RestorationSolution): Sketch {
  const movedNames = listMovedMarkerNames(solution);
  const pairs = solution.control_pairs.filter((pair) => pair.is_included);
  return {
    outlines: listRestoredOutlines(solution).map(({ vertices }) => ({ vertices, isDashed: true })),
    points: [
      ...pairs.map(({ recorded_id: name, measured }) => ({
        name,
        ...measured,
        tone: movedNames.includes(name) ? ('danger' as const) : undefined,
      })),
      ...solution.stakeout_points.map(({ name, x, y }) => ({ name, x, y, isHollow: true })),
    ],
    vectors: pairs.map(({ measured, residual }) => ({
      origin: measured,
      vector: residual,
      tone: exceedsTolerance(residual, solution.tolerance_mm / 1000) ? 'danger' : 'accent',
    })),
  };
}

export function buildLotSketch(surveys: readonly LotSurvey[]): Sketch {
  return {
    outlines: surveys.map(({ corners, area, feature: { lot } }) => ({
      vertices: corners,
      labels: [formatLotNumber(lot.lot_number), `${formatLegalArea(area, lot.land_category)} m²`],
    })),
    points: [
      ...new Map(surveys.flatMap(({ corners }) => corners).map((corner) => [corner.id, corner])).values(),
    ],
    hasSideLengths: true,
  };
}

const MAX_LABELLED_LOT_COUNT = 30;

export function buildOverviewSketch(surveys: readonly LotSurvey[]): Sketch {
  const isLabelled = surveys.length <= MAX_LABELLED_LOT_COUNT;
  return {
    outlines: surveys.map(({ corners, feature: { lot } }) => ({
      vertices: corners,
      fill: 'accent',
      labels: isLabelled ? [formatLotNumber(lot.lot_number)] : [],
    })),
    points: [],
  };
}

/** (A), (B), …, as a 地積測量図 marks the pieces. */
export function formatPieceSymbol(index: number): string {
  return `(${index < 26 ? String.fromCharCode(65 + index) : index + 1})`;
}

/** The undivided lot while there is no `subdivision`. */
export function buildSubdivisionSketch(
  survey: LotSurvey,
  subdivision: NamedSubdivision | undefined,
  baseSide?: Side,
): Sketch {
  const sketch = { ...buildLotSketch([survey]), highlightedSide: baseSide };
  if (subdivision === undefined) return sketch;
  return {
    ...sketch,
    outlines: subdivision.pieces.map((vertices, index) => ({
      vertices,
      fill: index === 0 ? 'accent' : undefined,
      labels: [
        formatPieceSymbol(index),
        `${formatLegalArea(computeRingArea(vertices), survey.feature.lot.land_category)} m²`,
      ],
    })),
    points: [
      ...subdivision.newCorners.map((corner) => ({ ...corner, tone: 'accent' as const, isHollow: true })),
      ...sketch.points,
    ],
  };
}
