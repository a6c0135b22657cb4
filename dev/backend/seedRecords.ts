import './emulatorEnvironment';
import { randomUUID } from 'node:crypto';
import { selectBatch } from '@/domain/records/buildChangeset';
import { getFrame } from '@/domain/records/coordinateSystem';
import type { Author } from '@/domain/records/recordFields';
import { orderChanges } from '@/domain/records/saveOrder';
import type { RecordChange } from '@/types/records/tables';
import type { PendingChange } from '@/types/sync';
import { applyChanges } from '../../functions/src/changesets/applyChanges';
import { loadSiteState } from '../../functions/src/changesets/loadScopeState';
import { runDocumentTransaction } from '../../functions/src/changesets/runDocumentTransaction';

function buildQueue(changes: readonly RecordChange[]): PendingChange[] {
  const save_id = randomUUID();
  return orderChanges(changes).map((change, queue_index) => ({
    id: randomUUID(),
    save_id,
    queue_index,
    table: change.table,
    op: change.op,
    record_id: change.id,
    record_name: '',
    scope: change.scope,
    payload: change.op === 'delete' ? undefined : change.fields,
    base_revision: 0,
    created_at: 0,
    monotonic_time: { clock_id: save_id, elapsed_ms: 0 },
  }));
}

async function applyBatch(author: Author, batch: PendingChange[]): Promise<void> {
  const { scope } = batch[0];
  const { results } = await runDocumentTransaction(async (transaction) => {
    const site =
      scope.site_id === null ? undefined : await loadSiteState(transaction, author.org_id, scope.site_id, []);
    const coordinate_system = site && { zone: site.zone, frame: getFrame(site.settings) };
    const changes = batch.map((change) => ({ ...change, coordinate_system }));
    return applyChanges(transaction, { author, scope, changes, sentAt: 0, receivedAt: Date.now() });
  });
  const failure = results.find(({ status }) => status !== 'applied');
  if (failure) throw new Error(`A seeded change of member ${author.id} failed: ${JSON.stringify(failure)}`);
}

/** Writes one save to the Firestore emulator with the logic of `applyChangeset`. Rejects if it is refused. */
export async function seedRecords(
  orgId: string,
  memberId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  const queue = buildQueue(changes);
  while (queue.length > 0) {
    await applyBatch({ id: memberId, org_id: orgId }, queue.splice(0, selectBatch(queue).length));
  }
}
