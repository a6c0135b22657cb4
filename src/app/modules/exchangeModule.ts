import { StoredDrawingLayers } from '@/components/exchange/map/StoredDrawingLayers';
import type { AppModule } from '@/components/modules/AppModule';
import { createLazyScreen } from '../navigation/createLazyScreen';
import type * as ExchangeScreens from '../screens/exchangeScreens';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Import: undefined;
    Export: undefined;
  }
}

const importScreens = (): Promise<typeof ExchangeScreens> => import('../screens/exchangeScreens');

export const exchangeModule: AppModule = {
  preloadedBundles: [importScreens],
  siteScreens: [
    {
      name: 'Import',
      path: 'import',
      component: createLazyScreen(importScreens, 'ImportScreen', 'cad:import.title'),
    },
    {
      name: 'Export',
      path: 'export',
      component: createLazyScreen(importScreens, 'ExportScreen', 'cad:export.title'),
    },
  ],
  siteMenuEntries: [
    {
      screen: 'Import',
      group: 'data',
      icon: 'upload-file',
      labelKey: 'cad:import.title',
      descriptionKey: 'cad:import.description',
      minimumRole: 'editor',
      isMapTool: true,
    },
    {
      screen: 'Export',
      group: 'data',
      icon: 'ios-share',
      labelKey: 'cad:export.title',
      descriptionKey: 'cad:export.description',
      isMapTool: true,
    },
  ],
  mapLayers: [StoredDrawingLayers],
};
