import { ChatProvider } from '@/components/chat/ChatProvider';
import { ChatTabBadge, SiteUnreadBadge } from '@/components/chat/UnreadBadge';
import type { AppModule } from '@/components/modules/AppModule';
import { ChatScreen } from '../screens/ChatScreen';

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
  memberProviders: [ChatProvider],
  siteListBadges: [SiteUnreadBadge],
};
