import { AppError } from '@/domain/AppError';
import { buildRestoreRequest, buildRetryRequest, buildStagedDeletes } from '@/domain/records/noticeActions';
import { prepareSave, type SaveContext, type SaveRequest } from '@/domain/records/prepareSave';
import { getScopeRole } from '@/domain/records/roles';
import { groupBySave } from '@/domain/records/saveOrder';
import { getScopeKey, getSiteScope } from '@/domain/records/scopes';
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
import { ChangesetSender } from './ChangesetSender';
import { ChunkCache } from './ChunkCache';
import { listTableAddresses, RecordCache, type TableAddress } from './RecordCache';
import { ScopeStatusCache } from './ScopeStatusCache';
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
const QUEUE_ID_KEY = 'queue_id';
/** Every change carries the id, which must differ only among the devices that write one record. */
const QUEUE_ID_LENGTH = 8;
/** The Firestore SDK aborts a commit after 15 s. A full changeset needs about 250 kbit/s, and this size 20 kbit/s. */
const SLOW_CONNECTION_BATCH_BYTES = 32 * 1024;

function getChangeKey({ queue_index }: PendingChange): string {
  return String(queue_index).padStart(12, '0');
}

/**
 * One member's records, PendingChange queue and notices on this device. It has no timers: the caller decides when
 * to send. Its storage writes are ordered so that a restart between any two loses and repeats nothing.
 */
export class Replica {
  readonly records: RecordCache;
  readonly chunks: ChunkCache;
  readonly scopeStatuses: ScopeStatusCache;
  readonly queue: StoredList<PendingChange>;
  readonly notices: StoredList<SyncNotice>;
  /** Names this replica's lock and its broadcasts. */
  readonly topic: string;
  private readonly sender: ChangesetSender;
  private readonly counters: JsonStore<number | string>;
  /** Differs from the stored counter after a save in another tab. */
  private nextQueueIndex = 0;
  /** Set from a timeout until the queue is empty. */
  private preferredBatchBytes: number | undefined;

