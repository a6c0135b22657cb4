import { randomUUID } from 'node:crypto';
import { getScopePath } from '@/domain/records/scopes';
import { FORMAT_VERSION } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import { TABLES } from '@/types/records/tables';
import type { SyncedRecord } from '@/types/sync';
import { advanceCounter, getCounterPath } from '../changesets/sequenceCounter';
import { firestore } from '../shared';
import type { CommandContext } from './commandContext';

/** The caller owns the copies. Each `target` must be a new scope, because its revisions start at 1. */
export async function copyProcesses(
  { transaction, caller }: CommandContext,
  scopePairs: { source: RecordScope; target: RecordScope }[],
): Promise<void> {
  const sourceSnapshots = await Promise.all(
    scopePairs.map(({ source }) =>
      transaction.get(firestore.collection(`${getScopePath(caller.org_id, source)}/processes`)),
    ),
  );
  const now = Date.now();
  for (const [scopeIndex, { target }] of scopePairs.entries()) {
    const { docs, size } = sourceSnapshots[scopeIndex];
    if (size === 0) continue;
    const targetPath = getScopePath(caller.org_id, target);
    for (const [index, snapshot] of docs.entries()) {
      const record: SyncedRecord = {
        ...TABLES.processes.fields.parse(snapshot.data()),
        ...target,
        id: randomUUID(),
        org_id: caller.org_id,
        owner_id: caller.id,
        updated_by: caller.id,
        updated_at: now,
        revision: index + 1,
        change_id: randomUUID(),
        format_version: FORMAT_VERSION,
      };
      transaction.create(firestore.doc(`${targetPath}/processes/${record.id}`), record);
    }
    const counter = advanceCounter(undefined, [{ table: 'processes', revision: size }], now);
    transaction.create(firestore.doc(getCounterPath(targetPath)), counter);
  }
}
