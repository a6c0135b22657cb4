import type { AppModule } from '@/components/modules/AppModule';
import { SiteExportScreen } from '../screens/SiteExportScreen';
import { SiteMenuScreen } from '../screens/SiteMenuScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    SiteMenu: undefined;
    SiteExport: undefined;
  }
}

export const siteModule: AppModule = {
  siteScreens: [
    { name: 'SiteMenu', path: 'menu', component: SiteMenuScreen },
    { name: 'SiteExport', path: 'archive', component: SiteExportScreen },
  ],
  siteMenuEntries: [
    {
      screen: 'SiteExport',
      group: 'data',
      icon: 'archive',
      labelKey: 'sites:export.title',
      descriptionKey: 'sites:export.description',
    },
  ],
};
