import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildProcessInsert, buildProcessSwap } from '@/domain/progress/processOrder';
import { buildDelete, buildUpdate } from '@/domain/records/recordChanges';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useSiteRecords } from '@/hooks/records/useRecords';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import type { RecordScope } from '@/types/records/table';
import type { WorkProcess } from '@/types/records/workProcess';
import { Button, Card, Column, ErrorBanner, Icon, IconButton, ListRow, NameDialog } from '../ui';

interface ProcessListProps {
  title: string;
  scope: RecordScope;
  /** The sorted processes of `scope`. */
  processes: readonly WorkProcess[];
}

export function ProcessList({ title, scope, processes }: ProcessListProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const confirmDelete = useDeleteConfirmation();
  const cells = useSiteRecords('progress_cells');
  const canChange = useCanChange();
  const saveChanges = useSaveChanges();
  const save = useAsyncAction(saveChanges);
  const [editing, setEditing] = useState<{ process?: WorkProcess }>();

  async function deleteProcess(process: WorkProcess): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('processes.deleteTitle', { name: process.name }),
      message: t('processes.deleteMessage'),
    });
    if (!isConfirmed) return;
    const processCells = cells.filter((cell) => cell.process_id === process.id && canChange(cell));
    await save.run([
      buildDelete('processes', process),
      ...processCells.map((cell) => buildDelete('progress_cells', cell)),
    ]);
  }

  return (
    <Card title={title} testID="process-list">
      <ErrorBanner error={save.error} />
      {processes.length > 0 && (
        <Column gap="none">
          {processes.map((process, index) => (
            <ListRow
              key={process.id}
              testID="process-item"
              title={process.name}
              indicator={<Icon name="edit" size={18} color="mutedText" />}
              onPress={() => setEditing({ process })}
              actions={
                <>
                  <IconButton
                    icon="arrow-upward"
                    label={t('common:actions.moveUp')}
                    isDisabled={index === 0}
                    onPress={() => save.run(buildProcessSwap(processes, index - 1))}
                  />
                  <IconButton
                    icon="arrow-downward"
                    label={t('common:actions.moveDown')}
                    isDisabled={index === processes.length - 1}
                    onPress={() => save.run(buildProcessSwap(processes, index))}
                  />
                  <IconButton
                    icon="delete-outline"
                    color="danger"
                    label={t('common:actions.delete')}
                    onPress={() => deleteProcess(process)}
                  />
                </>
              }
            />
          ))}
        </Column>
      )}
      <Button variant="secondary" icon="add" label={t('processes.add')} onPress={() => setEditing({})} />
      {editing && (
        <NameDialog
          title={editing.process ? t('common:actions.rename') : t('processes.add')}
          label={t('processes.name')}
          initialName={editing.process?.name}
          onSubmit={(name) =>
            saveChanges([
              editing.process
                ? buildUpdate('processes', editing.process, { name })
                : buildProcessInsert(scope, processes, name),
            ])
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
