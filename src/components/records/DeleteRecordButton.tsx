import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDelete } from '@/domain/records/recordChanges';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useNotifications } from '@/hooks/useNotifications';
import type { RecordEnvelope } from '@/types/records/table';
import type { RecordChange, TableName } from '@/types/records/tables';
import { IconButton } from '../ui';

interface DeleteRecordButtonProps {
  table: TableName;
  record: RecordEnvelope;
  /** Saved together with the deletion. */
  relatedChanges?: RecordChange[];
  /** Of the confirmation. */
  title: string;
  message: string;
  onDeleted: () => void;
}

/** Deletes `record` after a confirmation. Shown to its owner only. */
export function DeleteRecordButton({
  table,
  record,
  relatedChanges = [],
  title,
  message,
  onDeleted,
}: DeleteRecordButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { showError } = useNotifications();
  const confirmDelete = useDeleteConfirmation();
  const canChange = useCanChange();
  const saveChanges = useSaveChanges();
  if (!canChange(record)) return null;

  async function deleteRecord(): Promise<void> {
    if (!(await confirmDelete({ title, message }))) return;
    await saveChanges([buildDelete(table, record), ...relatedChanges]);
    onDeleted();
  }

  return (
    <IconButton
      icon="delete-outline"
      label={t('actions.delete')}
      onPress={() => deleteRecord().catch(showError)}
    />
  );
}
