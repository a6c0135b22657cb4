import { type Author, buildRecord } from '@/domain/records/recordFields';
import { advanceCursor, type Segment } from '@/domain/records/segments';
import type { PendingChange, RecordVersion, SyncedRecord } from '@/types/sync';

/** One table of one scope in memory: the server's versions with the pending changes on top. A write is O(1). */
export class TableView {
  /** Every change up to this revision is present. */
  cursor = 0;
  private readonly versions = new Map<string, RecordVersion>();
  private readonly pendingChanges = new Map<string, PendingChange>();
  private readonly records = new Map<string, SyncedRecord>();
  private snapshot: readonly SyncedRecord[] | undefined;

  constructor(private readonly author: Author) {}

  get versionCount(): number {
    return this.versions.size;
  }

  getRecord(id: string): SyncedRecord | undefined {
    return this.records.get(id);
  }

  /** The same array until a record changes. */
  listRecords(): readonly SyncedRecord[] {
    this.snapshot ??= Array.from(this.records.values());
    return this.snapshot;
  }

  getPendingChange(id: string): PendingChange | undefined {
    return this.pendingChanges.get(id);
  }

  hasHistory(id: string): boolean {
    return this.versions.has(id) || this.pendingChanges.has(id);
  }

  mergeSegments(segments: readonly Segment[]): void {
    for (const { versions } of segments) {
      for (const version of versions) {
        if (version.revision <= (this.versions.get(version.id)?.revision ?? 0)) continue;
        this.versions.set(version.id, version);
        if (!this.pendingChanges.has(version.id)) this.setRecord(version.id, version.record);
      }
    }
    this.cursor = advanceCursor(this.cursor, segments);
  }

  addPendingChange(change: PendingChange): void {
    this.pendingChanges.set(change.record_id, change);
    const version = { revision: change.base_revision, updated_at: change.created_at };
    this.setRecord(change.record_id, buildRecord(this.author, change.scope, change, version));
  }

  removePendingChange({ id, record_id }: PendingChange): void {
    if (this.pendingChanges.get(record_id)?.id !== id) return;
    this.pendingChanges.delete(record_id);
    this.setRecord(record_id, this.versions.get(record_id)?.record);
  }

  /** Keeps the pending changes. */
  clearVersions(): void {
    for (const id of this.versions.keys()) {
      if (!this.pendingChanges.has(id)) this.setRecord(id, undefined);
    }
    this.versions.clear();
    this.cursor = 0;
  }

  private setRecord(id: string, record: SyncedRecord | undefined): void {
    if (record) this.records.set(id, record);
    else this.records.delete(id);
    this.snapshot = undefined;
  }
}
