import { StoredDrawingLayers } from '@/components/exchange/map/StoredDrawingLayers';
import type { AppModule } from '@/components/modules/AppModule';
import { ExportScreen } from '../screens/ExportScreen';
import { ImportScreen } from '../screens/ImportScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Import: undefined;
    Export: undefined;
  }
}

export const exchangeModule: AppModule = {
  siteScreens: [
    { name: 'Import', path: 'import', component: ImportScreen },
    { name: 'Export', path: 'export', component: ExportScreen },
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
