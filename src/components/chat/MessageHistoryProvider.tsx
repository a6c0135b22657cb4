import { type PropsWithChildren, type ReactElement, useCallback } from 'react';
import { useChatSession } from '@/hooks/chat/useChatSession';
import { MessageHistoryContext } from '@/hooks/chat/useMessageHistory';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncValue } from '@/hooks/useAsyncValue';

/** Follows the channel while the site is open, so its latest messages are cached before the connection is lost. */
export function MessageHistoryProvider({ children }: PropsWithChildren): ReactElement {
  const chat = useChatSession();
  const { site } = useOpenSite();
  const history = useAsyncValue(useCallback((signal) => chat.openHistory(site.id, signal), [chat, site.id]));
  return <MessageHistoryContext value={history}>{children}</MessageHistoryContext>;
}
