import type { AppModule } from '@/components/modules/AppModule';
import { createLazyScreen } from '../navigation/createLazyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

declare module '@/hooks/navigation/routeParams' {
  interface RootRouteParams {
    Settings: undefined;
    About: undefined;
  }
}

export const settingsModule: AppModule = {
  rootScreens: [
    { name: 'Settings', path: 'settings', component: SettingsScreen },
    {
      name: 'About',
      path: 'about',
      component: createLazyScreen(
        () => import('../screens/AboutScreen'),
        'AboutScreen',
        'settings:about.title',
      ),
    },
  ],
};
