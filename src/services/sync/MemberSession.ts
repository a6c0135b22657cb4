import { getScopeKey } from '@/domain/records/scopes';
import type { Directory } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import type { SequenceCounter } from '@/types/sync';
import { createMemberStore, type JsonStore } from '../storage/memberStorage';
import { ObservableValue } from './ObservableValue';
import { pullChanges } from './pullChanges';
import { listTableAddresses, Replica, type ReplicaDependencies } from './Replica';
import { keepSubscribed, RetryLoop } from './RetryLoop';
import type { TableAddress } from './RecordCache';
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

/** How long a site that has never been cached waits for its first download before it opens empty. */
const FIRST_PULL_TIMEOUT_MS = 5_000;

/** The signed-in member's data, and the loops that keep it in step with the server. */
export class MemberSession {
  readonly replica: Replica;
  readonly directory: ObservableValue<Directory>;
  readonly connection = new ObservableValue<'connecting' | 'online' | 'offline'>('connecting');
  /** The latest failure of each loop that is being retried. */
  readonly errors = new ObservableValue<ReadonlyMap<object, unknown>>(new Map());
  /** The time of the latest write in each site, by site id. */
  readonly activityTimes = new ObservableValue<ReadonlyMap<string, number>>(new Map());
  private readonly activityStore: JsonStore<number>;
  private readonly loops = new Set<RetryLoop>();
  private readonly watchedTables = new Set<TableAddress[]>();

  constructor(
    directory: Directory,
    private readonly dependencies: SessionDependencies,
  ) {
    this.directory = new ObservableValue(directory);
    this.replica = new Replica({ ...dependencies, getDirectory: this.directory.getValue });
    this.activityStore = createMemberStore(dependencies.storage, directory.roles.id, 'activity');
  }

  /** Reads the queue from storage, then sends it whenever it is not empty, until `signal` aborts. */
  async startSending(signal: AbortSignal): Promise<void> {
    const { replica, dependencies } = this;
    const reloader = this.createLoop(() => replica.reloadState(), signal);
    keepSubscribed(() => dependencies.tabs.subscribe(replica.topic, reloader.requestRun), signal);
    await replica.reloadState();
    this.activityTimes.setValue(
      new Map(await this.activityStore.readEntries(await this.activityStore.listKeys())),
    );
    const sender = this.createLoop(async () => {
      while (replica.queue.getValue().length > 0 && !signal.aborted) {
        await dependencies.waitForCredentials();
        if (!signal.aborted) await replica.sendNextChangeset();
      }
    }, signal);
    // While a failed send waits for its retry, a save does not start another attempt.
    replica.queue.subscribe(() => this.errors.getValue().has(sender) || sender.requestRun());
    sender.requestRun();
  }

  /** Runs every loop now, without waiting for its retry delay. */
  readonly requestSync = (): void => this.loops.forEach((loop) => loop.requestRun());

  /** Resolves once the tables can be shown, and keeps them current until `signal` aborts. */
  async watchScopes(scopes: readonly RecordScope[], { signal, tables }: WatchOptions): Promise<void> {
    const addresses = listTableAddresses(scopes).filter(({ table }) => tables?.includes(table) ?? true);
    this.watchedTables.add(addresses);
    signal.addEventListener('abort', () => this.watchedTables.delete(addresses));
    await this.replica.retainTables([...this.watchedTables].flat());
    if (signal.aborted) return;
    const firstPulls = scopes.map((scope) => {
      const scopeAddresses = addresses.filter((address) => getScopeKey(address.scope) === getScopeKey(scope));
      return this.watchScope(scope, scopeAddresses, { signal, tables });
    });
    const isCached = addresses.some(
      (address) => address.scope.site_id !== null && this.replica.records.hasData(address),
    );
    if (isCached || this.connection.getValue() === 'offline') return;
    const timeout = new Promise((resolve) => setTimeout(resolve, FIRST_PULL_TIMEOUT_MS));
    await Promise.race([Promise.all(firstPulls), timeout]);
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

  /** Resolves after the first complete pull. */
  private watchScope(scope: RecordScope, addresses: TableAddress[], options: WatchOptions): Promise<void> {
    const { signal, tables } = options;
    const { replica } = this;
    const { backend, waitForCredentials } = this.dependencies;
    return new Promise((resolve) => {
      let latest: { counter: SequenceCounter | undefined } | undefined;
      const chunkLoader = this.createLoop(() => replica.chunks.reconcileScope(scope, signal), signal);
      const puller = this.createLoop(async () => {
        if (!latest) return;
        await pullChanges(addresses, latest.counter, { replica, backend, signal });
        resolve();
        if (!tables) chunkLoader.requestRun();
      }, signal);
      const handleCounter = (counter: SequenceCounter | undefined): void => {
        latest = { counter };
        puller.requestRun();
        if (counter && scope.site_id !== null) this.recordActivity(scope.site_id, counter.updated_at);
      };
      // A rejection means that the member signed out, which ends the session.
      waitForCredentials().then(
        () => keepSubscribed((onError) => backend.watchCounter(scope, handleCounter, onError), signal),
        () => undefined,
      );
    });
  }

  private recordActivity(siteId: string, time: number): void {
    const times = this.activityTimes.getValue();
    if (time <= (times.get(siteId) ?? 0)) return;
    this.activityTimes.setValue(new Map(times).set(siteId, time));
    // The next connection supplies the time again if this write fails.
    this.activityStore.writeEntries([[siteId, time]]).catch(() => undefined);
  }
}
