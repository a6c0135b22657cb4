import type { SurveyPoint } from '@/types/records/surveyPoint';

export type PointSource = SurveyPoint['fix'] | 'imported' | 'computed';

/** The fix of a measured point. The stored fix `manual` also covers imported and computed points. */
export function getPointSource(point: SurveyPoint): PointSource {
  if (point.fix !== 'manual') return point.fix;
  if (point.import_id !== undefined) return 'imported';
  return point.is_computed ? 'computed' : 'manual';
}
