import { createContext, type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';

interface NotificationHosts {
  content: ReactNode;
  topHostId: string | undefined;
  /** Returns the function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

export const NotificationHostsContext = createContext<NotificationHosts | undefined>(undefined);

/**
 * Shows the current confirmation and toast while this is the topmost modal window. iOS presents a second modal
 * only from inside the first, and anything outside a modal is hidden behind it.
 */
export function NotificationHost(): ReactElement | null {
  const hostId = useId();
  const { content, topHostId, registerHost } = useRequiredContext(
    NotificationHostsContext,
    'NotificationHostsContext',
  );
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  return topHostId === hostId ? <>{content}</> : null;
}
