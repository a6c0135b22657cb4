import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminApi } from '@/hooks/admin/useAdminApi';
import { useSiteUsage } from '@/hooks/admin/useSiteUsage';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { siteFieldsSchema } from '@/types/admin';
import type { Site } from '@/types/directory';
import { Banner, ErrorBanner, FormDialog, FormTextField } from '../ui';
import { ZoneField } from './ZoneField';

export function SiteFieldsDialog({ site, onClose }: { site: Site; onClose: () => void }): ReactElement {
  const { t } = useTranslation('admin');
  const { changeDirectory } = useAdminApi();
  const usage = useSiteUsage(site.id);
  const form = useSchemaForm(siteFieldsSchema, { name: site.name, plane_zone: site.plane_zone });
  return (
    <FormDialog
      title={t('site.edit')}
      form={form}
      onSubmit={(fields) => changeDirectory({ type: 'update_site', site_id: site.id, ...fields })}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label={t('site.name')} />
      <ZoneField control={form.control} isDisabled={usage.value?.is_zone_locked !== false} />
      {usage.value?.is_zone_locked && <Banner severity="info" message={t('errors.zoneLocked')} />}
      <ErrorBanner error={usage.error} onRetry={usage.reload} />
    </FormDialog>
  );
}
