import { DistanceIntersectionTool } from '@/components/cogo/DistanceIntersectionTool';
import { InverseTool } from '@/components/cogo/InverseTool';
import { LineIntersectionTool } from '@/components/cogo/LineIntersectionTool';
import { OffsetTool } from '@/components/cogo/OffsetTool';
import { KnownPointCheckTool } from '@/components/measurement/KnownPointCheckTool';
import { MeasureButton } from '@/components/measurement/MeasureButton';
import { MeasurementDefaultsSetting } from '@/components/measurement/MeasurementDefaultsSetting';
import { MeasurementProvider } from '@/components/measurement/MeasurementProvider';
import type { AppModule } from '@/components/modules/AppModule';
import { AntennaCorrectionButton } from '@/components/points/AntennaCorrectionButton';
import { MANUAL_POINT_TOOL_ID, ManualPointTool } from '@/components/points/NewPointDialog';
import { CoordinateSettingsScreen } from '../screens/CoordinateSettingsScreen';
import { PointDetailsScreen } from '../screens/PointDetailsScreen';
import { PointsScreen } from '../screens/PointsScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Points: undefined;
    PointDetails: { pointId: string };
    CoordinateSettings: undefined;
  }
}

export const measurementModule: AppModule = {
  siteProviders: [MeasurementProvider],
  siteScreens: [
    { name: 'Points', path: 'points', component: PointsScreen },
    { name: 'PointDetails', path: 'points/:pointId', component: PointDetailsScreen },
    { name: 'CoordinateSettings', path: 'coordinates', component: CoordinateSettingsScreen },
  ],
  siteMenuEntries: [
    {
      screen: 'Points',
      group: 'survey',
      icon: 'format-list-bulleted',
      labelKey: 'points:title',
      descriptionKey: 'points:menuDescription',
    },
    {
      screen: 'CoordinateSettings',
      group: 'site',
      icon: 'public',
      labelKey: 'coordinates:title',
      descriptionKey: 'coordinates:menuDescription',
    },
  ],
  mapRailButtons: [MeasureButton],
  mapTools: [
    {
      id: MANUAL_POINT_TOOL_ID,
      icon: 'edit-location-alt',
      labelKey: 'points:addManually',
      component: ManualPointTool,
      minimumRole: 'editor',
      shortcutKey: 'n',
    },
    {
      id: 'known-point-check',
      icon: 'fact-check',
      labelKey: 'measure:check.title',
      component: KnownPointCheckTool,
      minimumRole: 'editor',
    },
    {
      id: 'inverse',
      icon: 'straighten',
      labelKey: 'points:cogo.inverse.title',
      component: InverseTool,
      shortcutKey: 'd',
    },
    {
      id: 'offset-point',
      icon: 'turn-right',
      labelKey: 'points:cogo.offset.title',
      component: OffsetTool,
      minimumRole: 'editor',
      shortcutKey: 'o',
    },
    {
      id: 'line-intersection',
      icon: 'shuffle',
      labelKey: 'points:cogo.lines.title',
      component: LineIntersectionTool,
      minimumRole: 'editor',
      shortcutKey: 'x',
    },
    {
      id: 'distance-intersection',
      icon: 'architecture',
      labelKey: 'points:cogo.distances.title',
      component: DistanceIntersectionTool,
      minimumRole: 'editor',
    },
  ],
  pointSelectionActions: [AntennaCorrectionButton],
  settingsSections: [MeasurementDefaultsSetting],
};
