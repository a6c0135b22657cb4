import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandAction } from '@/hooks/admin/useAdminApi';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { Button, EmptyState, LoadingState, MainButton, SplitColumns } from '../ui';
import { AdminPage } from './AdminPage';
import { SectionsCard } from './SectionsCard';
import { SiteAccessCard } from './SiteAccessCard';
import { SiteFieldsCard } from './SiteFieldsCard';

export function SiteAdminPage({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const deletion = useCommandAction();
  const site = useDirectory().sites.find(({ id }) => id === siteId);
  if (!site) {
    return (
      <AdminPage title={t('site.pageTitle')}>
        {deletion.isBusy ? (
          <LoadingState />
        ) : (
          <EmptyState icon="location-off" title={t('errors.siteNotFound')} />
        )}
      </AdminPage>
    );
  }

  const deleteSite = (): Promise<void> =>
    deletion.run(
      { type: 'delete_site', site_id: siteId },
      {
        confirmation: {
          title: t('site.deleteTitle', { name: site.name }),
          message: t('site.deleteMessage'),
          confirmLabel: t('common:actions.delete'),
          isDestructive: true,
        },
        onSuccess: () => navigation.popTo('SiteList'),
      },
    );

  return (
    <AdminPage
      title={t('site.pageTitle')}
      subtitle={site.name}
      width="wide"
      actions={
        <MainButton
          icon="map"
          label={t('site.open')}
          onPress={() => navigation.popTo('Site', { siteId, screen: 'SiteHome', pop: true })}
        />
      }
    >
      <SplitColumns
        left={
          <>
            <SiteFieldsCard site={site} />
            <SectionsCard siteId={siteId} />
          </>
        }
        right={
          <>
            <SiteAccessCard siteId={siteId} />
            <Button
              variant="danger"
              icon="delete-outline"
              label={t('site.delete')}
              isBusy={deletion.isBusy}
              isDisabled={deletion.isDisabled}
              onPress={deleteSite}
              style={{ alignSelf: 'flex-start' }}
            />
          </>
        }
      />
    </AdminPage>
  );
}