  constructor(private readonly dependencies: ReplicaDependencies) {
    const { storage, backend, getDirectory, readClock, createId } = dependencies;
    const author = getDirectory().roles;
    this.topic = `records/${author.id}`;
    this.records = new RecordCache(author, createMemberStore(storage, author.id, 'records'), createId);
    this.chunks = new ChunkCache(createMemberStore(storage, author.id, 'chunks'), this.records, backend);
    this.scopeStatuses = new ScopeStatusCache(createMemberStore(storage, author.id, 'scopes'));
    this.queue = new StoredList(createMemberStore(storage, author.id, 'pending'));
    this.notices = new StoredList(createMemberStore(storage, author.id, 'notices'));
    this.sender = new ChangesetSender(author, backend, readClock);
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

  /** Queues the saves of `refusals` again. A save that is still invalid stays refused, and its error is rethrown. */
  retryRefusals(refusals: readonly RefusalNotice[]): Promise<void> {
    return this.runWrite(async () => {
      const notices = await this.listRefusalsOfSaves(refusals);
      const noticesById = new Map(notices.map((notice) => [notice.change.id, notice]));
      // A change that was made on top of a refused one must not conflict with the retry of that one.
      const retryIds = new Map<string | undefined, string | undefined>();
      const errors: unknown[] = [];
      for (const save of groupBySave(notices.map(({ change }) => change))) {
        const requests = save.map(({ id, base_change_id }) =>
          buildRetryRequest(noticesById.get(id)!, retryIds.get(base_change_id) ?? base_change_id),
        );
        try {
          await this.enqueueChanges(requests, this.dependencies.readClock());
          for (const { id, table, scope, record_id } of save) {
            retryIds.set(id, this.records.getPendingChange(table, scope, record_id)?.id);
          }
        } catch (error) {
          errors.push(error);
        }
      }
      await this.notices.removeItems(({ change }) => retryIds.has(change.id), { isAtomic: true });
      if (errors.length > 0) throw errors[0];
    });
  }

  /** Drops the saves of `refusals`, and deletes what their earlier changesets staged on the server. */
  discardRefusals(refusals: readonly RefusalNotice[]): Promise<void> {
    return this.runWrite(async () => {
      const changes = new Set((await this.listRefusalsOfSaves(refusals)).map(({ change }) => change));
      await this.notices.removeItems(({ change }) => changes.has(change), { isAtomic: true });
      await this.records.loadTables(listTableAddresses([...changes].map(({ scope }) => scope)));
      const deletes = [...changes].flatMap((change) => buildStagedDeletes(change, this.records));
      // A member who lost the role cannot delete them, and they stay invisible.
      if (deletes.length > 0)
        await this.enqueueChanges(deletes, this.dependencies.readClock()).catch(() => undefined);
    });
  }

  async restoreOverwritten(conflict: ConflictNotice): Promise<void> {
    await this.saveChanges([buildRestoreRequest(conflict)]);
    await this.dismissConflicts([conflict]);
  }

  dismissConflicts(conflicts: readonly ConflictNotice[]): Promise<void> {
    const changeIds = new Set(conflicts.map(({ change }) => change.id));
    return this.runWrite(() => this.notices.removeItems(({ change }) => changeIds.has(change.id)));
  }

  /** Sends one changeset or large save, and settles its results. Resolves to false if the queue was empty. */
  sendNextChangeset(): Promise<boolean> {
    return this.dependencies.tabs.runExclusive(`${this.topic}/send`, async () => {
      await this.reloadState();
      const queue = this.queue.getValue();
      if (queue.length === 0) return false;
      const results = await this.sender
        .submitNextBatch(queue, this.preferredBatchBytes)
        .catch((error: { code?: unknown }) => {
          if (error.code === 'deadline-exceeded') this.preferredBatchBytes = SLOW_CONNECTION_BATCH_BYTES;
          throw error;
        });
      await this.runWrite(() => this.settleChangeset(queue[0], results));
      if (this.queue.getValue().length === 0) this.preferredBatchBytes = undefined;
      return true;
    });
  }

  /** Drops the segments of a scope that was revoked while they were being fetched. */
  addSegments(additions: (TableAddress & { segment: Segment })[]): Promise<void> {
    return this.runWrite(() =>
      this.records.addSegments(additions.filter(({ scope }) => !this.isRevoked(scope))),
    );
  }

  /** Call after a pull of every table up to `sequenceNumber`. Resolves once those and their chunks are on disk. */
  async completeOfflineCopy(scope: RecordScope, sequenceNumber: number, signal: AbortSignal): Promise<void> {
    const isCancelled = (): boolean => signal.aborted || this.isRevoked(scope);
    await this.runExclusive(() => this.records.flushSegments());
    if (isCancelled()) return;
    await this.scopeStatuses.updateStatus(scope, { is_downloaded: true });
    await this.chunks.reconcileScope(scope, signal);
    if (!isCancelled())
      await this.scopeStatuses.updateStatus(scope, { downloaded_sequence_number: sequenceNumber });
  }

  /** Empties the cache of `scope`. Its status goes last, so that an interrupted reset is detected again. */
  resetScope(scope: RecordScope): Promise<void> {
    const isReset = (candidate: RecordScope): boolean => getScopeKey(candidate) === getScopeKey(scope);
    return this.runWrite(async () => {
      await this.records.resetScopes(isReset);
      for (const cache of [this.chunks, this.scopeStatuses]) await cache.purgeScopes(isReset);
    });
  }

  /** Removes cached records that the member may no longer read. Pending and refused changes stay. */
  purgeRevokedScopes(): Promise<void> {
    return this.runWrite(async () => {
      await this.purgeScopes((scope) => this.isRevoked(scope));
      await this.notices.removeItems(
        ({ kind, change }) => kind === 'conflict' && this.isRevoked(change.scope),
      );
    });
  }

  /** Removes everything that the server can supply again. */
  purgeAllScopes(): Promise<void> {
    return this.runWrite(() => this.purgeScopes(() => true));
  }

  private async purgeScopes(isPurged: (scope: RecordScope) => boolean): Promise<void> {
    for (const cache of [this.scopeStatuses, this.records, this.chunks]) await cache.purgeScopes(isPurged);
  }

  private async listRefusalsOfSaves(refusals: readonly RefusalNotice[]): Promise<RefusalNotice[]> {
    const saveIds = new Set(refusals.map(({ change }) => change.save_id));
    await this.readStoredState();
    return this.notices
      .getValue()
      .filter((notice) => notice.kind === 'refusal')
      .filter(({ change }) => saveIds.has(change.save_id));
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
    await this.notices.reloadItems();
    await this.records.reloadTables(() => this.queue.reloadItems());
  }

  private async enqueueChanges(requests: SaveRequest[], time: ClockReading): Promise<void> {
    const { getDirectory, createId } = this.dependencies;
    const scopes = requests.flatMap(({ scope }) => [scope, getSiteScope(scope.site_id)]);
    try {
      await this.records.loadTables(listTableAddresses(scopes));
      const counters = new Map(await this.counters.readEntries([QUEUE_ID_KEY, NEXT_QUEUE_INDEX_KEY]));
      const queueId = String(counters.get(QUEUE_ID_KEY) ?? createId().slice(0, QUEUE_ID_LENGTH));
      const storedQueueIndex = Number(counters.get(NEXT_QUEUE_INDEX_KEY) ?? 0);
      if (storedQueueIndex !== this.nextQueueIndex) await this.readStoredState();
      const firstQueueIndex = Math.max(
        storedQueueIndex,
        (this.queue.getValue().at(-1)?.queue_index ?? -1) + 1,
      );
      const { records } = this;
      const context = { directory: getDirectory(), records, time, queueId, firstQueueIndex, createId };
      const changes = prepareSave(requests, context);
      await this.counters.writeEntries([
        [QUEUE_ID_KEY, queueId],
        [NEXT_QUEUE_INDEX_KEY, firstQueueIndex + changes.length],
      ]);
      this.nextQueueIndex = firstQueueIndex + changes.length;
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
    await this.queue.removeItems(({ id }) => changeIds.has(id), { isAtomic: true });
  }
}
