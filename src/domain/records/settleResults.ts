import type { TableName } from '@/types/records/tables';
import type { ChangeResult, PendingChange, RecordVersion, RefusalReason, SyncNotice } from '@/types/sync';
import { type Author, buildRecord } from './recordFields';

export interface Settlement {
  /** The changes that leave the queue. */
  changeIds: Set<string>;
  notices: SyncNotice[];
  versionsByTable: Map<TableName, RecordVersion[]>;
}

/** A refusal also takes the rest of its save out of the queue, so the last part of an import is never sent alone. */
export function settleResults(
  author: Author,
  queue: readonly PendingChange[],
  results: ChangeResult[],
): Settlement {
  const resultsByChangeId = new Map(results.map((result) => [result.change_id, result]));
  const reasonsBySaveId = new Map<string, RefusalReason>();
  const settlement: Settlement = { changeIds: new Set(), notices: [], versionsByTable: new Map() };
  for (const change of queue) {
    const result = resultsByChangeId.get(change.id);
    if (result?.status === 'refused') reasonsBySaveId.set(change.save_id, result.reason);
    const reason = reasonsBySaveId.get(change.save_id);
    if (result || reason) settlement.changeIds.add(change.id);
    if (reason) settlement.notices.push({ kind: 'refusal', change, reason });
    if (!result || result.status === 'refused') continue;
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
