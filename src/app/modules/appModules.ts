import type { AppModule } from '@/components/modules/AppModule';
import { adminModule } from './adminModule';
import { backgroundsModule } from './backgroundsModule';
import { chatModule } from './chatModule';
import { drawingModule } from './drawingModule';
import { exchangeModule } from './exchangeModule';
import { mapModule } from './mapModule';
import { measurementModule } from './measurementModule';
import { modelsModule } from './modelsModule';
import { parcelModule } from './parcelModule';
import { photosModule } from './photosModule';
import { progressModule } from './progressModule';
import { receiverModule } from './receiverModule';
import { restorationModule } from './restorationModule';
import { settingsModule } from './settingsModule';
import { siteModule } from './siteModule';
import { syncModule } from './syncModule';

/** Tabs, menu entries, map tools and detail sections appear in this order. */
export const APP_MODULES: AppModule[] = [
  mapModule,
  measurementModule,
  receiverModule,
  restorationModule,
  parcelModule,
  drawingModule,
  exchangeModule,
  backgroundsModule,
  progressModule,
  chatModule,
  photosModule,
  modelsModule,
  syncModule,
  adminModule,
  siteModule,
  settingsModule,
];
