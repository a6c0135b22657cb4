import { useIsFocused } from '@react-navigation/native';
import { lruMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { listSiteScopes } from '@/domain/records/scopes';
import { mergeThrottled } from '@/services/observable';
import type { MemberSession } from '@/services/sync/MemberSession';
import { listVisibleRecords } from '@/services/sync/visibleRecords';
import type { ProgressCell } from '@/types/records/progressCell';
import type { WorkProcess } from '@/types/records/workProcess';
import { useDirectory } from '../directory/useDirectory';
import { useMemberSession } from '../sync/useMemberSession';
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
/** Each scope of each site reports several changes when the list opens. */
const UPDATE_INTERVAL_MS = 200;

function buildOverview(session: MemberSession, siteId: string, isLoading: boolean): SiteOverview {
  const { records, scopeStatuses } = session.replica;
  const scopes = listSiteScopes(session.directory.getValue().roles, siteId);
  const writeTimes = scopes.flatMap((scope) => scopeStatuses.getStatus(scope).updated_at ?? []);
  return {
    processes: scopes.flatMap((scope) => listVisibleRecords(records, 'processes', scope)),
    progressCells: scopes.flatMap((scope) => listVisibleRecords(records, 'progress_cells', scope)),
    lastActivityAt: writeTimes.length > 0 ? Math.max(...writeTimes) : undefined,
    isCurrent: !isLoading && !session.staleScopes.getValue().some(({ site_id }) => site_id === siteId),
  };
}

/** By site id, for all of the member's sites: cached, and current while its screen has the focus. It loads no points. */
export function useSiteOverviews(): ReadonlyMap<string, SiteOverview> {
  const session = useMemberSession();
  const { staleScopes } = session;
  const { records, scopeStatuses } = session.replica;
  const { roles } = useDirectory();
  const isFocused = useIsFocused();
  const scopes = useMemo(() => Object.keys(roles.sites).flatMap((id) => listSiteScopes(roles, id)), [roles]);
  const { isLoading } = useAsyncValue(
    useCallback(
      (signal) => session.watchScopes(scopes, { signal, tables: OVERVIEW_TABLES }),
      [session, scopes],
    ),
  );

  const subscribe = useMemo(
    () => mergeThrottled(isFocused ? [records, scopeStatuses, staleScopes] : [], UPDATE_INTERVAL_MS),
    [isFocused, records, scopeStatuses, staleScopes],
  );
  const buildOverviews = useMemo(
    () =>
      lruMemoize(
        (..._inputs: unknown[]) =>
          new Map(Object.keys(roles.sites).map((id) => [id, buildOverview(session, id, isLoading)])),
      ),
    [session, roles, isLoading],
  );
  return useSyncExternalStore(subscribe, () =>
    buildOverviews(
      scopeStatuses.getValue(),
      staleScopes.getValue(),
      ...scopes.flatMap((scope) => OVERVIEW_TABLES.map((table) => records.listRecords(table, scope))),
    ),
  );
}
