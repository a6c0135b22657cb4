import type { PropsWithChildren, ReactElement } from 'react';
import { useReceiverLifecycle } from '@/hooks/receiver/useReceiverLifecycle';
import { useReconnectPrompt } from '@/hooks/receiver/useReconnectPrompt';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { PageStatusContext } from '../ui/Page';
import { AccuracyBadge } from './AccuracyBadge';

const BADGE = <AccuracyBadge />;

/** While a receiver is in use, the site's pages show the accuracy badge as its tabs do. */
export function ReceiverProvider({ children }: PropsWithChildren): ReactElement {
  useReceiverLifecycle();
  useReconnectPrompt();
  const { status } = useObservable(useServices().receiver.linkState);
  return <PageStatusContext value={status === 'disconnected' ? null : BADGE}>{children}</PageStatusContext>;
}
