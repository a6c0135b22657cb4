import type { Message } from '@/types/message';
import { createObservable } from '../observable';
import type { JsonStore } from '../storage/memberStorage';
import { keepSubscribed } from '../sync/keepSubscribed';
import type { MemberSession } from '../sync/MemberSession';
import type { ChatBackend } from './ChatBackend';
import type { UnreadState } from './chatStores';

/** A badge shows "99+" from this count, so no more messages are read for it. */
const MAX_UNREAD_COUNT = 100;

interface TrackerDependencies {
  memberId: string;
  store: JsonStore<UnreadState>;
  backend: ChatBackend;
  session: Pick<MemberSession, 'createLoop'>;
  waitForCredentials: () => Promise<void>;
}

/** One member's read mark and unread messages in one site. */
export class UnreadTracker {
  readonly state = createObservable<UnreadState>({ last_read_at: 0, message_times: [], mention_count: 0 });
  private serverLastReadAt: number | undefined;

  constructor(
    private readonly siteId: string,
    private readonly dependencies: TrackerDependencies,
  ) {}

  markRead(lastReadAt: number): void {
    if (lastReadAt > this.state.getValue().last_read_at) this.updateState({ last_read_at: lastReadAt });
  }

  /** Keeps the state in step with the device's storage and the server until `signal` aborts. */
  async startTracking(signal: AbortSignal): Promise<void> {
    const { store, backend, session, waitForCredentials } = this.dependencies;
    for (const [, cached] of await store.readEntries([this.siteId])) {
      this.updateState({
        ...cached,
        last_read_at: Math.max(cached.last_read_at, this.state.getValue().last_read_at),
      });
    }
    const cacheWriter = session.createLoop(
      () => store.writeEntries([[this.siteId, this.state.getValue()]]),
      signal,
    );
    const markWriter = session.createLoop(async () => {
      const { last_read_at } = this.state.getValue();
      if (last_read_at > (this.serverLastReadAt ?? Infinity)) await backend.advanceReadMark(last_read_at);
    }, signal);
    for (const { requestRun } of [cacheWriter, markWriter])
      keepSubscribed(() => this.state.subscribe(requestRun), signal);

    await waitForCredentials();
    keepSubscribed(
      (onError) => backend.watchMentionCount((mention_count) => this.updateState({ mention_count }), onError),
      signal,
    );
    keepSubscribed((onError) => this.watchUnreadMessages(onError), signal);
  }

  private watchUnreadMessages(onError: () => void): () => void {
    const { backend, memberId } = this.dependencies;
    let messageWatch = new AbortController();
    const handleMessages = (messages: Message[]): void =>
      this.updateState({
        message_times: messages
          .filter(({ author_id }) => author_id !== memberId)
          .map(({ created_at }) => created_at),
      });
    const unsubscribe = backend.watchReadMark(
      (lastReadAt) => {
        this.serverLastReadAt = lastReadAt;
        this.markRead(lastReadAt);
        messageWatch.abort();
        messageWatch = new AbortController();
        keepSubscribed(
          (onMessageError) =>
            backend.watchMessages(MAX_UNREAD_COUNT, lastReadAt)(handleMessages, onMessageError),
          messageWatch.signal,
        );
      },
      () => {
        messageWatch.abort();
        onError();
      },
    );
    return () => {
      unsubscribe();
      messageWatch.abort();
    };
  }

  private updateState(patch: Partial<UnreadState>): void {
    this.state.setValue({ ...this.state.getValue(), ...patch });
  }
}
