import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatJapanDate } from '@/domain/geodesy/parameterFile';
import { buildDelete } from '@/domain/records/recordChanges';
import { ORGANIZATION_SCOPE } from '@/domain/records/scopes';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useImportParameterFile } from '@/hooks/measurement/useImportParameterFile';
import { useRecords } from '@/hooks/records/useRecords';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useNotifications } from '@/hooks/useNotifications';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { sortByPreference } from '@/services/measurement/ParameterFileCache';
import type { DeformationFile } from '@/types/records/deformationFile';
import { Button, Card, Column, ErrorBanner, IconButton, Row, StatusChip, Text } from '../ui';

function ParameterFileRow({ file }: { file: DeformationFile }): ReactElement {
  const { t } = useTranslation('coordinates');
  const { showError } = useNotifications();
  const confirmDelete = useDeleteConfirmation();
  const isOnDevice = useObservable(useServices().parameterFiles.filesById).has(file.id);
  const canChange = useCanChange();
  const saveChanges = useSaveChanges();
  const [now] = useState(Date.now);
  const { name, valid_from, valid_until } = file;
  const isValid = valid_from <= now && now < valid_until;

  async function deleteFile(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('files.deleteTitle', { name }),
      message: t('files.deleteMessage'),
    });
    if (isConfirmed) await saveChanges([buildDelete('deformation_files', file)]);
  }

  return (
    <Row testID="parameter-file">
      <Column gap="xs" isFlexible>
        <Row canWrap>
          <Text variant="heading" style={{ flexShrink: 1 }}>
            {name}
          </Text>
          <StatusChip
            severity={isValid ? 'success' : 'warning'}
            label={t(isValid ? 'files.valid' : 'files.notValid')}
          />
          {!isOnDevice && <StatusChip severity="warning" icon="cloud-off" label={t('files.notDownloaded')} />}
        </Row>
        <Text variant="secondary" color="mutedText">
          {t('files.period', { from: formatJapanDate(valid_from), until: formatJapanDate(valid_until - 1) })}
        </Text>
      </Column>
      {canChange(file) && (
        <IconButton
          icon="delete"
          color="danger"
          label={t('files.delete', { name })}
          onPress={() => deleteFile().catch(showError)}
        />
      )}
    </Row>
  );
}

export function ParameterFilesCard(): ReactElement {
  const { t } = useTranslation('coordinates');
  const { canEditSite } = useOpenSite();
  const files = useRecords('deformation_files', ORGANIZATION_SCOPE);
  const fileImport = useAsyncAction(useImportParameterFile());
  return (
    <Card title={t('files.title')}>
      <Text variant="secondary" color="mutedText">
        {t('files.description')}
      </Text>
      {files.length === 0 && <Text>{t('files.empty')}</Text>}
      {sortByPreference(files).map((file) => (
        <ParameterFileRow key={file.id} file={file} />
      ))}
      <ErrorBanner error={fileImport.error} />
      {canEditSite && (
        <Button
          icon="file-open"
          label={t('files.import')}
          isBusy={fileImport.isBusy}
          onPress={fileImport.run}
        />
      )}
    </Card>
  );
}
