import type { AppModule } from '@/components/modules/AppModule';
import { ModelsScreen } from '../screens/ModelsScreen';

export const modelsModule: AppModule = {
  siteTabs: [
    { name: 'Models', path: 'models', component: ModelsScreen, labelKey: 'models:title', icon: 'view-in-ar' },
  ],
};
