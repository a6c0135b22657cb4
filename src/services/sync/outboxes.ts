import type { MemberRoles } from '@/types/directory';
import type { OutputFile } from '../files/FileService';
import { createEmitter } from '../observable';

export interface OutboxItem {
  id: string;
  /** The record or message that the item is, or belongs to. */
  recordId: string;
  kind: 'photo' | 'file' | 'message';
  /** A file name or the start of a message; can be empty. */
  name: string;
  siteId: string;
  createdAt: number;
  /** Set when the server refused the item, which then waits for the user. */
  error?: unknown;
}

/** A queue of unsent work other than records. Each method acts on the data of `memberId` only. */
export interface Outbox {
  getItems(memberId: string): readonly OutboxItem[];
  subscribe(listener: () => void): () => void;
  retryItem(memberId: string, itemId: string): Promise<void> | void;
  discardItem(memberId: string, itemId: string): Promise<void>;
  /** The item's content, for a member who can no longer send it. */
  exportItem(memberId: string, itemId: string): Promise<OutputFile>;
  /** Removes cached data that `roles` does not grant, except unsent items. Undefined after sign-out or removal. */
  purgeCache(memberId: string, roles: MemberRoles | undefined): Promise<void>;
}

export interface OutboxEntry extends OutboxItem {
  outbox: Outbox;
}

/** Lets the sync indicator, the sync status screen and the sign-out notice cover every queue. */
export class OutboxRegistry {
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;
  private readonly outboxes: Outbox[] = [];
  private readonly entriesByMember = new Map<string, readonly OutboxEntry[]>();

  register(outbox: Outbox): void {
    const invalidateEntries = (): void => {
      this.entriesByMember.clear();
      this.changes.emit();
    };
    this.outboxes.push(outbox);
    outbox.subscribe(invalidateEntries);
    invalidateEntries();
  }

  /** The same array until an outbox changes. */
  listEntries(memberId: string): readonly OutboxEntry[] {
    const entries =
      this.entriesByMember.get(memberId) ??
      this.outboxes.flatMap((outbox) => outbox.getItems(memberId).map((item) => ({ ...item, outbox })));
    this.entriesByMember.set(memberId, entries);
    return entries;
  }

  async purgeCaches(memberId: string, roles: MemberRoles | undefined): Promise<void> {
    await Promise.all(this.outboxes.map((outbox) => outbox.purgeCache(memberId, roles)));
  }
}
