import type { AppModule } from '@/components/modules/AppModule';

export const adminModule: AppModule = {};
