import { createContext } from 'react';
import type { MessageHistory } from '@/services/chat/MessageHistory';
import type { AsyncValue } from '../useAsyncValue';
import { useRequiredContext } from '../useRequiredContext';

export const MessageHistoryContext = createContext<AsyncValue<MessageHistory> | undefined>(undefined);

export function useMessageHistory(): AsyncValue<MessageHistory> {
  return useRequiredContext(MessageHistoryContext, 'MessageHistoryContext');
}
