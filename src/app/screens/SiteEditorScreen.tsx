import type { ReactElement } from 'react';
import { NewSitePage } from '@/components/admin/NewSitePage';
import { SiteAdminPage } from '@/components/admin/SiteAdminPage';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';

export function SiteEditorScreen(): ReactElement {
  // A URL without the optional segment gives no parameter object.
  const siteId = useRouteParams<'SiteEditor'>()?.siteId;
  return siteId === undefined ? <NewSitePage /> : <SiteAdminPage siteId={siteId} />;
}
