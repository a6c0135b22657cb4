import Flatbush from 'flatbush';
import type { PlanePosition } from '@/types/primitives';
import type { StakeDesign, SurveyPoint } from '@/types/records/surveyPoint';
import { computeDistance } from '../geometry/plane';
import { getPositionKey } from '../geometry/vector';
import { getPointFitStatus } from '../parcel/lot';
import { computeDisplacement, STAKE_TOLERANCE_MM } from './guidance';

export type StakedPoint = SurveyPoint & { design: StakeDesign };

export function isStakedPoint(point: SurveyPoint): point is StakedPoint {
  return point.design !== undefined;
}

export function toStakeDesign(point: SurveyPoint): StakeDesign {
  const { id, name, x, y, h } = point;
  return { name, x, y, h, point_id: id, fit_status: getPointFitStatus(point) };
}

export interface StakeoutEntry {
  design: StakeDesign;
  /** The latest stake at the design position. */
  stake?: StakedPoint;
  /** The point that stands for the marker in the ground: the stake, or else the design's own point. */
  marker?: SurveyPoint;
  /** `existing`: the design is a marker that was measured on the site. */
  state: 'pending' | 'staked' | 'existing';
  hasPhoto: boolean;
  /** An existing marker that a current restoration does not accept as its corner. */
  isExcluded?: boolean;
}

/** Returns a function that lists, in reverse order, the `stakes` that can be within the tolerance of a position. */
function createStakeSearch(stakes: readonly StakedPoint[]): (position: PlanePosition) => StakedPoint[] {
  if (stakes.length === 0) return () => [];
  const tree = new Flatbush(stakes.length);
  for (const { x, y } of stakes) tree.add(x, y);
  tree.finish();
  const margin = (2 * STAKE_TOLERANCE_MM) / 1000;
  return ({ x, y }) =>
    tree
      .search(x - margin, y - margin, x + margin, y + margin)
      .sort((left, right) => right - left)
      .map((index) => stakes[index]);
}

/**
 * A stake belongs to every design at the position that it was staked from, so it counts for a restoration and for
 * the lot made of it. After a new fit it counts only while it is within the tolerance of its corner.
 */
export function buildStakeoutEntries(
  designs: readonly StakeDesign[],
  points: readonly SurveyPoint[],
  photos: readonly { point_id?: string }[],
): StakeoutEntry[] {
  const ascendingStakes = points
    .filter(isStakedPoint)
    .sort((left, right) => left.measured_at - right.measured_at);
  const stakes = new Map(ascendingStakes.map((stake) => [getPositionKey(stake.design), stake]));
  const stakesByName = new Map(ascendingStakes.map((stake) => [stake.design.name, stake]));
  const listRestoredStakesNear = createStakeSearch(ascendingStakes.filter(({ design }) => design.fit_status));
  function findStake(design: StakeDesign): StakedPoint | undefined {
    // The name of a restored corner can change between fits.
    const candidates = design.fit_status ? listRestoredStakesNear(design) : [stakesByName.get(design.name)];
    return (
      stakes.get(getPositionKey(design)) ??
      candidates.find((stake) => stake && computeDisplacement(design, stake).distanceMm <= STAKE_TOLERANCE_MM)
    );
  }
  const designPointIds = new Set(designs.map(({ point_id }) => point_id));
  const designPoints = new Map<string | undefined, SurveyPoint>(
    points.filter(({ id }) => designPointIds.has(id)).map((point) => [point.id, point]),
  );
  const photographedIds = new Set(photos.map(({ point_id }) => point_id));

  return designs.map((design) => {
    const stake = findStake(design);
    const point = designPoints.get(design.point_id);
    const unstakedState = point !== undefined && point.fix !== 'manual' ? 'existing' : 'pending';
    return {
      design,
      stake,
      marker: stake ?? point,
      state: stake ? 'staked' : unstakedState,
      hasPhoto: [stake, point].some(
        (candidate) => candidate !== undefined && photographedIds.has(candidate.id),
      ),
    };
  });
}

/** Index of the unstaked entry nearest to `position`, other than `excludedIndex`. */
export function findNearestUnstaked(
  entries: readonly StakeoutEntry[],
  position: PlanePosition,
  excludedIndex?: number,
): number | undefined {
  let nearest: { index: number; distance: number } | undefined;
  for (const [index, { design, state }] of entries.entries()) {
    if (index === excludedIndex || state === 'staked') continue;
    const distance = computeDistance(position, design);
    if (nearest === undefined || distance < nearest.distance) nearest = { index, distance };
  }
  return nearest?.index;
}

/** Existing markers need no stake, so they are not counted. */
export function countProgress(entries: readonly StakeoutEntry[]): { staked: number; total: number } {
  return {
    staked: entries.filter(({ state }) => state === 'staked').length,
    total: entries.filter(({ state }) => state !== 'existing').length,
  };
}
