import type { AppModule } from '@/components/modules/AppModule';

export const backgroundsModule: AppModule = {};
