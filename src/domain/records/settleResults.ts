import type { TableName } from '@/types/records/tables';
import type { ChangeResult, PendingChange, RecordVersion, RefusalReason, SyncNotice } from '@/types/sync';
import { AppError } from '../AppError';
import { type Author, buildRecord } from './recordFields';
import { getTableDefinition } from './scopes';

export interface Settlement {
  /** The changes that leave the queue. */
  changeIds: Set<string>;
  notices: SyncNotice[];
  versionsByTable: Map<TableName, RecordVersion[]>;
}

export function buildRefusal(
  { id, save_id }: { id: string; save_id?: string },
  { code, parameters }: AppError,
): ChangeResult {
  return { status: 'refused', change_id: id, save_id, reason: { code, parameters } };
}

/** The results of a changeset that the security rules denied. Only its first save can need a manager. */
export function buildDenialResults(batch: readonly PendingChange[]): ChangeResult[] {
  return batch.some(({ table }) => getTableDefinition(table).minimumRole === 'manager')
    ? [buildRefusal(batch[0], new AppError('sync:managerRequired'))]
    : batch.map((change) => buildRefusal(change, new AppError('sync:roleRequired')));
}

/** A refusal also takes the rest of its save out of the queue, so the last part of an import is never sent alone. */
export function settleResults(
  author: Author,
  queue: readonly PendingChange[],
  results: ChangeResult[],
): Settlement {
  const resultsByChangeId = new Map(results.map((result) => [result.change_id, result]));
  const reasonsBySaveId = new Map<string, RefusalReason>();
  for (const result of results) {
    if (result.status === 'refused') reasonsBySaveId.set(result.save_id ?? queue[0].save_id, result.reason);
  }
  const settlement: Settlement = { changeIds: new Set(), notices: [], versionsByTable: new Map() };
  for (const change of queue) {
    const result = resultsByChangeId.get(change.id);
    const reason = reasonsBySaveId.get(change.save_id);
    if (result || reason) settlement.changeIds.add(change.id);
    if (!result || result.status === 'refused') {
      if (reason) settlement.notices.push({ kind: 'refusal', change, reason });
      continue;
    }
    if (result.remote) {
      const winner = result.status === 'applied' ? 'local' : 'remote';
      settlement.notices.push({ kind: 'conflict', change, remote: result.remote, winner });
    }
    if (result.status !== 'applied') continue;
    const versions = settlement.versionsByTable.get(change.table) ?? [];
    const record = buildRecord(author, change.scope, change, result);
    versions.push({ id: change.record_id, revision: result.revision, record });
    settlement.versionsByTable.set(change.table, versions);
  }
  return settlement;
}
