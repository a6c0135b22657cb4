import type { Message } from '@/types/message';
import { FORMAT_VERSION, type MemberRoles } from '@/types/directory';
import type { AuthServices } from '../auth/authServices';
import type { CoreServices } from '../coreServices';
import { keepSubscribed } from '../sync/keepSubscribed';
import type { MemberSession } from '../sync/MemberSession';
import type { ChatBackend } from './ChatBackend';
import { type ChatStores, createChatStores } from './chatStores';
import { createFirestoreChatBackend } from './firestoreChatBackend';
import { MESSAGE_PAGE_SIZE, MessageHistory } from './MessageHistory';
import type { MessageOutbox } from './MessageOutbox';
import { UnreadTracker } from './UnreadTracker';

const EXPORT_PAGE_SIZE = 1000;

export type MessageDraft = Pick<Message, 'id' | 'site_id' | 'body' | 'mention_ids' | 'attachment_path'>;

/** The signed-in member's chat, over all of their sites. */
export class ChatSession {
  private readonly member: Pick<MemberRoles, 'id' | 'org_id'>;
  private readonly stores: ChatStores;
  private readonly trackers = new Map<string, UnreadTracker>();

  constructor(
    private readonly session: MemberSession,
    private readonly services: CoreServices & AuthServices & { messageOutbox: MessageOutbox },
  ) {
    this.member = session.directory.getValue().roles;
    this.stores = createChatStores(services.storage, this.member.id);
  }

  /** Sends the queued messages, and each new one, until `signal` aborts. */
  async startSending(signal: AbortSignal): Promise<void> {
    const { messageOutbox } = this.services;
    const sendMessage: ChatBackend['sendMessage'] = async (message) => {
      await this.waitForCredentials();
      return this.createBackend(message.site_id).sendMessage(message);
    };
    const sender = this.session.createLoop(
      () => messageOutbox.sendMessages(this.member.id, sendMessage),
      signal,
    );
    keepSubscribed(() => messageOutbox.subscribe(sender.requestRun), signal);
    const reloader = this.session.createLoop(() => messageOutbox.reloadMessages(this.member.id), signal);
    keepSubscribed(() => messageOutbox.subscribeToOtherTabs(this.member.id, reloader.requestRun), signal);
    await messageOutbox.reloadMessages(this.member.id);
  }

  queueMessage(draft: MessageDraft): Promise<void> {
    const { id: author_id, org_id } = this.member;
    return this.services.messageOutbox.saveMessage({
      ...draft,
      org_id,
      author_id,
      created_at: Date.now(),
      format_version: FORMAT_VERSION,
      is_refused: false,
    });
  }

  getUnreadTracker(siteId: string): UnreadTracker {
    const { session, waitForCredentials, member, stores } = this;
    const tracker =
      this.trackers.get(siteId) ??
      new UnreadTracker(siteId, {
        memberId: member.id,
        store: stores.unread,
        backend: this.createBackend(siteId),
        session,
        waitForCredentials,
      });
    this.trackers.set(siteId, tracker);
    return tracker;
  }

  /** Resolves with the cached messages, and follows the server until `signal` aborts. */
  async openHistory(siteId: string, signal: AbortSignal): Promise<MessageHistory> {
    const backend = this.createBackend(siteId);
    const history = new MessageHistory(siteId, this.stores.messages, backend);
    await history.loadCachedPage();
    let latestPage: Message[] | undefined;
    const writer = this.session.createLoop(
      async () => latestPage && history.applyLatestPage(latestPage),
      signal,
    );
    const handlePage = (page: Message[]): void => {
      latestPage = page;
      writer.requestRun();
    };
    // A rejection means that the member signed out, which ends the session.
    this.waitForCredentials().then(
      () =>
        keepSubscribed((onError) => backend.watchMessages(MESSAGE_PAGE_SIZE, 0)(handlePage, onError), signal),
      () => undefined,
    );
    return history;
  }

  /** The site's whole channel, oldest first. Needs a connection. */
  async fetchAllMessages(siteId: string): Promise<Message[]> {
    const backend = this.createBackend(siteId);
    const pages: Message[][] = [];
    do pages.unshift(await backend.fetchMessages(EXPORT_PAGE_SIZE, pages[0]?.[0]));
    while (pages[0].length === EXPORT_PAGE_SIZE);
    return pages.flat();
  }

  private readonly waitForCredentials = (): Promise<void> =>
    this.services.auth.waitForCredentials(this.member.id);

  private createBackend(siteId: string): ChatBackend {
    return createFirestoreChatBackend(this.services.firebase, this.member, siteId);
  }
}
