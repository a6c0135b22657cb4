import type { AppModule } from '@/components/modules/AppModule';

export const photosModule: AppModule = {};
