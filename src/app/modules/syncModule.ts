import type { AppModule } from '@/components/modules/AppModule';
import { SyncStatusScreen } from '../screens/SyncStatusScreen';

declare module '@/hooks/navigation/routeParams' {
  interface RootRouteParams {
    SyncStatus: undefined;
  }
}

export const syncModule: AppModule = {
  rootScreens: [{ name: 'SyncStatus', path: 'sync', component: SyncStatusScreen }],
};
