import { loadMapPage } from '@/components/map/canvas/loadMapPage';
import { FeatureLayers } from '@/components/map/layers/FeatureLayers';
import { PointsLayer } from '@/components/map/layers/PointsLayer';
import { SelectionLayer } from '@/components/map/layers/SelectionLayer';
import { MapStateScope } from '@/components/map/MapStateScope';
import type { AppModule } from '@/components/modules/AppModule';
import { MapScreen } from '../screens/MapScreen';

export const mapModule: AppModule = {
  preloadedBundles: [loadMapPage],
  siteTabs: [{ name: 'Map', path: 'map', component: MapScreen, labelKey: 'map:title', icon: 'map' }],
  siteProviders: [MapStateScope],
  mapLayers: [FeatureLayers, SelectionLayer, PointsLayer],
};
