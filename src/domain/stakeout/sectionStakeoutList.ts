import type { Feature } from '@/types/records/feature';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { getPositionKey } from '../geometry/vector';
import type { RestorationIndex } from '../restoration/RestorationIndex';
import { findExcludedMarkers } from '../restoration/solution';
import { compareNames } from '../text/search';
import { buildStakeoutEntries, isStakedPoint, type StakeoutEntry, toStakeDesign } from './stakeoutList';

export interface SectionRecords {
  index: RestorationIndex;
  features: readonly Feature[];
  photos: readonly { point_id?: string }[];
}

/** The corners that subdivisions added. Without the undivided lot, every corner of its pieces counts. */
function listNewCornerIds(features: readonly Feature[]): string[] {
  const featuresById = new Map(features.map((feature) => [feature.id, feature]));
  return features.flatMap(({ lot, vertex_ids }) => {
    if (lot?.parent_id === undefined) return [];
    const parentVertexIds = new Set(featuresById.get(lot.parent_id)?.vertex_ids);
    return vertex_ids.filter((id) => !parentVertexIds.has(id));
  });
}

/**
 * In order of name: the corners of current restorations and of subdivisions, the current design of any other stake,
 * and as `existing` entries the boundary markers that were found on the site.
 */
export function buildSectionStakeoutList({ index, features, photos }: SectionRecords): StakeoutEntry[] {
  const { currentJobs } = index;
  const { points } = index.records;
  const pairedIds = new Set(currentJobs.flatMap((job) => job.control_pairs.map((pair) => pair.measured_id)));
  const isMarker = (point: SurveyPoint): boolean =>
    pairedIds.has(point.id) || (point.kind === 'boundary' && point.fix !== 'manual' && !isStakedPoint(point));
  const newCornerIds = new Set(listNewCornerIds(features));
  const newCorners = points.filter((point) => newCornerIds.has(point.id) && !isMarker(point));
  const buildUniqueEntries = (designs: StakeoutEntry['design'][]): StakeoutEntry[] =>
    buildStakeoutEntries(
      [...new Map(designs.map((design) => [getPositionKey(design), design])).values()],
      points,
      photos,
    );

  const entries = buildUniqueEntries([
    ...newCorners.map(toStakeDesign),
    ...currentJobs.flatMap(index.listDesigns),
  ]);
  const listedKeys = new Set(entries.flatMap(({ stake }) => (stake ? getPositionKey(stake.design) : [])));
  const otherDesigns = points.flatMap(({ design }) =>
    design && !listedKeys.has(getPositionKey(design))
      ? (index.findCurrentDesign(design) ?? { ...design, restoration_job_id: undefined })
      : [],
  );
  const excludedMarkers = findExcludedMarkers(currentJobs);
  const markerEntries = buildUniqueEntries(points.filter(isMarker).map(toStakeDesign))
    .filter(({ stake }) => stake === undefined)
    .map((entry): StakeoutEntry => ({
      ...entry,
      state: 'existing',
      isExcluded: entry.marker && excludedMarkers.has(entry.marker.id),
    }));
  const designKeys = new Set([...entries, ...markerEntries].map(({ design }) => getPositionKey(design)));
  const otherEntries = buildUniqueEntries(
    otherDesigns.filter((design) => !designKeys.has(getPositionKey(design))),
  );
  return [...entries, ...otherEntries, ...markerEntries].sort((left, right) =>
    compareNames(left.design.name, right.design.name),
  );
}
