import { expect, it } from 'vitest';
import type { SiteSummary } from './progressSummary';
import { getInitialSiteSort, sortSites } from './siteSort';

const summaries = [
  { site: { name: 'D', plane_zone: 9 }, percent: 100, onHoldCount: 0, lastActivityAt: 1 },
  { site: { name: 'C', plane_zone: 10 }, percent: 0, onHoldCount: 1, lastActivityAt: 3 },
  { site: { name: 'B', plane_zone: 2 }, percent: 40, onHoldCount: 2, lastActivityAt: 2 },
  { site: { name: 'A', plane_zone: 9 }, onHoldCount: 0 },
] as SiteSummary[];

it.each([
  ['name', 'ABCD'],
  ['zone', 'BADC'],
  ['progress', 'CBDA'],
  ['onHold', 'BCAD'],
  ['lastActivity', 'ADBC'],
] as const)('initially sorts by %s as %s', (key, expectedNames) => {
  const names = sortSites(summaries, getInitialSiteSort(key)).map(({ site }) => site.name);
  expect(names.join('')).toBe(expectedNames);
});
