import { listSiteScopes, ORGANIZATION_SCOPE } from '@/domain/records/scopes';
import type { RecordScope } from '@/types/records/table';
import { keepSubscribed } from './keepSubscribed';
import type { MemberSession } from './MemberSession';

/** An admin has a role on every site that the organization has ever had. */
const MAX_PREFETCHED_SITE_COUNT = 10;

/** Of the most recently changed site that has any. A site waits until all of its counters are known. */
function findOutdatedScopes({ directory, replica }: MemberSession): RecordScope[] | undefined {
  const { roles, sites } = directory.getValue();
  const isOutdated = (scope: RecordScope): boolean => {
    const { counter, downloaded_sequence_number } = replica.scopeStatuses.getStatus(scope);
    return downloaded_sequence_number !== (counter?.sequence_number ?? 0);
  };
  const hasCounter = (scope: RecordScope): boolean =>
    replica.scopeStatuses.getStatus(scope).counter !== undefined;
  return sites
    .map(({ id, created_at }) => {
      const scopes = listSiteScopes(roles, id);
      const writeTimes = scopes.map((scope) => replica.scopeStatuses.getStatus(scope).updated_at ?? 0);
      return { scopes: [ORGANIZATION_SCOPE, ...scopes], changedAt: Math.max(created_at, ...writeTimes) };
    })
    .sort((left, right) => right.changedAt - left.changedAt)
    .slice(0, MAX_PREFETCHED_SITE_COUNT)
    .find(({ scopes }) => scopes.every(hasCounter) && scopes.some(isOutdated))
    ?.scopes.filter(isOutdated);
}

/**
 * While no site is open, downloads the most recently changed sites, so that a crew has their records without having
 * opened them. The site list's watches supply the counters.
 */
export async function prefetchSites(session: MemberSession, signal: AbortSignal): Promise<void> {
  const { connection, openSiteCount, isPrefetching, replica } = session;
  let download = new AbortController();
  const loop = session.createLoop(async () => {
    const isIdle = connection.getValue() === 'online' && openSiteCount.getValue() === 0;
    const scopes = isIdle ? findOutdatedScopes(session) : undefined;
    isPrefetching.setValue(scopes !== undefined);
    if (!scopes) return;
    download = new AbortController();
    const isComplete = await session.downloadScopes(scopes, download.signal).finally(() => download.abort());
    if (isComplete) loop.requestRun();
  }, signal);
  const restartLoop = (): void => {
    download.abort();
    isPrefetching.setValue(false);
    loop.requestRun();
  };
  signal.addEventListener('abort', () => download.abort());
  keepSubscribed(() => openSiteCount.subscribe(restartLoop), signal);
  keepSubscribed(() => connection.subscribe(loop.requestRun), signal);
  keepSubscribed(() => replica.scopeStatuses.subscribe(loop.requestRun), signal);
  await session.watchScopes([ORGANIZATION_SCOPE], { signal, tables: [] });
}
