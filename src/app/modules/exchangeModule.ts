import type { AppModule } from '@/components/modules/AppModule';

export const exchangeModule: AppModule = {};
