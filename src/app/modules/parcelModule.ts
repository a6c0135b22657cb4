import type { AppModule } from '@/components/modules/AppModule';

export const parcelModule: AppModule = {};
