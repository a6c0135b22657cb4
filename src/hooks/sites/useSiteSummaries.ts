import { useMemo } from 'react';
import { type SiteSummary, summarizeProgress } from '@/domain/progress/progressSummary';
import { useDirectory } from '../directory/useDirectory';
import { useSiteOverviews } from '../records/useSiteOverviews';

/** The member's sites, each summarized over the sections that the member may see. */
export function useSiteSummaries(): SiteSummary[] {
  const { sites, sections, roles } = useDirectory();
  const overviews = useSiteOverviews();
  return useMemo(
    () =>
      sites.map((site) => {
        const {
          processes = [],
          progressCells = [],
          lastActivityAt,
          isCurrent = false,
        } = overviews.get(site.id) ?? {};
        const sectionIds = sections.filter(({ site_id }) => site_id === site.id).map(({ id }) => id);
        return {
          site,
          lastActivityAt,
          isCurrent,
          ...summarizeProgress(sectionIds, processes, progressCells, roles.id),
        };
      }),
    [sites, sections, roles.id, overviews],
  );
}
