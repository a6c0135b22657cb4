import { AppError } from '@/domain/AppError';
import type { LocalRecords } from '@/domain/records/prepareSave';
import type { Author } from '@/domain/records/recordFields';
import { getScopeKey, listReplicatedTables, parseScopeKey } from '@/domain/records/scopes';
import { planCompaction, type Segment, splitSegment } from '@/domain/records/segments';
import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import type { PendingChange, SyncedRecord } from '@/types/sync';
import { createEmitter } from '../observable';
import type { JsonStore } from '../storage/memberStorage';
import { TableView } from './TableView';

export interface TableAddress {
  table: TableName;
  scope: RecordScope;
}

type ScopeId = string | null;
type ViewsByTable = Map<TableName, TableView>;

function getOrCreateValue<Key, Value>(map: Map<Key, Value>, key: Key, createValue: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = createValue()));
  return value;
}

export function listTableAddresses(scopes: readonly RecordScope[]): TableAddress[] {
  const distinctScopes = new Map(scopes.map((scope) => [getScopeKey(scope), scope]));
  return [...distinctScopes.values()].flatMap((scope) =>
    listReplicatedTables(scope).map((table) => ({ table, scope })),
  );
}

function getTableKey({ table, scope }: TableAddress): string {
  return `${getScopeKey(scope)}/${table}`;
}

/** One member's replicated records. On disk, each table of each scope is an append-only set of segments. */
export class RecordCache implements LocalRecords {
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;
  /** By site id, then section id, so that the lookup of each vertex of a feature builds no string key. */
  private readonly views = new Map<ScopeId, Map<ScopeId, ViewsByTable>>();
  /** By table key. `segmentKeys` are the stored segments that the table's view already contains. */
  private readonly loadedTables = new Map<string, TableAddress & { segmentKeys: Set<string> }>();
  /** Segments that are in memory only, because their write failed. */
  private unwrittenEntries: [string, Segment][] = [];
  private queue: readonly PendingChange[] = [];

  constructor(
    private readonly author: Author,
    private readonly store: JsonStore<Segment>,
    private readonly createId: () => string,
  ) {}

  getRecord(table: TableName, scope: RecordScope, id: string): SyncedRecord | undefined {
    return this.getView({ table, scope }).getRecord(id);
  }

  listRecords(table: TableName, scope: RecordScope): readonly SyncedRecord[] {
    return this.getView({ table, scope }).listRecords();
  }

  getPendingChange(table: TableName, scope: RecordScope, id: string): PendingChange | undefined {
    return this.getView({ table, scope }).getPendingChange(id);
  }

  getCursor(address: TableAddress): number {
    return this.getView(address).cursor;
  }

  hasHistory(table: TableName, scope: RecordScope, id: string): boolean {
    return this.getView({ table, scope }).hasHistory(id);
  }

  /** Changes leave the queue at its head and join it at its tail. */
  applyQueue(queue: readonly PendingChange[]): void {
    const previous = this.queue;
    this.queue = queue;
    const isAppend = previous.length === 0 || queue[previous.length - 1] === previous.at(-1);
    const remaining = new Set(isAppend ? [] : queue);
    const removed = isAppend ? [] : previous.filter((change) => !remaining.delete(change));
    const added = isAppend ? queue.slice(previous.length) : [...remaining];
    removed.forEach((change) => this.getView(change).removePendingChange(change));
    added.forEach((change) => this.getView(change).addPendingChange(change));
    this.changes.emit();
  }

  async loadTables(addresses: TableAddress[]): Promise<void> {
    const unloaded = addresses.filter((address) => !this.loadedTables.has(getTableKey(address)));
    await this.readSegments(unloaded);
    if (unloaded.length > 0) this.changes.emit();
  }

  /** Loads these tables and frees the memory of all others. */
  async retainTables(addresses: TableAddress[]): Promise<void> {
    const retained = new Map(addresses.map((address) => [getTableKey(address), address]));
    this.unloadTables((address) => !retained.has(getTableKey(address)));
    await this.loadTables([...retained.values()]);
  }

  /**
   * Takes in the segments that other tabs stored. Subscribers are notified after `reloadQueue`, because the rest of a
   * partly settled save is in the queue.
   */
  async reloadTables(reloadQueue: () => Promise<void>): Promise<void> {
    await this.readSegments([...this.loadedTables.values()]);
    await reloadQueue();
    this.changes.emit();
  }

