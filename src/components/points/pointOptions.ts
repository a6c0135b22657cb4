import { formatPosition } from '@/domain/measurement/pointText';
import { sortByName } from '@/domain/text/search';
import type { NamedPosition } from '@/types/primitives';
import type { ChoiceOption } from '../ui/ChoiceChips';

/** Sorted by name and described by their coordinates. Each value is the point's id. */
export function buildPointOptions(
  points: readonly (NamedPosition & { id: string })[],
): ChoiceOption<string>[] {
  return sortByName(points).map((point) => ({
    value: point.id,
    label: point.name,
    description: formatPosition(point),
  }));
}
