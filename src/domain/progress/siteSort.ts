import { z } from 'zod';
import { compareNames } from '../text/search';
import type { SiteSummary } from './progressSummary';

export const SITE_SORT_KEYS = ['name', 'zone', 'progress', 'onHold', 'lastActivity'] as const;
export type SiteSortKey = (typeof SITE_SORT_KEYS)[number];

export const siteSortSchema = z.object({ key: z.enum(SITE_SORT_KEYS), isDescending: z.boolean() });
export type SiteSort = z.infer<typeof siteSortSchema>;

const COMPARATORS: Record<SiteSortKey, (left: SiteSummary, right: SiteSummary) => number> = {
  name: (left, right) => compareNames(left.site.name, right.site.name),
  zone: (left, right) => left.site.plane_zone - right.site.plane_zone,
  // A site without processes is not behind, so it sorts after 100%.
  progress: (left, right) => (left.percent ?? 101) - (right.percent ?? 101),
  onHold: (left, right) => left.onHoldCount - right.onHoldCount,
  lastActivity: (left, right) => (left.lastActivityAt ?? 0) - (right.lastActivityAt ?? 0),
};

/** The direction that puts the site that needs attention first. */
export function getInitialSiteSort(key: SiteSortKey): SiteSort {
  return { key, isDescending: key === 'onHold' };
}

/** Sites with equal values are in the order of their names. */
export function sortSites(summaries: readonly SiteSummary[], { key, isDescending }: SiteSort): SiteSummary[] {
  return [...summaries].sort(
    (left, right) => (isDescending ? -1 : 1) * COMPARATORS[key](left, right) || COMPARATORS.name(left, right),
  );
}