  /** Never rejects: a segment that cannot be stored waits for `flushSegments`, or the next run fetches it again. */
  async addSegments(additions: (TableAddress & { segment: Segment })[]): Promise<void> {
    const entries = additions.map((addition) => this.buildEntries(addition, addition.segment));
    await this.store.writeEntries(entries.flat()).catch(() => this.unwrittenEntries.push(...entries.flat()));
    additions.forEach((addition, index) => {
      if (this.loadedTables.has(getTableKey(addition))) this.mergeEntries(addition, entries[index]);
    });
    this.changes.emit();
  }

  async flushSegments(): Promise<void> {
    await this.store.writeEntries(this.unwrittenEntries).catch((cause: unknown) => {
      throw new AppError('sync:cacheWriteFailed', {}, { cause });
    });
    this.unwrittenEntries = [];
  }

  async purgeScopes(isPurged: (scope: RecordScope) => boolean): Promise<void> {
    this.unwrittenEntries = this.unwrittenEntries.filter(([key]) => !isPurged(parseScopeKey(key)));
    this.unloadTables(({ scope }) => isPurged(scope));
    await this.store.removeMatchingKeys((key) => isPurged(parseScopeKey(key)));
  }

  /** Like `purgeScopes`, but a loaded table stays loaded, so that the next pull fills it. */
  async resetScopes(isReset: (scope: RecordScope) => boolean): Promise<void> {
    const addresses = [...this.loadedTables.values()];
    await this.purgeScopes(isReset).finally(() => this.loadTables(addresses));
  }

  private unloadTables(isUnloaded: (address: TableAddress) => boolean): void {
    for (const address of [...this.loadedTables.values()].filter(isUnloaded)) {
      this.getView(address).clearVersions();
      this.loadedTables.delete(getTableKey(address));
    }
    this.changes.emit();
  }

  private getView({ table, scope }: TableAddress): TableView {
    const siteViews = getOrCreateValue(this.views, scope.site_id, () => new Map<ScopeId, ViewsByTable>());
    const scopeViews = getOrCreateValue(siteViews, scope.section_id, (): ViewsByTable => new Map());
    return getOrCreateValue(scopeViews, table, () => new TableView(this.author));
  }

  private buildEntries(address: TableAddress, segment: Segment): [string, Segment][] {
    return splitSegment(segment).map((part) => [`${getTableKey(address)}/${this.createId()}`, part]);
  }

  private mergeEntries({ table, scope }: TableAddress, entries: [string, Segment][]): void {
    const tableKey = getTableKey({ table, scope });
    const loadedTable = this.loadedTables.get(tableKey) ?? { table, scope, segmentKeys: new Set() };
    this.loadedTables.set(tableKey, loadedTable);
    entries.forEach(([key]) => loadedTable.segmentKeys.add(key));
    const segments = entries.map(([, segment]) => segment).sort((left, right) => left.to - right.to);
    this.getView(loadedTable).mergeSegments(segments);
  }

  private async readSegments(addresses: TableAddress[]): Promise<void> {
    if (addresses.length === 0) return;
    const storedKeys = await this.store.listKeys();
    const readTable = async (address: TableAddress): Promise<void> => {
      const tableKey = getTableKey(address);
      const knownKeys = this.loadedTables.get(tableKey)?.segmentKeys;
      const keys = storedKeys.filter((key) => key.startsWith(`${tableKey}/`) && !knownKeys?.has(key));
      const entries = await this.store.readEntries(keys);
      this.mergeEntries(address, entries);
      // A failed compaction leaves the original segments in place.
      if (!knownKeys) await this.compactSegments(address, entries).catch(() => undefined);
    };
    await Promise.all(addresses.map(readTable));
  }

  private async compactSegments(address: TableAddress, entries: [string, Segment][]): Promise<void> {
    const segments = entries.map(([key, segment]) => ({ ...segment, key }));
    const plan = planCompaction(segments, this.getView(address).versionCount);
    if (!plan) return;
    const mergedEntries = this.buildEntries(address, plan.merged);
    await this.store.writeEntries(mergedEntries);
    this.mergeEntries(address, mergedEntries);
    await this.store.removeKeys(plan.obsolete.map(({ key }) => key));
  }
}
