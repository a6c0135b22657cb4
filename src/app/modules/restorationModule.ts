import type { AppModule } from '@/components/modules/AppModule';

export const restorationModule: AppModule = {};
