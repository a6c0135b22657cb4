import { useMemo } from 'react';
import { type ProgressSummary, summarizeProgress } from '@/domain/progress/progressSummary';
import { compareNames } from '@/domain/text/search';
import type { Site } from '@/types/directory';
import { useDirectory } from '../directory/useDirectory';
import { useSiteOverviews } from '../records/useSiteOverviews';

export interface SiteSummary extends ProgressSummary {
  site: Site;
  lastActivityAt?: number;
  isCurrent: boolean;
}

/** The member's sites by name, each summarized over the sections that the member may see. */
export function useSiteSummaries(): SiteSummary[] {
  const { sites, sections } = useDirectory();
  const overviews = useSiteOverviews();
  return useMemo(
    () =>
      [...sites]
        .sort((left, right) => compareNames(left.name, right.name))
        .map((site) => {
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
            ...summarizeProgress(sectionIds, processes, progressCells),
          };
        }),
    [sites, sections, overviews],
  );
}
