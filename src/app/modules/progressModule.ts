import type { AppModule } from '@/components/modules/AppModule';
import { ProcessesScreen } from '../screens/ProcessesScreen';
import { ProgressScreen } from '../screens/ProgressScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Processes: undefined;
  }
}

export const progressModule: AppModule = {
  siteTabs: [
    {
      name: 'Progress',
      path: 'progress',
      component: ProgressScreen,
      labelKey: 'progress:title',
      icon: 'checklist',
    },
  ],
  siteScreens: [{ name: 'Processes', path: 'processes', component: ProcessesScreen }],
};
