import { v4 as createUuid } from 'uuid';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { visitInBatches } from '../cad/batches';
import type { DrawingEntity, PointEntity } from '../cad/drawing';
import { isAtVertex, PositionIndex } from '../cad/PositionIndex';
import { createSerialNamer } from '../cad/serialNames';
import { groupByKey } from '../collections';
import type { Task } from '../task';
import { createRenamer, fitName } from './entityRecords';

/** A file with more keeps them all in its drawing. */
export const MAX_SURVEY_POINT_COUNT = 10_000;

export const DUPLICATE_POLICIES = ['skip', 'rename', 'replace'] as const;
export type DuplicatePolicy = (typeof DUPLICATE_POLICIES)[number];

/** A point of the file whose name the section already has. */
export interface DuplicatePoint {
  point: PointEntity;
  existing: SurveyPoint;
}

export interface PointImportRules {
  existingPoints: readonly SurveyPoint[];
  policy: DuplicatePolicy;
  canChange: (point: SurveyPoint) => boolean;
}

/**
 * What becomes of one point of the file. `repeated` is a second entry for the same name and position; `protected`
 * is skipped although the policy is to replace, because the existing point is a colleague's.
 */
export type PointOutcome = { point: PointEntity; name: string; id: string } & (
  | { action: 'added' | 'renamed' | 'repeated' }
  | { action: 'skipped' | 'protected' | 'replaced'; existing: SurveyPoint }
);

/** The points that an import stores as survey points. */
export function listSurveyPoints(entities: readonly DrawingEntity[]): PointEntity[] {
  const points = entities.filter((entity) => entity.type === 'point');
  return points.length <= MAX_SURVEY_POINT_COUNT ? points : [];
}

/** What an import or an export appends to a duplicate name. */
export const RENAMING_SUFFIX = /_\d+$/;

/** The match is the point at the same position, if any, also when an earlier import has renamed it. */
export function findDuplicates(
  points: readonly PointEntity[],
  existingPoints: readonly SurveyPoint[],
): DuplicatePoint[] {
  const existingByName = groupByKey(existingPoints, ({ name }) => name);
  const importedNames = new Set(points.map(({ name }) => fitName(name)));
  const renamedByName = groupByKey(
    existingPoints.filter(
      ({ name, import_id }) =>
        import_id !== undefined && RENAMING_SUFFIX.test(name) && !importedNames.has(name),
    ),
    ({ name }) => name.replace(RENAMING_SUFFIX, ''),
  );
  const indexesByName = new Map<string, PositionIndex<SurveyPoint>>();
  return points.flatMap((point) => {
    const name = fitName(point.name);
    const candidates = existingByName.get(name);
    if (!candidates) return [];
    if (candidates.length === 1 && !renamedByName.has(name)) return { point, existing: candidates[0] };
    if (!indexesByName.has(name))
      indexesByName.set(name, new PositionIndex(candidates.concat(renamedByName.get(name) ?? [])));
    return { point, existing: indexesByName.get(name)!.find(point) ?? candidates[0] };
  });
}

/** Whether the file only gives a height to a point that was imported without one, as from a 2D drawing. */
export function isHeightAddition({ point, existing }: DuplicatePoint): boolean {
  return (
    existing.import_id !== undefined &&
    existing.h === undefined &&
    point.h !== undefined &&
    (!existing.note || (point.note ?? existing.note) === existing.note) &&
    isAtVertex(point, existing)
  );
}

/** No default loses a coordinate or a note. */
export function proposeDuplicatePolicy(
  duplicates: readonly DuplicatePoint[],
  canChange: PointImportRules['canChange'],
): DuplicatePolicy {
  const differing = duplicates.filter(({ point, existing }) => !isAtVertex(existing, point));
  if (differing.length === 0) return 'skip';
  return differing.every((duplicate) => isHeightAddition(duplicate) && canChange(duplicate.existing))
    ? 'replace'
    : 'rename';
}

/** Whether `existing` has the position and the note of `point`. */
function isUnchanged(point: PointEntity, existing: SurveyPoint): boolean {
  return isAtVertex(existing, point) && (!point.note || point.note === existing.note);
}

/**
 * One outcome for each of `points`, in order. A point without a name is named P1, P2…, or skipped at an existing point.
 * The policy `rename` applies to the duplicates that differ or, if none does, to all.
 */
export function* decidePointOutcomes(
  points: readonly PointEntity[],
  { existingPoints, policy, canChange }: PointImportRules,
): Task<PointOutcome[]> {
  const duplicates = new Map(
    findDuplicates(points, existingPoints).map(({ point, existing }) => [point, existing]),
  );
  const usedNames = new Set([...existingPoints, ...points].map(({ name }) => fitName(name)));
  const createName = createSerialNamer('P', (name) => usedNames.has(name));
  const renamePoint = createRenamer(usedNames);
  const firstOutcomes = new Map<string, PointOutcome>();
  const renamesAll =
    policy === 'rename' && [...duplicates].every(([point, existing]) => isUnchanged(point, existing));
  const existingIndex = new PositionIndex(points.every(({ name }) => name) ? [] : existingPoints);
  // A point that this import moves cannot represent an unnamed point at its old position.
  const movedPoints = new Set<SurveyPoint>();
  for (const [point, existing] of duplicates)
    if (policy === 'replace' && canChange(existing) && !isAtVertex(existing, point))
      movedPoints.add(existing);

  function isRedundant(point: PointEntity, existing: SurveyPoint): boolean {
    // Replacing a measured point with its own exported coordinates would only discard its observation.
    if (policy === 'replace') return isAtVertex(existing, point);
    return !renamesAll && isUnchanged(point, existing);
  }

  function decideOutcome(point: PointEntity, name: string): PointOutcome {
    const first = firstOutcomes.get(name);
    const existing = duplicates.get(point);
    const isKept = existing && (policy === 'skip' || (policy === 'replace' && !canChange(existing)));
    if (isKept)
      return { point, name, id: existing.id, existing, action: policy === 'skip' ? 'skipped' : 'protected' };
    if (first && isAtVertex(first.point, point))
      return { point, name: first.name, id: first.id, action: 'repeated' };
    if (existing && existing.id !== first?.id && isRedundant(point, existing))
      return { point, name, id: existing.id, existing, action: 'skipped' };
    if (first || (existing && policy === 'rename'))
      return { point, name: renamePoint(name), id: createUuid(), action: 'renamed' };
    return existing
      ? { point, name, id: existing.id, existing, action: 'replaced' }
      : { point, name, id: createUuid(), action: 'added' };
  }

  const outcomes: PointOutcome[] = [];
  yield* visitInBatches(points, (point) => {
    const existing = point.name ? undefined : existingIndex.find(point);
    if (existing && isUnchanged(point, existing) && !movedPoints.has(existing))
      return outcomes.push({ point, name: existing.name, id: existing.id, existing, action: 'skipped' });
    const name = fitName(point.name) || createName();
    const outcome = decideOutcome(point, name);
    if (!firstOutcomes.has(name)) firstOutcomes.set(name, outcome);
    outcomes.push(outcome);
  });
  return outcomes;
}
