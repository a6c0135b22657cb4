import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeForSearch } from '@/domain/text/search';
import { useAdminApi } from '@/hooks/admin/useAdminApi';
import { useSiteUsage } from '@/hooks/admin/useSiteUsage';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { WorkSection } from '@/types/directory';
import { Banner, Button, Dialog, ErrorBanner, LoadingState, Text, TextField } from '../ui';

/** A section that holds records is deleted only after its name is typed. */
export function DeleteSectionDialog({
  section,
  onClose,
}: {
  section: WorkSection;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { changeDirectory } = useAdminApi();
  const usage = useSiteUsage(section.site_id);
  const [typedName, setTypedName] = useState('');
  const recordCount = usage.value?.record_counts[section.id] ?? 0;
  const isConfirmed = recordCount === 0 || normalizeForSearch(typedName) === normalizeForSearch(section.name);
  const deletion = useAsyncAction(async () => {
    try {
      await changeDirectory({
        type: 'delete_section',
        site_id: section.site_id,
        section_id: section.id,
        confirmed_record_count: recordCount,
      });
    } catch (error) {
      setTypedName('');
      usage.reload();
      throw error;
    }
    onClose();
  });

  return (
    <Dialog
      title={t('sections.deleteTitle', { name: section.name })}
      onClose={onClose}
      actions={
        <>
          <Button isFlexible variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
          <Button
            isFlexible
            variant="danger"
            label={t('common:actions.delete')}
            isBusy={deletion.isBusy}
            isDisabled={!usage.value || !isConfirmed}
            onPress={deletion.run}
          />
        </>
      }
    >
      {usage.error ? (
        <ErrorBanner error={usage.error} onRetry={usage.reload} />
      ) : (
        <ErrorBanner error={deletion.error} />
      )}
      {usage.isLoading && <LoadingState />}
      {usage.value && recordCount === 0 && <Text>{t('sections.deleteEmpty')}</Text>}
      {recordCount > 0 && (
        <>
          <Banner
            severity="warning"
            title={t('sections.recordCount', { recordCount })}
            message={t('sections.deleteWarning')}
          />
          <TextField
            label={t('sections.typeName')}
            value={typedName}
            onChangeText={setTypedName}
            autoCorrect={false}
          />
        </>
      )}
    </Dialog>
  );
}
