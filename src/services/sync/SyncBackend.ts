import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import type { ChangeResult, Changeset, RecordVersion, SequenceCounter, SyncedRecord } from '@/types/sync';

/** One member's requests to the server. A rejection is transient: the caller keeps its state and retries. */
export interface SyncBackend {
  /**
   * Creates the changeset unless `changesetId` exists, and resolves to the results of the stored one. Resolves to
   * `denied` if the security rules refuse it from its signed-in author.
   */
  submitChangeset(changesetId: string, changeset: Changeset): Promise<ChangeResult[] | 'denied'>;
  /**
   * Makes a denial final, so that a delayed request cannot apply the changeset later. Resolves to its results if an
   * earlier request created it.
   */
  cancelChangeset(changesetId: string, scope: RecordScope): Promise<ChangeResult[] | undefined>;
  /** Creates a part of a large save unless `partId` exists. A denial is left to the changeset that lists the part. */
  uploadPart(partId: string, changeset: Changeset): Promise<void>;
  fetchCounter(scope: RecordScope): Promise<SequenceCounter | undefined>;
  /** In ascending order of revision. */
  fetchRecords(
    table: TableName,
    scope: RecordScope,
    afterRevision: number,
    pageSize: number,
  ): Promise<SyncedRecord[]>;
  fetchTombstones(table: TableName, scope: RecordScope, afterRevision: number): Promise<RecordVersion[]>;
  /** Base64; undefined if the chunk does not exist. */
  fetchChunk(scope: RecordScope, chunkId: string): Promise<string | undefined>;
}

export interface LiveSyncBackend extends SyncBackend {
  /** Reports the counter on each change and each reconnect; undefined for an empty scope. An error ends it. */
  watchCounter(
    scope: RecordScope,
    onCounter: (counter: SequenceCounter | undefined) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** Connects now, instead of after the current backoff delay. */
  reconnect(): Promise<void>;
}
