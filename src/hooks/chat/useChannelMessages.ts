import { useMemo, useSyncExternalStore } from 'react';
import type { Message, PendingMessage } from '@/types/message';
import { useMember } from '../directory/useDirectory';
import { useOpenSite } from '../site/useOpenSite';
import { useServices } from '../useServices';

/** `storedMessages`, followed by the member's unsent messages to the open site. */
export function useChannelMessages(storedMessages: readonly Message[]): (Message | PendingMessage)[] {
  const { messageOutbox } = useServices();
  const { site } = useOpenSite();
  const member = useMember();
  const pendingMessages = useSyncExternalStore(messageOutbox.subscribe, () =>
    messageOutbox.getMessages(member.id),
  );
  return useMemo(() => {
    // The listener can deliver a message before its acknowledgement arrives.
    const storedIds = new Set(storedMessages.map(({ id }) => id));
    return [
      ...storedMessages,
      ...pendingMessages.filter(({ id, site_id }) => site_id === site.id && !storedIds.has(id)),
    ];
  }, [storedMessages, pendingMessages, site.id]);
}
