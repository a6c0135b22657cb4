import { AppError } from '@/domain/AppError';
import { getContentType, getDirectoryPath, parseStoragePath } from '@/domain/media/storagePath';
import type { MemberRoles } from '@/types/directory';
import type { OutputFile } from '../files/FileService';
import { createEmitter } from '../observable';
import type { Outbox, OutboxItem } from '../sync/outboxes';
import type { MediaLibrary } from './MediaLibrary';

/** Holds each member's MediaLibrary, and lists the unsent files of one record as one item. */
export class MediaOutbox implements Outbox {
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;
  private readonly libraries = new Map<string, MediaLibrary>();

  constructor(private readonly createLibrary: (memberId: string) => MediaLibrary) {}

  readonly getLibrary = (memberId: string): MediaLibrary => {
    let library = this.libraries.get(memberId);
    if (!library) {
      library = this.createLibrary(memberId);
      library.queue.subscribe(this.changes.emit);
      this.libraries.set(memberId, library);
    }
    return library;
  };

  getItems(memberId: string): OutboxItem[] {
    const items = new Map<string, OutboxItem>();
    for (const { path, name, created_at, error_code } of this.getLibrary(memberId).queue.listUploads()) {
      const id = getDirectoryPath(path);
      if (items.has(id) && !error_code) continue;
      const address = parseStoragePath(path);
      items.set(id, {
        id,
        recordId: address?.recordId ?? id,
        kind: address?.kind === 'photos' ? 'photo' : 'file',
        name,
        siteId: address?.scope.site_id ?? '',
        createdAt: created_at,
        error: error_code && new AppError(error_code),
      });
    }
    return [...items.values()].sort((left, right) => left.createdAt - right.createdAt);
  }

  retryItem(memberId: string, itemId: string): Promise<void> {
    return this.getLibrary(memberId).queue.retryUploads(this.listItemPaths(memberId, itemId));
  }

  discardItem(memberId: string, itemId: string): Promise<void> {
    return this.getLibrary(memberId).queue.discardUploads(this.listItemPaths(memberId, itemId));
  }

  /** The item's largest file, from which the others are derived. */
  async exportItem(memberId: string, itemId: string): Promise<OutputFile> {
    const [path = ''] = this.listItemPaths(memberId, itemId);
    const content = await this.getLibrary(memberId).readBytes(path);
    const address = parseStoragePath(path);
    return { name: `${address?.recordId}-${address?.fileName}`, mimeType: getContentType(path), content };
  }

  purgeCache(memberId: string, roles: MemberRoles | undefined): Promise<void> {
    return this.getLibrary(memberId).purgeCache(roles);
  }

  /** Largest file first. */
  private listItemPaths(memberId: string, itemId: string): string[] {
    return this.getLibrary(memberId)
      .queue.listUploads()
      .filter(({ path }) => getDirectoryPath(path) === itemId)
      .sort((left, right) => right.size_bytes - left.size_bytes)
      .map(({ path }) => path);
  }
}
