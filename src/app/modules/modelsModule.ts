import type { AppModule } from '@/components/modules/AppModule';

export const modelsModule: AppModule = {};
