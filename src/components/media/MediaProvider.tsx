import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useMediaLibrary } from '@/hooks/media/useMediaLibrary';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { startUploading } from '@/services/media/startUploading';

/** Sends the member's queued files while they are signed in. */
export function MediaProvider({ children }: PropsWithChildren): ReactNode {
  const { queue } = useMediaLibrary();
  const session = useMemberSession();
  useEffect(() => {
    const controller = new AbortController();
    startUploading(queue, session, controller.signal);
    return () => controller.abort();
  }, [queue, session]);
  return children;
}
