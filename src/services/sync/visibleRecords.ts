import type { LocalRecords } from '@/domain/records/prepareSave';
import { getTableDefinition } from '@/domain/records/scopes';
import type { RecordScope } from '@/types/records/table';
import type { StoredRecord, TableName } from '@/types/records/tables';
import type { SyncedRecord } from '@/types/sync';

type RecordList = readonly SyncedRecord[];

/** By unfiltered list: the imports that it was last filtered with, and the result. */
const filteredLists = new WeakMap<RecordList, { imports: RecordList; visible: RecordList }>();

function omitIncompleteImports(all: RecordList, imports: RecordList): RecordList {
  const previous = filteredLists.get(all);
  if (previous?.imports === imports) return previous.visible;
  const importIds = new Set<unknown>([undefined, ...imports.map(({ id }) => id)]);
  const isVisible = (record: SyncedRecord): boolean => importIds.has(record.import_id);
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
  const visible = isImportable ? omitIncompleteImports(all, records.listRecords('imports', scope)) : all;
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
    const importId = record?.import_id as string | undefined;
    if (record && (importId === undefined || records.getRecord('imports', scope, importId))) {
      return record as unknown as StoredRecord<Table>;
    }
  }
  return undefined;
}
