import { AppError } from '@/domain/AppError';
import { buildChangeset, selectBatch } from '@/domain/records/buildChangeset';
import { prepareSave, type SaveContext, type SaveRequest } from '@/domain/records/prepareSave';
import { getScopeRole } from '@/domain/records/roles';
import { getScopeKey, getSiteScope, listReplicatedTables } from '@/domain/records/scopes';
import type { Segment } from '@/domain/records/segments';
import { settleResults } from '@/domain/records/settleResults';
import type { RecordScope } from '@/types/records/table';
import type {
  ChangeResult,
  ClockReading,
  ConflictNotice,
  PendingChange,
  RefusalNotice,
  SyncNotice,
} from '@/types/sync';
import type { KeyValueStore } from '../storage/KeyValueStore';
import { createMemberStore, type JsonStore } from '../storage/memberStorage';
import type { TabCoordinator } from '../storage/TabCoordinator';
import { ChunkCache } from './ChunkCache';
import { RecordCache, type TableAddress } from './RecordCache';
import { StoredList } from './StoredList';
import type { SyncBackend } from './SyncBackend';

export interface ReplicaDependencies {
  storage: KeyValueStore;
  tabs: TabCoordinator;
  backend: SyncBackend;
  getDirectory: () => SaveContext['directory'];
  readClock: () => ClockReading;
  createId: () => string;
}

const NEXT_QUEUE_INDEX_KEY = 'next_queue_index';

function getChangeKey({ queue_index }: PendingChange): string {
  return String(queue_index).padStart(12, '0');
}

export function listTableAddresses(scopes: readonly RecordScope[]): TableAddress[] {
  const distinctScopes = new Map(scopes.map((scope) => [getScopeKey(scope), scope]));
  return [...distinctScopes.values()].flatMap((scope) =>
    listReplicatedTables(scope).map((table) => ({ table, scope })),
  );
}

/**
 * One member's records, PendingChange queue and notices on this device. It has no timers: the caller decides when
 * to send. Its storage writes are ordered so that a restart between any two loses and repeats nothing.
 */
export class Replica {
  readonly records: RecordCache;
  readonly chunks: ChunkCache;
  readonly queue: StoredList<PendingChange>;
  readonly notices: StoredList<SyncNotice>;
  /** Names this replica's lock and its broadcasts. */
  readonly topic: string;
  private readonly counters: JsonStore<number>;

  constructor(private readonly dependencies: ReplicaDependencies) {
    const { storage, backend, getDirectory, createId } = dependencies;
    const author = getDirectory().roles;
    this.topic = `records/${author.id}`;
    this.records = new RecordCache(author, createMemberStore(storage, author.id, 'records'), createId);
    this.chunks = new ChunkCache(createMemberStore(storage, author.id, 'chunks'), this.records, backend);
    this.queue = new StoredList(createMemberStore(storage, author.id, 'pending'));
    this.notices = new StoredList(createMemberStore(storage, author.id, 'notices'));
    this.counters = createMemberStore(storage, author.id, 'counters');
    this.queue.subscribe(() => this.records.applyQueue(this.queue.getValue()));
  }

  /** Reads what an earlier run or another tab stored. */
  reloadState(): Promise<void> {
    return this.runExclusive(() => this.readStoredState());
  }

  retainTables(addresses: TableAddress[]): Promise<void> {
    return this.runExclusive(() => this.records.retainTables(addresses));
  }

  /** Validates all requests, and resolves once all are durable. Rejects with an AppError, having saved none. */
  readonly saveChanges = (requests: SaveRequest[]): Promise<void> => {
    const time = this.dependencies.readClock();
    return this.runWrite(() => this.enqueueChanges(requests, time));
  };

  /** Queues the refused changes of one save again. A record that was deleted meanwhile is restored. */
  retrySave(saveId: string): Promise<void> {
    const isRetried = (notice: SyncNotice): notice is RefusalNotice =>
      notice.kind === 'refusal' && notice.change.save_id === saveId;
    return this.runWrite(async () => {
      await this.notices.reloadItems();
      const refusals = this.notices.getValue().filter(isRetried);
      const requests = refusals.map(({ change, reason }) => ({
        table: change.table,
        op: change.op === 'update' && reason.code === 'sync:recordDeleted' ? 'insert' : change.op,
        id: change.record_id,
        scope: change.scope,
        fields: change.payload,
        original: change,
      }));
      await this.enqueueChanges(requests as SaveRequest[], this.dependencies.readClock());
      await this.notices.removeItems(isRetried);
    });
  }

  /** Saves the side of a conflict that lost, as a new edit. */
  async restoreOverwritten(conflict: ConflictNotice): Promise<void> {
    const { table, scope, record_id, payload, coordinate_system } = conflict.change;
    const isRemoteRestored = conflict.winner === 'local';
    const fields = isRemoteRestored ? conflict.remote.fields : payload;
    const original = isRemoteRestored ? undefined : { coordinate_system };
    const request = { table, scope, id: record_id, op: fields ? 'insert' : 'delete', fields, original };
    await this.saveChanges([request as SaveRequest]);
    await this.removeNotices([conflict]);
  }

