import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useRecordsGetter } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';

/** Reads the points of all visible sections on demand, without re-rendering as they change. */
export function useSitePointsGetter(): () => SurveyPoint[] {
  const { sections } = useOpenSite();
  const getRecords = useRecordsGetter();
  return () => sections.flatMap(({ id, site_id }) => getRecords('points', { site_id, section_id: id }));
}
