import type { AppModule } from '@/components/modules/AppModule';

export const syncModule: AppModule = {};
