import type { NamedPosition } from '@/types/primitives';
import { type ControlPair, MAX_PAIR_COUNT } from '@/types/records/restorationJob';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { groupByKey } from '../collections';
import { computeDistance } from '../geometry/plane';
import { toMillimeters } from '../text/numbers';
import { normalizeForSearch } from '../text/search';

/** The user's decision for one recorded point, which overrides the suggestion. */
export interface PairChoice {
  recordedName: string;
  /** Null: the marker is lost. */
  measuredId: string | null;
  isIncluded: boolean;
}

/** A position that was computed or staked from a fit would only confirm that fit. */
export function canBeControlPoint(point: SurveyPoint): boolean {
  return point.fit_status === undefined && point.design?.fit_status === undefined;
}

/** Folds width, case, separators and zero padding: "Ｋ－０１" and "k1" share a key, "K1-1" and "K11" do not. */
function getNameKey(name: string): string {
  const tokens = normalizeForSearch(name).match(/\d+|[^\d\s._\-‐−]+/g) ?? [name];
  return tokens.map((token) => token.replace(/^0+(?=\d)/, '')).join(' ');
}

/** The latest point of each name comes first. */
function groupByName(points: readonly SurveyPoint[]): Map<string, SurveyPoint[]> {
  const latestFirst = [...points].sort((left, right) => right.measured_at - left.measured_at);
  return groupByKey(latestFirst, ({ name }) => getNameKey(name));
}

/** A plan that was also imported as points would otherwise be fitted to itself, and pass. */
function isCopyOf(recorded: NamedPosition, point: SurveyPoint): boolean {
  return point.fix === 'manual' && toMillimeters(computeDistance(recorded, point)) === 0;
}

/**
 * Pairs each recorded point by the user's choice or, without one, with the latest of `candidates` that has its
 * name. A candidate is suggested at most once, and never when it is chosen for another recorded point. A choice
 * lapses when its point is deleted, so that a new measurement of the marker is paired.
 */
export function buildControlPairs(
  recordedPoints: readonly NamedPosition[],
  candidates: readonly SurveyPoint[],
  choices: readonly PairChoice[],
): ControlPair[] {
  const chosenIds = new Set(choices.flatMap(({ measuredId }) => measuredId ?? []));
  const chosenPoints = candidates.filter(({ id }) => chosenIds.has(id));
  const choicesByName = new Map(
    choices
      .filter(({ measuredId }) => measuredId === null || chosenPoints.some(({ id }) => id === measuredId))
      .map((choice) => [choice.recordedName, choice]),
  );
  const suggestions = groupByName(candidates.filter(({ id }) => !chosenIds.has(id)));
  let pairCount = chosenPoints.length;

  function takeSuggestion(recorded: NamedPosition): SurveyPoint | undefined {
    const key = getNameKey(recorded.name);
    const point = suggestions.get(key)?.find((candidate) => !isCopyOf(recorded, candidate));
    if (point === undefined || pairCount >= MAX_PAIR_COUNT) return undefined;
    suggestions.delete(key);
    pairCount += 1;
    return point;
  }

  return recordedPoints.flatMap(({ name, x, y }) => {
    const choice = choicesByName.get(name);
    const point = choice
      ? chosenPoints.find(({ id }) => id === choice.measuredId)
      : takeSuggestion({ name, x, y });
    if (point === undefined) return [];
    return {
      recorded_id: name,
      measured_id: point.id,
      measured_name: point.name,
      recorded: { x, y },
      measured: { x: point.x, y: point.y },
      is_included: choice?.isIncluded ?? true,
    };
  });
}

/** Adds `choice`, and drops any earlier choice of its recorded point or of its measured point. */
export function applyPairChoice(choices: readonly PairChoice[], choice: PairChoice): PairChoice[] {
  const isReplaced = ({ recordedName, measuredId }: PairChoice): boolean =>
    recordedName === choice.recordedName || (measuredId !== null && measuredId === choice.measuredId);
  return [...choices.filter((existing) => !isReplaced(existing)), choice];
}

export function toPairChoice(pair: ControlPair): PairChoice {
  return { recordedName: pair.recorded_id, measuredId: pair.measured_id, isIncluded: pair.is_included };
}
