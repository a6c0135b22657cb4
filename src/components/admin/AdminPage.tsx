import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/hooks/admin/useAdminApi';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { Banner, EmptyState, Page } from '../ui';

/** A page whose content and actions only an admin sees. */
export function AdminPage({ children, ...pageProps }: ComponentProps<typeof Page>): ReactElement {
  const { t } = useTranslation('admin');
  const { roles } = useDirectory();
  const isOffline = useIsOffline();
  if (!roles.is_admin) {
    return (
      <Page title={pageProps.title} tone="navy">
        <EmptyState icon="lock-outline" title={t('adminOnly.title')} message={t('adminOnly.message')} />
      </Page>
    );
  }
  return (
    <Page {...pageProps} tone="navy">
      {isOffline && <Banner severity="warning" message={t('offline')} />}
      {children}
    </Page>
  );
}
