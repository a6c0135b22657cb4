import { getScopeKey, parseScopeKey } from '@/domain/records/scopes';
import type { RecordScope } from '@/types/records/table';
import { createObservable, type Observable } from '../observable';
import type { JsonStore } from '../storage/memberStorage';

export interface ScopeStatus {
  /** The time of the scope's latest write. */
  updated_at?: number;
  /** Every table has been pulled at least once, so an empty table is known to be empty. */
  is_downloaded?: boolean;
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

  areDownloaded(scopes: readonly RecordScope[]): boolean {
    return scopes.every((scope) => this.getValue().get(getScopeKey(scope))?.is_downloaded);
  }

  updateStatus(scope: RecordScope, patch: ScopeStatus): void {
    const key = getScopeKey(scope);
    const previous = this.getValue().get(key) ?? {};
    const status = { ...previous, ...patch };
    if (status.updated_at === previous.updated_at && status.is_downloaded === previous.is_downloaded) return;
    this.statuses.setValue(new Map(this.getValue()).set(key, status));
    // The next connection supplies the status again if this write fails.
    this.store.writeEntries([[key, status]]).catch(() => undefined);
  }

  async purgeScopes(isPurged: (scope: RecordScope) => boolean): Promise<void> {
    const retained = [...this.getValue()].filter(([key]) => !isPurged(parseScopeKey(key)));
    if (retained.length < this.getValue().size) this.statuses.setValue(new Map(retained));
    await this.store.removeMatchingKeys((key) => isPurged(parseScopeKey(key)));
  }
}
