import type { RecordChange } from '@/types/records/tables';
import type { SentChange } from '@/types/sync';
import { getScopeKey } from './scopes';

/** Whether other devices show nothing of the change until a later change of its save refers to it. */
export function isStagedChange({ table, op, base_revision, payload }: SentChange): boolean {
  return op === 'insert' && base_revision === 0 && (table === 'chunks' || payload?.import_id !== undefined);
}

/**
 * A save can span changesets, so each prefix of it must be valid: settings precede the points computed with them,
 * a record follows what it refers to, and the import record, which makes an import visible, is last.
 */
function getSendRank({ table, op }: RecordChange): number {
  if (table === 'coordinate_settings') return 0;
  if (table === 'imports') return 7;
  if (op === 'delete') return table === 'features' ? 5 : 6;
  if (op === 'update') return 4;
  if (table === 'chunks') return 1;
  return table === 'features' ? 3 : 2;
}

/** In sending order, with only the last change of each record. */
export function orderChanges<Change extends RecordChange>(changes: readonly Change[]): Change[] {
  const changesByRecord = new Map(
    changes.map((change) => [`${getScopeKey(change.scope)}/${change.table}/${change.id}`, change]),
  );
  return [...changesByRecord.values()].sort((left, right) => getSendRank(left) - getSendRank(right));
}

/** Runs of consecutive changes with one `save_id`. */
export function groupBySave<Change extends SentChange>(changes: readonly Change[]): Change[][] {
  const saves: Change[][] = [];
  changes.forEach((change, index) => {
    if (change.save_id === changes[index - 1]?.save_id) saves[saves.length - 1].push(change);
    else saves.push([change]);
  });
  return saves;
}
