import type { NamedPosition } from '@/types/primitives';
import type { PointKind, SurveyPointFields } from '@/types/records/surveyPoint';

/** Fields of a point that was typed, imported or computed. The coordinates are stored as given. */
export function buildManualPointFields(
  { name, x, y, h }: NamedPosition,
  kind: PointKind,
  now: number,
): SurveyPointFields {
  return { name, x, y, ...(h !== undefined && { h }), kind, fix: 'manual', epochs: 0, measured_at: now };
}
