import { useEffect, useState } from 'react';
import { getScopeKey, listSiteScopes, ORGANIZATION_SCOPE, parseScopeKey } from '@/domain/records/scopes';
import { useDirectory } from '../directory/useDirectory';
import { useMemberSession } from '../sync/useMemberSession';

/** Loads the site's cache and keeps it current while mounted. It stays loaded when the member's sections change. */
export function useSiteData(siteId: string): { isLoaded: boolean; error: unknown } {
  const session = useMemberSession();
  const scopeKeys = [ORGANIZATION_SCOPE, ...listSiteScopes(useDirectory().roles, siteId)]
    .map(getScopeKey)
    .join();
  const [result, setResult] = useState<{ siteId: string; error?: unknown }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    session.watchScopes(scopeKeys.split(',').map(parseScopeKey), { signal }).then(
      () => signal.aborted || setResult({ siteId }),
      (error: unknown) => signal.aborted || setResult({ siteId, error }),
    );
    return () => controller.abort();
  }, [session, siteId, scopeKeys]);

  const isCurrent = result?.siteId === siteId;
  return { isLoaded: isCurrent && result.error === undefined, error: isCurrent ? result.error : undefined };
}
