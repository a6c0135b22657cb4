import { BYTES_PER_MEGABYTE } from '@/domain/bytes';
import { parseStoragePath } from '@/domain/media/storagePath';
import type { JsonStore } from '../storage/memberStorage';
import type { BlobStore } from './BlobStore';

const DEFAULT_CAPACITY_BYTES = 2000 * BYTES_PER_MEGABYTE;
/** Thumbnails are below this size, so the grid stays complete offline. */
const MIN_EVICTABLE_BYTES = 100_000;

export interface CacheEntry {
  size_bytes: number;
  cached_at: number;
}

/** One member's copies of stored files. */
export class MediaCache {
  constructor(
    readonly files: BlobStore,
    private readonly index: JsonStore<CacheEntry>,
    private readonly capacityBytes: number = DEFAULT_CAPACITY_BYTES,
  ) {}

  /** Never rejects: a file that is not cached is downloaded again. */
  async addFile(path: string, bytes: Uint8Array): Promise<void> {
    try {
      // The entry precedes the file, so that a purge finds every file.
      await this.index.writeEntries([[path, { size_bytes: bytes.length, cached_at: Date.now() }]]);
      if (bytes.length >= MIN_EVICTABLE_BYTES) await this.evictOldestFiles();
      await this.files.writeBytes(path, bytes);
    } catch {
      await this.removeFiles([path]).catch(() => undefined);
    }
  }

  async removeFiles(paths: string[]): Promise<void> {
    await this.files.removeFiles(paths);
    await this.index.removeKeys(paths);
  }

  async removeMatchingFiles(isRemoved: (path: string) => boolean): Promise<void> {
    await this.removeFiles((await this.index.listKeys()).filter(isRemoved));
  }

  /** Backgrounds are exempt: a crew depends on them where there is no connection. */
  private async evictOldestFiles(): Promise<void> {
    const newestFirst = (await this.index.readEntries(await this.index.listKeys()))
      .filter(
        ([path, { size_bytes }]) =>
          size_bytes >= MIN_EVICTABLE_BYTES && parseStoragePath(path)?.kind !== 'backgrounds',
      )
      .sort(([, left], [, right]) => right.cached_at - left.cached_at);
    let totalBytes = 0;
    const evicted = newestFirst.filter(
      ([, { size_bytes }]) => (totalBytes += size_bytes) > this.capacityBytes,
    );
    await this.removeFiles(evicted.map(([path]) => path));
  }
}
