import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/domain/text/dates';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ConflictNotice } from '@/types/sync';
import { Button, Card, Column, DataTable, ErrorBanner, Row, type TableColumn, Text } from '../ui';
import { ExportChangesButtons } from './ChangeList';
import { type ConflictRow, useChangeText } from './useChangeText';

export function ConflictCard({ conflict }: { conflict: ConflictNotice }): ReactElement {
  const { t } = useTranslation('sync');
  const { replica } = useMemberSession();
  const getMemberName = useMemberName();
  const { formatRecord, formatLocation, listConflictRows } = useChangeText();
  const restore = useAsyncAction(() => replica.restoreOverwritten(conflict));
  const dismiss = useAsyncAction(() => replica.dismissConflicts([conflict]));
  const { change, remote, winner } = conflict;
  const isRestorable = winner === 'remote' || !remote.is_truncated;
  const overwritten =
    winner === 'local' ? { ...change, op: 'update' as const, payload: remote.fields } : change;

  const columns: TableColumn<ConflictRow>[] = [
    { title: t('conflict.field'), width: 72, renderCell: (row) => row.label },
    ...(['local', 'remote'] as const).map((side) => ({
      title: side === winner ? t('conflict.kept', { side: t(`conflict.${side}`) }) : t(`conflict.${side}`),
      width: 104,
      renderCell: (row: ConflictRow) => row[side],
    })),
  ];
  return (
    <Card testID="conflict-notice">
      <Column gap="none">
        <Text variant="heading">{formatRecord(change.table, change.record_name)}</Text>
        <Text variant="secondary" color="mutedText">
          {formatLocation(change.scope)}
        </Text>
      </Column>
      <Text variant="secondary">
        {t('conflict.description', {
          member: getMemberName(remote.updated_by),
          time: formatDateTime(remote.updated_at),
        })}
      </Text>
      <DataTable label={t('conflict.title')} columns={columns} items={listConflictRows(conflict)} />
      <ErrorBanner error={restore.error ?? dismiss.error} />
      <Row canWrap>
        <Button label={t('conflict.dismiss')} onPress={dismiss.run} />
        <Button
          variant="secondary"
          label={t('conflict.restore')}
          isBusy={restore.isBusy}
          isDisabled={!isRestorable}
          onPress={restore.run}
        />
        {isRestorable && <ExportChangesButtons changes={[overwritten]} />}
      </Row>
    </Card>
  );
}
