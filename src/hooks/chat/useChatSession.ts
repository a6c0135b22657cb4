import { createContext } from 'react';
import type { ChatSession } from '@/services/chat/ChatSession';
import { useRequiredContext } from '../useRequiredContext';

export const ChatSessionContext = createContext<ChatSession | undefined>(undefined);

export function useChatSession(): ChatSession {
  return useRequiredContext(ChatSessionContext, 'ChatSessionContext');
}
