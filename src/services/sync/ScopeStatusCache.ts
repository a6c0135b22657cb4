import { listDifferentKeys } from '@/domain/records/recordFields';
import { getScopeKey, parseScopeKey } from '@/domain/records/scopes';
import type { RecordScope } from '@/types/records/table';
import type { SequenceCounter } from '@/types/sync';
import { createObservable, type Observable } from '../observable';
import type { JsonStore } from '../storage/memberStorage';

interface ScopeStatus {
  /** As the server last reported it; null for a scope without writes. */
  counter?: SequenceCounter | null;
  /** The time of the scope's latest write. */
  updated_at?: number;
  /** Every table has been pulled at least once, so an empty table is known to be empty. */
  is_downloaded?: boolean;
  /** Every record and chunk up to this `sequence_number` is on disk. */
  downloaded_sequence_number?: number;
}

/** The last known status of each scope, by scope key. */
export class ScopeStatusCache implements Observable<ReadonlyMap<string, ScopeStatus>> {
  private readonly statuses = createObservable<ReadonlyMap<string, ScopeStatus>>(new Map());
  readonly getValue = this.statuses.getValue;
  readonly subscribe = this.statuses.subscribe;

  constructor(private readonly store: JsonStore<ScopeStatus>) {}

  async loadStatuses(): Promise<void> {
    this.statuses.setValue(new Map(await this.store.readEntries(await this.store.listKeys())));
  }

  getStatus(scope: RecordScope): ScopeStatus {
    return this.getValue().get(getScopeKey(scope)) ?? {};
  }

  areDownloaded(scopes: readonly RecordScope[]): boolean {
    return scopes.every((scope) => this.getStatus(scope).is_downloaded);
  }

  /** Whether `counter` does not continue the last known one, because the database was recreated or restored. */
  isCounterReset(scope: RecordScope, counter: SequenceCounter | undefined): boolean {
    const known = this.getStatus(scope).counter;
    if (!known) return false;
    return (
      !counter || counter.created_at !== known.created_at || counter.sequence_number < known.sequence_number
    );
  }

  async updateStatus(scope: RecordScope, patch: ScopeStatus): Promise<void> {
    const key = getScopeKey(scope);
    const previous = this.getStatus(scope);
    const status = { ...previous, ...patch };
    if (listDifferentKeys({ ...previous }, status).length === 0) return;
    this.statuses.setValue(new Map(this.getValue()).set(key, status));
    // The next connection supplies the status again if this write fails.
    await this.store.writeEntries([[key, status]]).catch(() => undefined);
  }

  async purgeScopes(isPurged: (scope: RecordScope) => boolean): Promise<void> {
    const retained = [...this.getValue()].filter(([key]) => !isPurged(parseScopeKey(key)));
    if (retained.length < this.getValue().size) this.statuses.setValue(new Map(retained));
    await this.store.removeMatchingKeys((key) => isPurged(parseScopeKey(key)));
  }
}