  removeNotices(notices: readonly SyncNotice[]): Promise<void> {
    const changeIds = new Set(notices.map(({ change }) => change.id));
    return this.runWrite(() => this.notices.removeItems(({ change }) => changeIds.has(change.id)));
  }

  /** Sends one changeset and settles its results. Resolves to false if the queue was empty. */
  sendNextChangeset(): Promise<boolean> {
    const { tabs, backend, getDirectory, readClock } = this.dependencies;
    return tabs.runExclusive(`${this.topic}/send`, async () => {
      await this.reloadState();
      const batch = selectBatch(this.queue.getValue());
      if (batch.length === 0) return false;
      // The head's id was stored with the change, so every attempt, in any tab or run, uses one idempotency key.
      const [head] = batch;
      const changeset = buildChangeset(getDirectory().roles, batch, readClock());
      const results = await backend.submitChangeset(head.id, changeset);
      await this.runWrite(() => this.settleChangeset(head, results));
      return true;
    });
  }

  /** Drops the segments of a scope that was revoked while they were being fetched. */
  addSegments(additions: (TableAddress & { segment: Segment })[]): Promise<void> {
    return this.runWrite(() =>
      this.records.addSegments(additions.filter(({ scope }) => !this.isRevoked(scope))),
    );
  }

  /** Removes cached records that the member may no longer read. Pending and refused changes stay. */
  purgeRevokedScopes(): Promise<void> {
    return this.purgeScopes((scope) => this.isRevoked(scope));
  }

  purgeScopes(isPurged: (scope: RecordScope) => boolean): Promise<void> {
    return this.runWrite(async () => {
      await this.records.purgeScopes(isPurged);
      await this.chunks.purgeScopes(isPurged);
      await this.notices.removeItems(({ kind, change }) => kind === 'conflict' && isPurged(change.scope));
    });
  }

  private isRevoked(scope: RecordScope): boolean {
    return getScopeRole(this.dependencies.getDirectory().roles, scope) === undefined;
  }

  private runExclusive(operation: () => Promise<void>): Promise<void> {
    return this.dependencies.tabs.runExclusive(this.topic, operation);
  }

  private runWrite(operation: () => Promise<void>): Promise<void> {
    return this.runExclusive(operation).finally(() => this.dependencies.tabs.broadcast(this.topic));
  }

  private async readStoredState(): Promise<void> {
    await this.records.reloadTables();
    await this.queue.reloadItems();
    await this.notices.reloadItems();
  }

  private async enqueueChanges(requests: SaveRequest[], time: ClockReading): Promise<void> {
    const { getDirectory, createId } = this.dependencies;
    const scopes = requests.flatMap(({ scope }) => [scope, getSiteScope(scope.site_id)]);
    try {
      await this.records.loadTables(listTableAddresses(scopes));
      const [counter] = await this.counters.readEntries([NEXT_QUEUE_INDEX_KEY]);
      const lastQueueIndex = this.queue.getValue().at(-1)?.queue_index ?? -1;
      const firstQueueIndex = Math.max(counter?.[1] ?? 0, lastQueueIndex + 1);
      const context = { directory: getDirectory(), records: this.records, time, firstQueueIndex, createId };
      const changes = prepareSave(requests, context);
      await this.counters.writeEntries([[NEXT_QUEUE_INDEX_KEY, firstQueueIndex + changes.length]]);
      await this.queue.addEntries(changes.map((change) => [getChangeKey(change), change]));
    } catch (cause) {
      throw cause instanceof AppError ? cause : new AppError('common:saveFailed', {}, { cause });
    }
  }

  private async settleChangeset(head: PendingChange, results: ChangeResult[]): Promise<void> {
    const author = this.dependencies.getDirectory().roles;
    const { changeIds, notices, versionsByTable } = settleResults(author, this.queue.getValue(), results);
    if (!changeIds.has(head.id)) throw new Error(`Changeset ${head.id} has no result for its first change`);
    await this.notices.addEntries(notices.map((notice) => [getChangeKey(notice.change), notice]));
    const { scope } = head;
    for (const [table, versions] of this.isRevoked(scope) ? [] : versionsByTable) {
      if (table === 'chunks') {
        for (const { id, record } of versions) {
          if (record) await this.chunks.storeText(scope, id, record.data as string);
        }
      } else {
        // The range is empty because other devices may have written revisions that this one has not seen.
        const { revision } = versions[0];
        await this.records.addSegments([
          { table, scope, segment: { from: revision, to: revision, versions } },
        ]);
      }
    }
    await this.queue.removeItems(({ id }) => changeIds.has(id));
  }
}
