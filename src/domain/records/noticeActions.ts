import { type RecordChange, TABLE_NAMES } from '@/types/records/tables';
import type { ConflictNotice, PendingChange, RefusalNotice } from '@/types/sync';
import type { LocalRecords, SaveRequest } from './prepareSave';
import { buildDelete } from './recordChanges';
import { getIdList } from './recordFields';

/** Repeats a refused change. It restores a record that was deleted meanwhile. */
export function buildRetryRequest(
  { change, reason }: RefusalNotice,
  baseChangeId: string | undefined,
): SaveRequest {
  return {
    table: change.table,
    op: change.op === 'update' && reason.code === 'sync:recordDeleted' ? 'insert' : change.op,
    id: change.record_id,
    scope: change.scope,
    fields: change.payload,
    original: { ...change, base_change_id: baseChangeId },
  } as SaveRequest;
}

/** Saves the side of a conflict that lost, as a new edit. */
export function buildRestoreRequest({ change, remote, winner }: ConflictNotice): SaveRequest {
  const { table, scope, record_id, payload, coordinate_system } = change;
  const fields = winner === 'local' ? remote.fields : payload;
  // The user has seen the remote version in the notice, even if this device has not pulled it.
  const original = winner === 'local' ? undefined : { coordinate_system, base_revision: remote.revision };
  // Unlike an update, an insert is valid whether or not the record still exists.
  return { table, scope, id: record_id, op: fields ? 'insert' : 'delete', fields, original } as SaveRequest;
}

/** Deletes what earlier changesets stored, invisibly, for a refused insert: its chunks and its imported records. */
export function buildStagedDeletes(change: PendingChange, records: LocalRecords): RecordChange[] {
  const { table, op, scope, record_id, payload } = change;
  if (op !== 'insert' || records.hasHistory(table, scope, record_id)) return [];
  const chunkDeletes = getIdList(payload, 'chunk_ids').map((id) => buildDelete('chunks', { ...scope, id }));
  const recordDeletes = (table === 'imports' ? TABLE_NAMES : []).flatMap((importedTable) =>
    records
      .listRecords(importedTable, scope)
      .filter(({ import_id }) => import_id === record_id)
      .map((record) => buildDelete(importedTable, record)),
  );
  return [...chunkDeletes, ...recordDeletes];
}
