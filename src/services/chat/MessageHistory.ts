import { AppError } from '@/domain/AppError';
import type { Message } from '@/types/message';
import { createObservable } from '../observable';
import type { JsonStore } from '../storage/memberStorage';
import type { ChatBackend } from './ChatBackend';

export const MESSAGE_PAGE_SIZE = 50;

interface HistoryState {
  /** Oldest first, without gaps. */
  messages: readonly Message[];
  hasEarlierMessages: boolean;
  /** False until the server has answered once. */
  isCurrent: boolean;
}

/** Sorts like the server's query: by time, then by id. */
function getMessageKey({ site_id, created_at, id }: Message): string {
  return `${site_id}/${Math.floor(created_at).toString().padStart(15, '0')}_${id}`;
}

/** The loaded part of one site's channel. Every message is cached under its own key. */
export class MessageHistory {
  readonly state = createObservable<HistoryState>({
    messages: [],
    hasEarlierMessages: false,
    isCurrent: false,
  });

  constructor(
    private readonly siteId: string,
    private readonly cache: JsonStore<Message>,
    private readonly backend: Pick<ChatBackend, 'fetchMessages'>,
  ) {}

  async loadCachedPage(): Promise<void> {
    const messages = await this.readCachedPage();
    this.state.setValue({
      messages,
      hasEarlierMessages: messages.length === MESSAGE_PAGE_SIZE,
      isCurrent: false,
    });
  }

  /** Takes the server's latest page. */
  async applyLatestPage(page: Message[]): Promise<void> {
    const { messages, hasEarlierMessages } = this.state.getValue();
    const overlapIndex = messages.findIndex(({ id }) => id === page[0]?.id);
    if (overlapIndex >= 0) {
      const knownIds = new Set(messages.slice(overlapIndex).map(({ id }) => id));
      this.state.setValue({
        messages: [...messages.slice(0, overlapIndex), ...page],
        hasEarlierMessages,
        isCurrent: true,
      });
      return this.writeMessages(page.filter(({ id }) => !knownIds.has(id)));
    }
    // More than a page may have arrived since the last connection, so the older messages may precede a gap.
    this.state.setValue({
      messages: page,
      hasEarlierMessages: page.length === MESSAGE_PAGE_SIZE,
      isCurrent: true,
    });
    await this.cache.removeKeys(await this.listCachedKeys(page[0]));
    await this.writeMessages(page);
  }

  /** From the server, or from the cache when the server cannot be reached. */
  async loadEarlierPage(): Promise<void> {
    const [oldest] = this.state.getValue().messages;
    const serverPage = await this.backend.fetchMessages(MESSAGE_PAGE_SIZE, oldest).catch(() => undefined);
    const page = serverPage ?? (await this.readCachedPage(oldest));
    if (!serverPage && page.length === 0) throw new AppError('common:offline');
    const state = this.state.getValue();
    if (state.messages[0]?.id !== oldest?.id) return;
    const hasEarlierMessages = !serverPage || page.length === MESSAGE_PAGE_SIZE;
    this.state.setValue({ ...state, messages: [...page, ...state.messages], hasEarlierMessages });
    await this.writeMessages(serverPage ?? []);
  }

  private async listCachedKeys(cursor: Message | undefined): Promise<string[]> {
    const keys = await this.cache.listKeys(`${this.siteId}/`);
    const cursorKey = cursor && getMessageKey(cursor);
    return cursorKey ? keys.filter((key) => key < cursorKey) : keys;
  }

  private async readCachedPage(cursor?: Message): Promise<Message[]> {
    const keys = (await this.listCachedKeys(cursor)).slice(-MESSAGE_PAGE_SIZE);
    return (await this.cache.readEntries(keys)).map(([, message]) => message);
  }

  private writeMessages(messages: Message[]): Promise<void> {
    return this.cache.writeEntries(messages.map((message) => [getMessageKey(message), message]));
  }
}
