import { type PropsWithChildren, type ReactElement, useCallback, useMemo } from 'react';
import { ChatSessionContext, useChatSession } from '@/hooks/chat/useChatSession';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { ChatSession } from '@/services/chat/ChatSession';

function UnreadSubscription({ siteId }: { siteId: string }): null {
  const tracker = useChatSession().getUnreadTracker(siteId);
  useAsyncValue(useCallback((signal) => tracker.startTracking(signal), [tracker]));
  return null;
}

/** Sends queued messages and tracks the unread messages of every site while a member is signed in. */
export function ChatProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const session = useMemberSession();
  const { sites } = useDirectory();
  const chat = useMemo(() => new ChatSession(session, services), [session, services]);
  useAsyncValue(useCallback((signal) => chat.startSending(signal), [chat]));
  return (
    <ChatSessionContext value={chat}>
      {sites.map(({ id }) => (
        <UnreadSubscription key={id} siteId={id} />
      ))}
      {children}
    </ChatSessionContext>
  );
}
