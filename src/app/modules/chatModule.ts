import type { AppModule } from '@/components/modules/AppModule';

export const chatModule: AppModule = {};
