import type { LocalRecords } from '@/domain/records/prepareSave';
import { getTableDefinition } from '@/domain/records/scopes';
import type { RecordScope } from '@/types/records/table';
import type { StoredRecord, TableName } from '@/types/records/tables';
import type { SyncedRecord } from '@/types/sync';

type RecordList = readonly SyncedRecord[];

/** By unfiltered list: the imports that it was last filtered with, and the result. */
const filteredLists = new WeakMap<RecordList, { imports: RecordList; visible: RecordList }>();

/** The import record is sent last. Its tombstone counts too, so that a record which outlives it stays visible. */
function isRecordVisible(records: LocalRecords, record: SyncedRecord): boolean {
  return record.import_id === undefined || records.hasHistory('imports', record, record.import_id as string);
}

function omitIncompleteImports(records: LocalRecords, scope: RecordScope, all: RecordList): RecordList {
  const imports = records.listRecords('imports', scope);
  const previous = filteredLists.get(all);
  if (previous?.imports === imports) return previous.visible;
  const importIds = new Set<unknown>(imports.map(({ id }) => id));
  const isVisible = (record: SyncedRecord): boolean =>
    importIds.has(record.import_id) || isRecordVisible(records, record);
  const visible = all.every(isVisible) ? all : all.filter(isVisible);
  filteredLists.set(all, { imports, visible });
  return visible;
}

/** Without the records of incomplete imports. The same array until the table changes. */
export function listVisibleRecords<Table extends TableName>(
  records: LocalRecords,
  table: Table,
  scope: RecordScope,
): readonly StoredRecord<Table>[] {
  const all = records.listRecords(table, scope);
  const isImportable = 'import_id' in getTableDefinition(table).fields.shape;
  const visible = isImportable ? omitIncompleteImports(records, scope, all) : all;
  return visible as unknown as readonly StoredRecord<Table>[];
}

export function findVisibleRecord<Table extends TableName>(
  records: LocalRecords,
  table: Table,
  scopes: readonly RecordScope[],
  id: string,
): StoredRecord<Table> | undefined {
  for (const scope of scopes) {
    const record = records.getRecord(table, scope, id);
    if (record && isRecordVisible(records, record)) return record as unknown as StoredRecord<Table>;
  }
  return undefined;
}
