import type { AppModule } from '@/components/modules/AppModule';

export const receiverModule: AppModule = {};
