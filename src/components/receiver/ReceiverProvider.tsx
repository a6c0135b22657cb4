import type { PropsWithChildren, ReactNode } from 'react';
import { useReceiverLifecycle } from '@/hooks/receiver/useReceiverLifecycle';
import { useReconnectPrompt } from '@/hooks/receiver/useReconnectPrompt';

export function ReceiverProvider({ children }: PropsWithChildren): ReactNode {
  useReceiverLifecycle();
  useReconnectPrompt();
  return children;
}
