import { type ReactElement, useEffect, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdminApi, useIsOffline } from '@/hooks/admin/useAdminApi';
import { useSitesByName } from '@/hooks/admin/useDirectoryLists';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { siteFieldsSchema } from '@/types/admin';
import { idSchema, nameSchema } from '@/types/primitives';
import { ErrorBanner, Form, FormTextField, MainButton, SelectField } from '../ui';
import { AdminPage } from './AdminPage';
import { ZoneField } from './ZoneField';

const newSiteFormSchema = siteFieldsSchema
  .extend({ source_site_id: idSchema.nullable(), section_name: nameSchema })
  .transform(({ source_site_id, section_name, ...siteFields }) => ({
    type: 'create_site' as const,
    ...siteFields,
    sections: source_site_id === null ? { section_name } : { source_site_id },
  }));

export function NewSitePage(): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { changeDirectory } = useAdminApi();
  const isOffline = useIsOffline();
  const sites = useSitesByName();
  const [createdSiteId, setCreatedSiteId] = useState<string | null>(null);
  const { control, handleSubmit, resetField } = useSchemaForm(newSiteFormSchema, {
    name: '',
    source_site_id: null,
    section_name: t('sections.defaultName', { number: 1 }),
  });
  const { field: sourceField } = useController({ control, name: 'source_site_id' });
  // The server makes the copy, so it must first receive this device's edits of the source's processes.
  const isSourcePending = useSyncStatus().pendingChanges.some(
    ({ table, scope }) => table === 'processes' && scope.site_id === sourceField.value,
  );
  useDiscardGuard(useFormState({ control }).isDirty && createdSiteId === null);
  const creation = useAsyncAction<Parameters<typeof changeDirectory>>(async (command) =>
    setCreatedSiteId((await changeDirectory(command)).created_id),
  );
  const submitForm = handleSubmit((command) => creation.run(command));
  const isBusy = creation.isBusy || createdSiteId !== null;
  const isDisabled = isOffline || isSourcePending;

  // The directory receives the site shortly after the function returns.
  const receivedSiteId = sites.find(({ id }) => id === createdSiteId)?.id;
  useEffect(() => {
    if (receivedSiteId) navigation.setParams({ siteId: receivedSiteId });
  }, [navigation, receivedSiteId]);

  return (
    <AdminPage
      title={t('site.newTitle')}
      actions={
        <MainButton label={t('site.create')} isBusy={isBusy} isDisabled={isDisabled} onPress={submitForm} />
      }
    >
      <ErrorBanner error={creation.error} />
      <Form onSubmit={submitForm} isDisabled={isBusy || isDisabled}>
        <FormTextField control={control} name="name" label={t('site.name')} />
        <ZoneField control={control} />
        {sites.length > 0 && (
          <SelectField
            label={t('site.copyFrom')}
            hint={t(isSourcePending ? 'site.copyPending' : 'site.copyHint')}
            options={[
              { value: null, label: t('site.noCopy') },
              ...sites.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={sourceField.value}
            onChange={(siteId) => {
              sourceField.onChange(siteId);
              // A hidden field must not fail validation.
              if (siteId !== null) resetField('section_name');
            }}
          />
        )}
        {sourceField.value === null && (
          <FormTextField
            control={control}
            name="section_name"
            label={t('site.firstSection')}
            hint={t('site.firstSectionHint')}
          />
        )}
      </Form>
    </AdminPage>
  );
}
