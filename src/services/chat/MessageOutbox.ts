import { strToU8 } from 'fflate';
import { AppError } from '@/domain/AppError';
import type { MemberRoles } from '@/types/directory';
import type { PendingMessage } from '@/types/message';
import type { OutputFile } from '../files/FileService';
import { createEmitter } from '../observable';
import type { KeyValueStore } from '../storage/KeyValueStore';
import type { TabCoordinator } from '../storage/TabCoordinator';
import type { Outbox, OutboxItem } from '../sync/outboxes';
import type { ChatBackend } from './ChatBackend';
import { createChatStores } from './chatStores';

const NO_MESSAGES: readonly PendingMessage[] = [];
const ITEM_NAME_LENGTH = 40;

function getTopic(memberId: string): string {
  return `messages/${memberId}`;
}

/** Each member's unsent messages, with one storage key per message. */
export class MessageOutbox implements Outbox {
  private readonly changes = createEmitter();
  private readonly messagesByMember = new Map<string, readonly PendingMessage[]>();
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly tabs: TabCoordinator,
  ) {}

  /** In sending order. Empty until `reloadMessages` has run. */
  getMessages(memberId: string): readonly PendingMessage[] {
    return this.messagesByMember.get(memberId) ?? NO_MESSAGES;
  }

  async reloadMessages(memberId: string): Promise<void> {
    await this.tabs.runExclusive(getTopic(memberId), async () => {
      this.messagesByMember.set(memberId, await this.readMessages(memberId));
    });
    this.changes.emit();
  }

  /** Calls `listener` when another browser tab has changed the member's stored messages. */
  subscribeToOtherTabs(memberId: string, listener: () => void): () => void {
    return this.tabs.subscribe(getTopic(memberId), listener);
  }

  /** Resolves once the message is durable. */
  async saveMessage(message: PendingMessage): Promise<void> {
    try {
      await createChatStores(this.storage, message.author_id).outbox.writeEntries([[message.id, message]]);
    } catch (cause) {
      throw new AppError('common:saveFailed', {}, { cause });
    }
    await this.publishChange(message.author_id);
  }

  /** Stops at the first failure, which keeps the order. A refused message waits for the user. */
  sendMessages(memberId: string, sendMessage: ChatBackend['sendMessage']): Promise<void> {
    return this.tabs.runExclusive(`${getTopic(memberId)}/send`, async () => {
      for (;;) {
        const pending = (await this.readMessages(memberId)).find(({ is_refused }) => !is_refused);
        if (!pending) return;
        const { is_refused, ...message } = pending;
        if ((await sendMessage(message)) === 'sent') await this.discardItem(memberId, message.id);
        else await this.saveMessage({ ...message, is_refused: true });
      }
    });
  }

  getItems(memberId: string): OutboxItem[] {
    return this.getMessages(memberId).map(({ id, body, site_id, created_at, is_refused }) => ({
      id,
      recordId: id,
      kind: 'message',
      name: Array.from(body).slice(0, ITEM_NAME_LENGTH).join(''),
      siteId: site_id,
      createdAt: created_at,
      error: is_refused ? new AppError('chat:refused') : undefined,
    }));
  }

  async retryItem(memberId: string, messageId: string): Promise<void> {
    const message = this.findMessage(memberId, messageId);
    if (message) await this.saveMessage({ ...message, is_refused: false });
  }

  async discardItem(memberId: string, messageId: string): Promise<void> {
    await createChatStores(this.storage, memberId).outbox.removeKeys([messageId]);
    await this.publishChange(memberId);
  }

  async exportItem(memberId: string, messageId: string): Promise<OutputFile> {
    const content = strToU8(this.findMessage(memberId, messageId)?.body ?? '');
    return { name: `message-${messageId}.txt`, mimeType: 'text/plain', content };
  }

  async purgeCache(memberId: string, roles: MemberRoles | undefined): Promise<void> {
    const { messages, unread } = createChatStores(this.storage, memberId);
    const isRevoked = (key: string): boolean => roles?.sites[key.split('/')[0]] === undefined;
    await Promise.all([messages, unread].map((store) => store.removeMatchingKeys(isRevoked)));
  }

  private async readMessages(memberId: string): Promise<PendingMessage[]> {
    const { outbox } = createChatStores(this.storage, memberId);
    const messages = (await outbox.readEntries(await outbox.listKeys())).map(([, message]) => message);
    return messages.sort((left, right) => left.created_at - right.created_at);
  }

  private publishChange(memberId: string): Promise<void> {
    this.tabs.broadcast(getTopic(memberId));
    return this.reloadMessages(memberId);
  }

  private findMessage(memberId: string, messageId: string): PendingMessage | undefined {
    return this.getMessages(memberId).find(({ id }) => id === messageId);
  }
}
