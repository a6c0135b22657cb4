import { AppError } from '@/domain/AppError';
import { joinChunks } from '@/domain/records/chunks';
import type { LocalRecords } from '@/domain/records/prepareSave';
import { getIdList } from '@/domain/records/recordFields';
import {
  getScopeKey,
  getTableDefinition,
  listReplicatedTables,
  parseScopeKey,
} from '@/domain/records/scopes';
import { runTask } from '@/domain/task';
import type { RecordScope } from '@/types/records/table';
import type { JsonStore } from '../storage/memberStorage';
import type { SyncBackend } from './SyncBackend';

function getChunkKey(scope: RecordScope, chunkId: string): string {
  return `${getScopeKey(scope)}/${chunkId}`;
}

/** Chunks are immutable, so they are cached by id. Only an unsent chunk is held in memory. */
export class ChunkCache {
  constructor(
    private readonly store: JsonStore<string>,
    private readonly records: LocalRecords,
    private readonly backend: SyncBackend,
  ) {}

  readonly readBytes = async (scope: RecordScope, chunkIds: readonly string[]): Promise<Uint8Array> => {
    const texts: string[] = [];
    for (const chunkId of chunkIds) texts.push(await this.readText(scope, chunkId));
    return runTask(joinChunks(texts));
  };

  /** Never rejects: the server has the chunk, so a failed write costs only another download. */
  async storeText(scope: RecordScope, chunkId: string, text: string): Promise<void> {
    await this.store.writeEntries([[getChunkKey(scope, chunkId), text]]).catch(() => undefined);
  }

  /** Downloads the chunks that the scope's loaded records list, for offline use, and evicts the others. */
  async reconcileScope(scope: RecordScope, signal: AbortSignal): Promise<void> {
    const unusedKeys = new Set(await this.store.listKeys(getChunkKey(scope, '')));
    if (signal.aborted) return;
    const missingIds = this.listReferencedIds(scope).filter(
      (id) => !unusedKeys.delete(getChunkKey(scope, id)) && !this.records.getRecord('chunks', scope, id),
    );
    await this.store.removeKeys([...unusedKeys]);
    for (const chunkId of missingIds) {
      const text = signal.aborted ? undefined : await this.downloadText(scope, chunkId);
      // A chunk that the server lacks fails the reading of its own record only.
      if (text === undefined || signal.aborted) continue;
      await this.store.writeEntries([[getChunkKey(scope, chunkId), text]]).catch((cause: unknown) => {
        throw new AppError('sync:cacheWriteFailed', {}, { cause });
      });
    }
  }

  async purgeScopes(isPurged: (scope: RecordScope) => boolean): Promise<void> {
    await this.store.removeMatchingKeys((key) => isPurged(parseScopeKey(key)));
  }

  private listReferencedIds(scope: RecordScope): string[] {
    return listReplicatedTables(scope)
      .filter((table) => 'chunk_ids' in getTableDefinition(table).fields.shape)
      .flatMap((table) => this.records.listRecords(table, scope))
      .flatMap((record) => getIdList(record, 'chunk_ids'));
  }

  private downloadText(scope: RecordScope, chunkId: string): Promise<string | undefined> {
    return this.backend.fetchChunk(scope, chunkId).catch((cause: unknown) => {
      throw new AppError('sync:chunkNotDownloaded', {}, { cause });
    });
  }

  private async readText(scope: RecordScope, chunkId: string): Promise<string> {
    const unsentChunk = this.records.getRecord('chunks', scope, chunkId);
    if (unsentChunk) return unsentChunk.data as string;
    const [entry] = await this.store.readEntries([getChunkKey(scope, chunkId)]);
    if (entry) return entry[1];
    const text = await this.downloadText(scope, chunkId);
    if (text === undefined) throw new AppError('sync:chunkMissing');
    await this.storeText(scope, chunkId, text);
    return text;
  }
}
