import { v4 as createUuid } from 'uuid';
import type { RecordEnvelope, RecordScope } from '@/types/records/table';
import type { RecordChange, RecordFields, StoredRecord, TableName } from '@/types/records/tables';

export function getRecordScope({ site_id, section_id }: RecordScope): RecordScope {
  return { site_id, section_id };
}

export function buildInsert<Table extends TableName>(
  table: Table,
  scope: RecordScope,
  fields: RecordFields<Table>,
  id: string = createUuid(),
): RecordChange {
  return { table, op: 'insert', id, scope, fields } as RecordChange;
}

/** A field that `patch` sets to undefined is removed. Saving strips the envelope fields of `record`. */
export function buildUpdate<Table extends TableName>(
  table: Table,
  record: StoredRecord<Table>,
  patch: Partial<RecordFields<Table>>,
): RecordChange {
  const fields = { ...record, ...patch };
  return { table, op: 'update', id: record.id, scope: getRecordScope(record), fields } as RecordChange;
}

export function buildDelete(
  table: TableName,
  record: RecordScope & Pick<RecordEnvelope, 'id'>,
): RecordChange {
  return { table, op: 'delete', id: record.id, scope: getRecordScope(record) };
}
