import { MediaProvider } from '@/components/media/MediaProvider';
import type { AppModule } from '@/components/modules/AppModule';
import { PhotoLayer } from '@/components/photos/PhotoLayer';
import { PointPhotos } from '@/components/photos/PointPhotos';
import { CameraScreen } from '../screens/CameraScreen';
import { PhotoEditorScreen } from '../screens/PhotoEditorScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { PhotosScreen } from '../screens/PhotosScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Camera: { pointId?: string } | undefined;
    Photo: { photoId: string; groupIds?: string };
    PhotoEditor: { photoId: string };
  }
}

export const photosModule: AppModule = {
  siteTabs: [
    {
      name: 'Photos',
      path: 'photos',
      component: PhotosScreen,
      labelKey: 'photos:title',
      icon: 'photo-library',
    },
  ],
  siteScreens: [
    { name: 'Camera', path: 'camera', component: CameraScreen },
    { name: 'Photo', path: 'photos/:photoId', component: PhotoScreen },
    { name: 'PhotoEditor', path: 'photos/:photoId/edit', component: PhotoEditorScreen },
  ],
  memberProviders: [MediaProvider],
  mapLayers: [PhotoLayer],
  pointDetailSections: [PointPhotos],
};
