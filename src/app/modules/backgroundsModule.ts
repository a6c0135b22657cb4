import { ImageLayers } from '@/components/backgrounds/ImageLayers';
import type { AppModule } from '@/components/modules/AppModule';
import { AddOrthomosaicScreen, AddSitePlanScreen } from '../screens/AddBackgroundScreen';
import { BackgroundsScreen } from '../screens/BackgroundsScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Backgrounds: undefined;
    AddOrthomosaic: undefined;
    AddSitePlan: undefined;
  }
}

export const backgroundsModule: AppModule = {
  siteScreens: [
    { name: 'Backgrounds', path: 'backgrounds', component: BackgroundsScreen },
    { name: 'AddOrthomosaic', path: 'backgrounds/orthomosaic', component: AddOrthomosaicScreen },
    { name: 'AddSitePlan', path: 'backgrounds/site-plan', component: AddSitePlanScreen },
  ],
  siteMenuEntries: [
    {
      screen: 'Backgrounds',
      group: 'data',
      icon: 'satellite',
      labelKey: 'backgrounds:title',
      descriptionKey: 'backgrounds:description',
    },
  ],
  mapLayers: [ImageLayers],
};
