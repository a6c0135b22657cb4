import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AppError } from '@/domain/AppError';
import { listSiteScopes } from '@/domain/records/scopes';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useNotifications } from '@/hooks/useNotifications';

/** Says so when a site opens offline without its records, since it would look like an empty one. */
export function SiteDownloadWarning({ children }: PropsWithChildren): ReactNode {
  const { connection, directory, replica } = useMemberSession();
  const { site } = useOpenSite();
  const { showError } = useNotifications();
  const warnIfIncomplete = useEffectEvent((siteId: string) => {
    const isDownloaded = replica.scopeStatuses.areDownloaded(
      listSiteScopes(directory.getValue().roles, siteId),
    );
    if (!isDownloaded && connection.getValue() === 'offline')
      showError(new AppError('sync:siteNotDownloaded'));
  });
  useEffect(() => warnIfIncomplete(site.id), [site.id]);
  return children;
}
