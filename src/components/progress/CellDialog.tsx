import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type CellProgress, INITIAL_PROGRESS } from '@/domain/progress/progressStatus';
import { getProgressCellId } from '@/domain/progress/progressSummary';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { getScopeRole, hasMinimumRole } from '@/domain/records/roles';
import { listScopeMembers } from '@/domain/records/scopeMembers';
import { formatDateTime } from '@/domain/text/dates';
import { useDirectory, useMemberName } from '@/hooks/directory/useDirectory';
import { useRecord } from '@/hooks/records/useRecords';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { Banner, DetailRow, Dialog, StatusChip, Text } from '../ui';
import { CellForm } from './CellForm';
import type { CellAddress } from './MatrixCell';
import { STATUS_APPEARANCE } from './statusAppearance';

/** A form for the section's editors, and the same values as text for its viewers. */
export function CellDialog({
  process,
  section,
  onClose,
}: CellAddress & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('progress');
  const directory = useDirectory();
  const getMemberName = useMemberName();
  const saveChanges = useSaveChanges();
  const cellId = getProgressCellId(section.id, process.id);
  const cell = useRecord('progress_cells', cellId);
  const progress = cell ?? INITIAL_PROGRESS;
  const scope = { site_id: section.site_id, section_id: section.id };
  const role = getScopeRole(directory.roles, scope);
  const title = `${process.name} / ${section.name}`;

  const assigneeRow = (
    <DetailRow
      label={t('assignee')}
      value={progress.assignee_id ? getMemberName(progress.assignee_id) : t('unassigned')}
    />
  );
  const lastChange = cell && (
    <Text variant="secondary" color="mutedText">
      {t('lastChange', { name: getMemberName(cell.updated_by), time: formatDateTime(cell.updated_at) })}
    </Text>
  );

  async function saveCell(patch: Partial<CellProgress>): Promise<void> {
    // Offline, an unchanged cell would become the later edit and overwrite a colleague's.
    if (Object.keys(patch).length === 0) return;
    await saveChanges([
      cell
        ? buildUpdate('progress_cells', cell, patch)
        : buildInsert(
            'progress_cells',
            scope,
            { ...INITIAL_PROGRESS, ...patch, process_id: process.id },
            cellId,
          ),
    ]);
  }

  if (hasMinimumRole(role, 'editor')) {
    const assignableMembers = role === 'manager' ? listScopeMembers(directory, scope, 'editor') : undefined;
    return (
      <CellForm {...{ title, progress, assignableMembers, onClose }} onSubmit={saveCell}>
        {!assignableMembers && assigneeRow}
        {lastChange}
      </CellForm>
    );
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <DetailRow
        label={t('status')}
        value={
          <StatusChip {...STATUS_APPEARANCE[progress.status]} label={t(`statuses.${progress.status}`)} />
        }
      />
      <DetailRow label={t('percent')} value={`${progress.percent}%`} isNumeric />
      {assigneeRow}
      <DetailRow label={t('note')} value={progress.note || '—'} />
      {lastChange}
      <Banner severity="info" message={t('readOnly')} />
    </Dialog>
  );
}
