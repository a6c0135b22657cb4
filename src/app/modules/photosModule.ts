import { MediaProvider } from '@/components/media/MediaProvider';
import type { AppModule } from '@/components/modules/AppModule';

export const photosModule: AppModule = { memberProviders: [MediaProvider] };
