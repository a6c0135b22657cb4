import type { Message, PendingMessage } from '@/types/message';
import type { KeyValueStore } from '../storage/KeyValueStore';
import { createMemberStore, type JsonStore } from '../storage/memberStorage';

export interface UnreadState {
  /** Can be ahead of the server's read mark while offline. */
  last_read_at: number;
  /** The `created_at` of other members' messages after the server's read mark. */
  message_times: number[];
  mention_count: number;
}

export interface ChatStores {
  /** By message id. */
  outbox: JsonStore<PendingMessage>;
  /** By `getMessageKey`, which starts with the site id. */
  messages: JsonStore<Message>;
  /** By site id. */
  unread: JsonStore<UnreadState>;
}

export function createChatStores(storage: KeyValueStore, memberId: string): ChatStores {
  return {
    outbox: createMemberStore(storage, memberId, 'chat-outbox'),
    messages: createMemberStore(storage, memberId, 'chat-messages'),
    unread: createMemberStore(storage, memberId, 'chat-unread'),
  };
}
