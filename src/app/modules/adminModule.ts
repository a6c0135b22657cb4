import { ExpiredSignInNotice } from '@/components/auth/ExpiredSignInNotice';
import type { AppModule } from '@/components/modules/AppModule';
import { MemberScreen } from '../screens/MemberScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { SiteEditorScreen } from '../screens/SiteEditorScreen';

declare module '@/hooks/navigation/routeParams' {
  interface RootRouteParams {
    Member: { memberId: string };
  }
}

export const adminModule: AppModule = {
  memberProviders: [ExpiredSignInNotice],
  rootScreens: [
    { name: 'SiteEditor', path: 'admin/site/:siteId?', component: SiteEditorScreen },
    { name: 'Members', path: 'admin/members', component: MembersScreen },
    { name: 'Member', path: 'admin/members/:memberId', component: MemberScreen },
  ],
};
