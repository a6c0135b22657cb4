import type { Message } from '@/types/message';

/** Ends at its first error. Returns the function that unsubscribes. */
type Watch<Value> = (onValue: (value: Value) => void, onError: () => void) => () => void;

/** The server side of one site's chat, as one member sees it. Lists of messages are oldest first. */
export interface ChatBackend {
  /** Stores the message unless its id exists. Rejects when the server cannot be reached. */
  sendMessage(message: Message): Promise<'sent' | 'refused'>;
  /** The last `count` messages before `cursor`; without one, the latest. */
  fetchMessages(count: number, cursor?: Message): Promise<Message[]>;
  /** The latest `count` of the messages created after `afterTime`. */
  watchMessages(count: number, afterTime: number): Watch<Message[]>;
  /** `last_read_at`, or 0 without a read mark. */
  watchReadMark: Watch<number>;
  watchMentionCount: Watch<number>;
  /** Never moves the mark back. */
  advanceReadMark(lastReadAt: number): Promise<void>;
}
