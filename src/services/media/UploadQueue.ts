import { AppError } from '@/domain/AppError';
import { assertFileSize } from '@/domain/media/fileLimits';
import { parseStoragePath } from '@/domain/media/storagePath';
import { createEmitter, createObservable } from '../observable';
import type { JsonStore } from '../storage/memberStorage';
import type { TabCoordinator } from '../storage/TabCoordinator';
import type { BlobStore } from './BlobStore';
import type { MediaCache } from './MediaCache';
import { isRefusal, type MediaStore } from './MediaStore';

export interface MediaFile {
  path: string;
  bytes: Uint8Array;
}

export interface PendingUpload {
  path: string;
  /** Shown in the list of unsent work. */
  name: string;
  size_bytes: number;
  created_at: number;
  /** Set after a failure that waits for the user. */
  error_code?: 'media:uploadFailed' | 'media:localFileMissing';
}

interface QueueDependencies {
  mediaStore: MediaStore;
  /** Durable. Holds the bytes of each upload until the MediaStore has confirmed it. */
  files: BlobStore;
  uploadStore: JsonStore<PendingUpload>;
  /** The keys are the paths to remove. */
  removalStore: JsonStore<true>;
  cache: MediaCache;
  tabs: TabCoordinator;
  /** Names this queue's lock and broadcasts. */
  topic: string;
}

/** One member's unsent uploads and removals, with one storage key each. */
export class UploadQueue {
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;
  readonly progress = createObservable<{ path: string; fraction: number } | undefined>(undefined);
  private uploads = new Map<string, PendingUpload>();
  private removals = new Set<string>();

  constructor(private readonly dependencies: QueueDependencies) {
    // After a failed read, the next run of `sendAll` reads again and reports the failure.
    dependencies.tabs.subscribe(dependencies.topic, () => void this.reloadState().catch(() => undefined));
  }

  getUpload(path: string): PendingUpload | undefined {
    return this.uploads.get(path);
  }

  listUploads(): PendingUpload[] {
    return [...this.uploads.values()];
  }

  async reloadState(): Promise<void> {
    await this.readState();
    this.changes.emit();
  }

  /** Resolves once every file is durable; otherwise queues none. */
  async addUploads(newFiles: MediaFile[], name: string): Promise<void> {
    const { files } = this.dependencies;
    const uploads = newFiles.map(({ path, bytes }) => {
      const address = parseStoragePath(path);
      if (!address) throw new Error(`path ${path} is not a result of buildStoragePath`);
      assertFileSize(address.kind, bytes.length);
      return { path, name, size_bytes: bytes.length, created_at: Date.now() };
    });
    try {
      for (const { path, bytes } of newFiles) await files.writeBytes(path, bytes);
      await this.changeState(() => this.writeUploads(uploads));
    } catch (cause) {
      await files.removeFiles(uploads.map(({ path }) => path)).catch(() => undefined);
      throw new AppError('common:saveFailed', {}, { cause });
    }
  }

  async addRemovals(paths: string[]): Promise<void> {
    await this.discardUploads(paths);
    await this.changeState(async () => {
      await this.dependencies.removalStore.writeEntries(paths.map((path) => [path, true]));
      paths.forEach((path) => this.removals.add(path));
    });
  }

  retryUploads(paths: string[]): Promise<void> {
    return this.setErrorCode(paths, undefined);
  }

  async discardUploads(paths: string[]): Promise<void> {
    await this.changeState(async () => {
      await this.dependencies.uploadStore.removeKeys(paths);
      paths.forEach((path) => this.uploads.delete(path));
    });
    await this.dependencies.files.removeFiles(paths);
  }

  /** Rejects at the first failure other than a refusal, and leaves that operation queued. */
  async sendAll(canRemove: (path: string) => boolean, signal: AbortSignal): Promise<void> {
    const { tabs, topic } = this.dependencies;
    if (!this.findNextUpload() && ![...this.removals].some(canRemove)) return;
    await tabs.runExclusive(`${topic}/sender`, async () => {
      await this.readState();
      for (let upload = this.findNextUpload(); upload && !signal.aborted; upload = this.findNextUpload()) {
        await this.sendUpload(upload.path, signal);
      }
      for (const path of [...this.removals].filter(canRemove)) {
        if (!signal.aborted) await this.sendRemoval(path);
      }
    });
  }

  /** The smallest, so that thumbnails arrive first and a model that keeps failing blocks no photo. */
  private findNextUpload(): PendingUpload | undefined {
    let next: PendingUpload | undefined;
    for (const upload of this.uploads.values()) {
      if (!upload.error_code && upload.size_bytes < (next?.size_bytes ?? Infinity)) next = upload;
    }
    return next;
  }

  private async sendUpload(path: string, signal: AbortSignal): Promise<void> {
    const { files, mediaStore, cache } = this.dependencies;
    const bytes = await files.readBytes(path);
    if (!bytes) return this.setErrorCode([path], 'media:localFileMissing');
    try {
      const onProgress = (fraction: number): void => this.progress.setValue({ path, fraction });
      await mediaStore.put(path, bytes, { signal, onProgress });
      if (this.uploads.has(path) && !signal.aborted) await cache.addFile(path, bytes);
      await this.discardUploads([path]);
    } catch (error) {
      if (!isRefusal(error) || signal.aborted) throw error;
      await this.setErrorCode([path], 'media:uploadFailed');
    } finally {
      this.progress.setValue(undefined);
    }
  }

  /** A refusal means that the file's record still exists, so the file must stay too. */
  private async sendRemoval(path: string): Promise<void> {
    try {
      await this.dependencies.mediaStore.remove(path);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    await this.changeState(async () => {
      await this.dependencies.removalStore.removeKeys([path]);
      this.removals.delete(path);
    });
  }

  private setErrorCode(paths: string[], error_code: PendingUpload['error_code']): Promise<void> {
    return this.changeState(async () => {
      const entries = await this.dependencies.uploadStore.readEntries(paths);
      await this.writeUploads(entries.map(([, upload]) => ({ ...upload, error_code })));
      const storedPaths = new Set(entries.map(([path]) => path));
      paths.filter((path) => !storedPaths.has(path)).forEach((path) => this.uploads.delete(path));
    });
  }

  private async writeUploads(uploads: PendingUpload[]): Promise<void> {
    await this.dependencies.uploadStore.writeEntries(uploads.map((upload) => [upload.path, upload]));
    uploads.forEach((upload) => this.uploads.set(upload.path, upload));
  }

  private readState(): Promise<void> {
    const { tabs, topic, uploadStore, removalStore } = this.dependencies;
    return tabs.runExclusive(`${topic}/state`, async () => {
      this.uploads = new Map(await uploadStore.readEntries(await uploadStore.listKeys()));
      this.removals = new Set(await removalStore.listKeys());
    });
  }

  private async changeState(applyChange: () => Promise<void>): Promise<void> {
    const { tabs, topic } = this.dependencies;
    await tabs.runExclusive(`${topic}/state`, applyChange);
    tabs.broadcast(topic);
    this.changes.emit();
  }
}
