import type { Directory } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import type { SequenceCounter } from '@/types/sync';
import { createObservable, type MutableObservable } from '../observable';
import { keepSubscribed } from './keepSubscribed';
import { pullChanges } from './pullChanges';
import { listTableAddresses, type TableAddress } from './RecordCache';
import { Replica, type ReplicaDependencies } from './Replica';
import { RetryLoop } from './RetryLoop';
import type { LiveSyncBackend } from './SyncBackend';

interface SessionDependencies extends Omit<ReplicaDependencies, 'getDirectory'> {
  backend: LiveSyncBackend;
  waitForCredentials: () => Promise<unknown>;
}

interface WatchOptions {
  signal: AbortSignal;
  /** Default: every table, and the chunks that their records list. */
  tables?: readonly TableName[];
}

/** How long a site that has never been cached waits for its first download before it opens with what it has. */
const FIRST_PULL_TIMEOUT_MS = 15_000;

function listWatchedTables(scopes: readonly RecordScope[], tables: WatchOptions['tables']): TableAddress[] {
  return listTableAddresses(scopes).filter(({ table }) => tables?.includes(table) ?? true);
}

/** The signed-in member's data, and the loops that synchronize it with the server. */
export class MemberSession {
  readonly replica: Replica;
  readonly directory: MutableObservable<Directory>;
  readonly connection = createObservable<'connecting' | 'online' | 'offline'>('connecting');
  /** The latest failure of each loop that is being retried. */
  readonly errors = createObservable<ReadonlyMap<object, unknown>>(new Map());
  /** The watched scopes that have not been brought up to date since their watch began. */
  readonly staleScopes = createObservable<readonly RecordScope[]>([]);
  /** The number of watches that cover every table. */
  readonly openSiteCount = createObservable(0);
  readonly isPrefetching = createObservable(false);
  private readonly loops = new Set<RetryLoop>();
  private readonly watchedTables = new Set<TableAddress[]>();

  constructor(
    directory: Directory,
    private readonly dependencies: SessionDependencies,
  ) {
    this.directory = createObservable(directory);
    this.replica = new Replica({ ...dependencies, getDirectory: this.directory.getValue });
  }

  /** Reads the queue from storage, then sends it whenever it is not empty, until `signal` aborts. */
  async startSending(signal: AbortSignal): Promise<void> {
    const { replica, dependencies } = this;
    const reloader = this.createLoop(() => replica.reloadState(), signal);
    keepSubscribed(() => dependencies.tabs.subscribe(replica.topic, reloader.requestRun), signal);
    await Promise.all([replica.reloadState(), replica.scopeStatuses.loadStatuses()]);
    const sender = this.createLoop(async () => {
      if (replica.queue.getValue().length === 0) return;
      await dependencies.waitForCredentials();
      if (signal.aborted) return;
      await replica.sendNextChangeset();
      sender.requestRun();
    }, signal);
    // While a failed send waits for its retry, a save does not start another attempt.
    replica.queue.subscribe(() => this.errors.getValue().has(sender) || sender.requestRun());
    sender.requestRun();
  }

  /** Runs every loop now, without waiting for its retry delay. */
  readonly runLoops = (): void => this.loops.forEach((loop) => loop.requestRun());

  /** Also skips the delay before the backend's next connection attempt. */
  readonly requestSync = async (): Promise<void> => {
    if (this.connection.getValue() === 'offline') await this.dependencies.backend.reconnect();
    this.runLoops();
  };

  /** Resolves once the tables can be shown, and keeps them current until `signal` aborts. */
  async watchScopes(scopes: readonly RecordScope[], { signal, tables }: WatchOptions): Promise<void> {
    const addresses = listWatchedTables(scopes, tables);
    if (!tables) {
      const { getValue, setValue } = this.openSiteCount;
      setValue(getValue() + 1);
      signal.addEventListener('abort', () => setValue(getValue() - 1));
    }
    // Marked before the cache is read, so that the indicator does not say "Synced" meanwhile.
    const staleScopeRemovers = scopes.map((scope) => this.addStaleScope(scope, signal));
    await this.retainTables(addresses, signal);
    if (signal.aborted) return;
    const firstPulls = scopes.map((scope, index) =>
      this.watchScope(scope, staleScopeRemovers[index], { signal, tables }),
    );
    const isCached = scopes.some(
      (scope) => scope.section_id !== null && this.replica.scopeStatuses.areDownloaded([scope]),
    );
    if (!tables && !isCached) await this.waitForDownload(Promise.all(firstPulls));
  }

