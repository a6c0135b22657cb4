import { ChatProvider } from '@/components/chat/ChatProvider';
import { MessageHistoryProvider } from '@/components/chat/MessageHistoryProvider';
import { ChatTabBadge, SiteUnreadBadge } from '@/components/chat/UnreadBadge';
import type { AppModule } from '@/components/modules/AppModule';
import { ChatImageScreen } from '../screens/ChatImageScreen';
import { ChatScreen } from '../screens/ChatScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    ChatImage: { storagePath: string };
  }
}

export const chatModule: AppModule = {
  siteTabs: [
    {
      name: 'Chat',
      path: 'chat',
      component: ChatScreen,
      labelKey: 'chat:title',
      icon: 'chat',
      badge: ChatTabBadge,
    },
  ],
  siteScreens: [{ name: 'ChatImage', path: 'chat-image/:storagePath', component: ChatImageScreen }],
  memberProviders: [ChatProvider],
  siteProviders: [MessageHistoryProvider],
  siteListBadges: [SiteUnreadBadge],
};
