import type { AppModule } from '@/components/modules/AppModule';
import { SiteDownloadWarning } from '@/components/sync/SiteDownloadWarning';
import { SyncStatusScreen } from '../screens/SyncStatusScreen';
import { TransferOwnershipScreen } from '../screens/TransferOwnershipScreen';

declare module '@/hooks/navigation/routeParams' {
  interface RootRouteParams {
    SyncStatus: undefined;
  }
  interface SiteRouteParams {
    TransferOwnership: undefined;
  }
}

export const syncModule: AppModule = {
  rootScreens: [{ name: 'SyncStatus', path: 'sync', component: SyncStatusScreen }],
  siteScreens: [{ name: 'TransferOwnership', path: 'transfer', component: TransferOwnershipScreen }],
  siteMenuEntries: [
    {
      screen: 'TransferOwnership',
      group: 'site',
      icon: 'swap-horiz',
      labelKey: 'sync:transfer.title',
      descriptionKey: 'sync:transfer.menuDescription',
      minimumRole: 'manager',
    },
  ],
  siteProviders: [SiteDownloadWarning],
};
