import type { AppModule } from '@/components/modules/AppModule';

export const drawingModule: AppModule = {};
