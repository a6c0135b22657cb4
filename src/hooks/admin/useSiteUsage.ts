import { useCallback } from 'react';
import type { SiteUsage } from '@/types/admin';
import { type AsyncValue, useAsyncValue } from '../useAsyncValue';
import { useAdminApi } from './useAdminApi';

/** From the server, because this device may never have opened the site. */
export function useSiteUsage(siteId: string): AsyncValue<SiteUsage> {
  const { getSiteUsage } = useAdminApi();
  return useAsyncValue(useCallback(() => getSiteUsage(siteId), [getSiteUsage, siteId]));
}
