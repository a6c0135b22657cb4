import type { SurveyPoint } from '@/types/records/surveyPoint';

/** The fix of a measured point. The stored fix `manual` also covers imported and computed points. */
export function getPointSource(point: SurveyPoint): SurveyPoint['fix'] | 'imported' | 'computed' {
  if (point.fix !== 'manual') return point.fix;
  if (point.import_id !== undefined) return 'imported';
  return point.is_computed ? 'computed' : 'manual';
}
