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

/** A new position includes no TIN correction and is not the result of a restoration. */
export function buildPositionPatch(
  point: SurveyPointFields,
  { x, y, h }: Omit<NamedPosition, 'name'>,
): Partial<SurveyPointFields> {
  const hasMoved = x !== point.x || y !== point.y;
  return {
    x,
    y,
    h,
    ...(h !== point.h && { ell_h: undefined, tin_correction: undefined }),
    ...(hasMoved && { is_computed: undefined, plan_corner: undefined, source_points: undefined }),
    ...(hasMoved && point.fit_status === 'passed' && { fit_status: undefined }),
  };
}
