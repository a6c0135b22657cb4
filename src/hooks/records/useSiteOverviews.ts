import { lruMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { getScopeKey, listSiteScopes } from '@/domain/records/scopes';
import { listVisibleRecords } from '@/services/sync/visibleRecords';
import type { ProgressCell } from '@/types/records/progressCell';
import type { WorkProcess } from '@/types/records/workProcess';
import { useDirectory } from '../directory/useDirectory';
import { useMemberSession } from '../sync/useMemberSession';
import { useObservable } from '../useObservable';
import { useAsyncValue } from '../useAsyncValue';

export interface SiteOverview {
  /** The common processes and those of the member's sections. */
  processes: readonly WorkProcess[];
  progressCells: readonly ProgressCell[];
  /** The latest write to any record that the member may see. */
  lastActivityAt: number | undefined;
  /** False until the server has been read, so empty lists may only be missing from the cache. */
  isCurrent: boolean;
}

const OVERVIEW_TABLES = ['processes', 'progress_cells'] as const;

/** By site id, for all of the member's sites: cached, and current while mounted. It loads no points. */
export function useSiteOverviews(): ReadonlyMap<string, SiteOverview> {
  const session = useMemberSession();
  const { records } = session.replica;
  const { roles } = useDirectory();
  const scopeStatuses = useObservable(session.replica.scopeStatuses);
  const scopes = useMemo(() => Object.keys(roles.sites).flatMap((id) => listSiteScopes(roles, id)), [roles]);
  const staleScopes = useObservable(session.staleScopes);
  const { isLoading } = useAsyncValue(
    useCallback(
      (signal) => session.watchScopes(scopes, { signal, tables: OVERVIEW_TABLES }),
      [session, scopes],
    ),
  );

  const buildOverviews = useMemo(() => {
    const staleSiteIds = new Set(staleScopes.map(({ site_id }) => site_id));
    function buildOverview(siteId: string): SiteOverview {
      const siteScopes = listSiteScopes(roles, siteId);
      const writeTimes = siteScopes.flatMap(
        (scope) => scopeStatuses.get(getScopeKey(scope))?.updated_at ?? [],
      );
      return {
        processes: siteScopes.flatMap((scope) => listVisibleRecords(records, 'processes', scope)),
        progressCells: siteScopes.flatMap((scope) => listVisibleRecords(records, 'progress_cells', scope)),
        lastActivityAt: writeTimes.length > 0 ? Math.max(...writeTimes) : undefined,
        isCurrent: !isLoading && !staleSiteIds.has(siteId),
      };
    }
    return lruMemoize(
      (..._lists: unknown[]) => new Map(Object.keys(roles.sites).map((id) => [id, buildOverview(id)])),
    );
  }, [records, roles, scopeStatuses, staleScopes, isLoading]);

  return useSyncExternalStore(records.subscribe, () =>
    buildOverviews(
      ...scopes.flatMap((scope) => OVERVIEW_TABLES.map((table) => records.listRecords(table, scope))),
    ),
  );
}
