import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Message } from '@/types/message';
import { useChatSession } from './useChatSession';

/** Marks the channel as read up to `latestMessage` while its screen is in front of the user. */
export function useMarkRead(latestMessage: Message | undefined): void {
  const chat = useChatSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!latestMessage || !isFocused) return undefined;
    const markIfActive = (): void => {
      if (AppState.currentState === 'active')
        chat.getUnreadTracker(latestMessage.site_id).markRead(latestMessage.created_at);
    };
    markIfActive();
    const subscription = AppState.addEventListener('change', markIfActive);
    return () => subscription.remove();
  }, [chat, isFocused, latestMessage]);
}
