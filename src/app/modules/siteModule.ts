import type { AppModule } from '@/components/modules/AppModule';
import { SiteMenuScreen } from '../screens/SiteMenuScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    SiteMenu: undefined;
  }
}

export const siteModule: AppModule = {
  siteScreens: [{ name: 'SiteMenu', path: 'menu', component: SiteMenuScreen }],
};
