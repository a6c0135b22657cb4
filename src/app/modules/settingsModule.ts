import type { AppModule } from '@/components/modules/AppModule';
import { AboutScreen } from '../screens/AboutScreen';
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
    { name: 'About', path: 'about', component: AboutScreen },
  ],
};
