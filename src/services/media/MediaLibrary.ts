import { AppError } from '@/domain/AppError';
import { parseStoragePath } from '@/domain/media/storagePath';
import { getScopeRole } from '@/domain/records/roles';
import { TaskCancelledError } from '@/domain/task';
import type { MemberRoles } from '@/types/directory';
import type { KeyValueStore } from '../storage/KeyValueStore';
import { createMemberStore } from '../storage/memberStorage';
import type { TabCoordinator } from '../storage/TabCoordinator';
import type { BlobStore, LocalUri } from './BlobStore';
import { downloadBytes } from './httpTransfer';
import { MediaCache } from './MediaCache';
import type { MediaStore, TransferOptions } from './MediaStore';
import { type MediaFile, UploadQueue } from './UploadQueue';

export interface LibraryDependencies {
  mediaStore: MediaStore;
  storage: KeyValueStore;
  tabs: TabCoordinator;
  unsentFiles: BlobStore;
  cachedFiles: BlobStore;
  openTemporaryUri: (bytes: Uint8Array) => LocalUri;
}

interface ReadOptions extends TransferOptions {
  /** False for a bulk export, which would otherwise replace the whole cache. */
  shouldCache?: boolean;
}

function scopeBlobStore(store: BlobStore, memberId: string): BlobStore {
  const getKey = (path: string): string => {
    // The path comes from a record that a colleague wrote, and becomes a file path.
    if (!parseStoragePath(path)) throw new AppError('media:notUploaded');
    return `${memberId}/${path}`;
  };
  return {
    writeBytes: async (path, bytes) => store.writeBytes(getKey(path), bytes),
    readBytes: async (path) => store.readBytes(getKey(path)),
    openUri: async (path) => store.openUri(getKey(path)),
    removeFiles: (paths) => store.removeFiles(paths.filter(parseStoragePath).map(getKey)),
  };
}

/** One member's access to media files. Writes, and reads of unsent or cached files, work offline. */
export class MediaLibrary {
  readonly queue: UploadQueue;
  private readonly cache: MediaCache;
  private readonly unsentFiles: BlobStore;
  private isRevoked: (path: string) => boolean = () => false;

  constructor(
    memberId: string,
    private readonly dependencies: LibraryDependencies,
  ) {
    const { mediaStore, storage, tabs, unsentFiles, cachedFiles } = dependencies;
    this.unsentFiles = scopeBlobStore(unsentFiles, memberId);
    this.cache = new MediaCache(
      scopeBlobStore(cachedFiles, memberId),
      createMemberStore(storage, memberId, 'media-cache'),
    );
    this.queue = new UploadQueue({
      mediaStore,
      tabs,
      topic: `media/${memberId}`,
      files: this.unsentFiles,
      cache: this.cache,
      uploadStore: createMemberStore(storage, memberId, 'media-uploads'),
      removalStore: createMemberStore(storage, memberId, 'media-removals'),
    });
  }

  /** Queues `files` durably, then runs `saveRecord`, so no record lacks its files. A failure undoes both. */
  async saveWithFiles(files: MediaFile[], name: string, saveRecord: () => Promise<void>): Promise<void> {
    await this.queue.addUploads(files, name);
    try {
      await saveRecord();
    } catch (error) {
      await this.removeFiles(files.map(({ path }) => path)).catch(() => undefined);
      throw error;
    }
  }

  /** Call after the deletion of the files' record is saved. The server keeps the files of a record that exists. */
  async removeFiles(paths: string[]): Promise<void> {
    await this.queue.addRemovals(paths);
    await this.cache.removeFiles(paths);
  }

  /** Undefined when the file would have to be downloaded. */
  async readLocalBytes(path: string): Promise<Uint8Array | undefined> {
    return (await this.unsentFiles.readBytes(path)) ?? this.cache.files.readBytes(path);
  }

  async readBytes(path: string, options: ReadOptions = {}): Promise<Uint8Array> {
    return (await this.readLocalBytes(path)) ?? this.downloadFile(path, options);
  }

  async openUri(path: string, options: TransferOptions = {}): Promise<LocalUri> {
    const localUri = (await this.unsentFiles.openUri(path)) ?? (await this.cache.files.openUri(path));
    if (localUri) return localUri;
    const bytes = await this.downloadFile(path, options);
    return (await this.cache.files.openUri(path)) ?? this.dependencies.openTemporaryUri(bytes);
  }

  /** A removed or signed-out member has no `roles`. */
  purgeCache(roles: MemberRoles | undefined): Promise<void> {
    this.isRevoked = (path) => {
      const address = parseStoragePath(path);
      return !roles || !address || getScopeRole(roles, address.scope) === undefined;
    };
    return this.cache.removeMatchingFiles(this.isRevoked);
  }

  private async downloadFile(
    path: string,
    { shouldCache = true, ...options }: ReadOptions,
  ): Promise<Uint8Array> {
    if (options.signal?.aborted) throw new TaskCancelledError();
    const bytes = await downloadBytes(await this.dependencies.mediaStore.getUrl(path), options);
    if (shouldCache && !this.isRevoked(path)) await this.cache.addFile(path, bytes);
    return bytes;
  }
}