  /**
   * Brings the offline copy of `scopes` up to their last known counters, or resolves to false if that needs a later
   * counter. Their tables stay loaded until `signal` aborts.
   */
  async downloadScopes(scopes: readonly RecordScope[], signal: AbortSignal): Promise<boolean> {
    const { replica, dependencies } = this;
    const counters = scopes.map((scope) => replica.scopeStatuses.getStatus(scope).counter ?? undefined);
    const context = { replica, backend: dependencies.backend, signal };
    await this.retainTables(listTableAddresses(scopes), signal);
    for (const [index, scope] of scopes.entries()) {
      if (signal.aborted) break;
      if (!(await pullChanges(listTableAddresses([scope]), counters[index], context))) return false;
    }
    await Promise.all(
      scopes.map((scope, index) =>
        replica.completeOfflineCopy(scope, counters[index]?.sequence_number ?? 0, signal),
      ),
    );
    return true;
  }

  /** A loop whose failures show in `errors`. */
  createLoop(operation: () => Promise<unknown>, signal: AbortSignal): RetryLoop {
    const setError = (error: unknown): void => {
      const errors = new Map(this.errors.getValue());
      if (error === undefined ? errors.delete(loop) : errors.set(loop, error)) this.errors.setValue(errors);
    };
    const loop = new RetryLoop(operation, setError, signal);
    this.loops.add(loop);
    signal.addEventListener('abort', () => {
      this.loops.delete(loop);
      setError(undefined);
    });
    return loop;
  }

  private retainTables(addresses: TableAddress[], signal: AbortSignal): Promise<void> {
    this.watchedTables.add(addresses);
    signal.addEventListener('abort', () => this.watchedTables.delete(addresses));
    return this.replica.retainTables([...this.watchedTables].flat());
  }

  /** Also resolves when the device is offline, and after FIRST_PULL_TIMEOUT_MS. */
  private async waitForDownload(download: Promise<unknown>): Promise<void> {
    if (this.connection.getValue() === 'offline') return;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(stopWaiting, FIRST_PULL_TIMEOUT_MS);
      const unsubscribe = this.connection.subscribe((state) => state === 'offline' && stopWaiting());
      void download.then(stopWaiting);

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  /** Returns the function that removes `scope` again. */
  private addStaleScope(scope: RecordScope, signal: AbortSignal): () => void {
    const { getValue, setValue } = this.staleScopes;
    const removeStaleScope = (): void => {
      if (getValue().includes(scope)) setValue(getValue().filter((candidate) => candidate !== scope));
    };
    setValue([...getValue(), scope]);
    signal.addEventListener('abort', removeStaleScope);
    return removeStaleScope;
  }

  /** Resolves after the first complete pull, or when `signal` aborts. */
  private watchScope(scope: RecordScope, removeStaleScope: () => void, options: WatchOptions): Promise<void> {
    const { signal, tables } = options;
    const addresses = listWatchedTables([scope], tables);
    const { replica } = this;
    const { backend, waitForCredentials } = this.dependencies;
    return new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve());
      let latest: { counter: SequenceCounter | undefined } | undefined;
      let needsReset = false;
      let pulledSequenceNumber = 0;
      const completeCopy = (): Promise<void> =>
        replica.completeOfflineCopy(scope, pulledSequenceNumber, signal).then(removeStaleScope);
      let copyLoop: RetryLoop | undefined;
      const puller = this.createLoop(async () => {
        if (!latest) return;
        if (needsReset) {
          await replica.resetScope(scope);
          handleCounter(latest.counter);
          // Another watch of the scope may have pulled before this reset.
          return this.runLoops();
        }
        const { counter } = latest;
        if (!(await pullChanges(addresses, counter, { replica, backend, signal }))) return;
        pulledSequenceNumber = counter?.sequence_number ?? 0;
        resolve();
        // With only some tables loaded, the chunks of the others would look unused and be evicted.
        if (tables || signal.aborted) return removeStaleScope();
        copyLoop ??= this.createLoop(completeCopy, signal);
        copyLoop.requestRun();
      }, signal);
      const handleCounter = (counter: SequenceCounter | undefined): void => {
        const { scopeStatuses } = replica;
        latest = { counter };
        needsReset = scopeStatuses.isCounterReset(scope, counter);
        if (!needsReset)
          void scopeStatuses.updateStatus(scope, {
            counter: counter ?? null,
            updated_at: counter?.updated_at,
          });
        puller.requestRun();
      };
      // A rejection means that the member signed out, which ends the session.
      waitForCredentials().then(
        () => keepSubscribed((onError) => backend.watchCounter(scope, handleCounter, onError), signal),
        () => undefined,
      );
    });
  }
}
