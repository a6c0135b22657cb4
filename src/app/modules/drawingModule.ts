import { createElement } from 'react';
import { DrawingTool } from '@/components/drawing/DrawingTool';
import { FEATURE_ICONS } from '@/components/features/featureIcons';
import type { AppModule, MapToolDefinition } from '@/components/modules/AppModule';
import { BuildTinButton } from '@/components/tin/BuildTinButton';
import { PointCorrectionStatus } from '@/components/tin/PointCorrectionStatus';
import { TinTool } from '@/components/tin/TinTool';
import type { DrawingToolId } from '@/hooks/features/useFeatureDraft';
import { TinCorrectionScreen } from '../screens/TinCorrectionScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    TinCorrection: undefined;
  }
}

function defineDrawingTool(toolId: DrawingToolId): Omit<MapToolDefinition, 'icon'> {
  return {
    id: toolId,
    labelKey: `drawing:tools.${toolId}`,
    minimumRole: 'editor',
    component: () => createElement(DrawingTool, { toolId }),
  };
}

export const drawingModule: AppModule = {
  mapTools: [
    { ...defineDrawingTool('line'), icon: FEATURE_ICONS.line, shortcutKey: 'l' },
    { ...defineDrawingTool('polygon'), icon: FEATURE_ICONS.polygon, shortcutKey: 'p' },
    { ...defineDrawingTool('pipe'), icon: FEATURE_ICONS.pipe, shortcutKey: 'i' },
    { ...defineDrawingTool('edit'), icon: 'polyline', isHidden: true },
    {
      id: 'tin',
      labelKey: 'tin:build',
      icon: FEATURE_ICONS.tin,
      minimumRole: 'editor',
      component: TinTool,
      shortcutKey: 't',
    },
  ],
  siteScreens: [{ name: 'TinCorrection', path: 'tin-correction', component: TinCorrectionScreen }],
  siteMenuEntries: [
    {
      screen: 'TinCorrection',
      group: 'survey',
      icon: 'vertical-align-center',
      labelKey: 'tin:correction.title',
      descriptionKey: 'tin:correction.menuDescription',
      isMapTool: true,
    },
  ],
  pointSelectionActions: [BuildTinButton],
  pointDetailSections: [PointCorrectionStatus],
};
