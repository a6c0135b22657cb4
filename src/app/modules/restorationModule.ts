import type { AppModule } from '@/components/modules/AppModule';
import { RestorationLayer } from '@/components/restoration/RestorationLayer';
import {
  FeatureStakeoutSection,
  PointStakeoutSection,
  StakeSelectionButton,
} from '@/components/stakeout/StakeoutEntryPoints';
import { StakeoutTool } from '@/components/stakeout/StakeoutTool';
import { STAKEOUT_TOOL_ID } from '@/store/stakeout/stakeoutSlice';
import { PlanEditorScreen } from '../screens/PlanEditorScreen';
import { RestorationFitScreen } from '../screens/RestorationFitScreen';
import { RestorationJobScreen } from '../screens/RestorationJobScreen';
import { RestorationScreen } from '../screens/RestorationScreen';
import { StakeoutListScreen } from '../screens/StakeoutListScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Restoration: undefined;
    PlanEditor: { planId?: string } | undefined;
    RestorationFit: { planId: string };
    RestorationJob: { jobId: string };
    StakeoutList: undefined;
  }
}

export const restorationModule: AppModule = {
  siteScreens: [
    { name: 'Restoration', path: 'restoration', component: RestorationScreen },
    { name: 'PlanEditor', path: 'restoration/plan/:planId?', component: PlanEditorScreen },
    { name: 'RestorationFit', path: 'restoration/fit/:planId', component: RestorationFitScreen },
    { name: 'RestorationJob', path: 'restoration/jobs/:jobId', component: RestorationJobScreen },
    { name: 'StakeoutList', path: 'stakeout', component: StakeoutListScreen },
  ],
  siteMenuEntries: [
    {
      screen: 'Restoration',
      group: 'boundary',
      icon: 'architecture',
      labelKey: 'restoration:title',
      descriptionKey: 'restoration:menuDescription',
      isMapTool: true,
    },
    {
      screen: 'StakeoutList',
      group: 'boundary',
      icon: 'checklist',
      labelKey: 'stakeout:list.title',
      descriptionKey: 'stakeout:list.menuDescription',
    },
  ],
  mapLayers: [RestorationLayer],
  mapTools: [{ id: STAKEOUT_TOOL_ID, icon: 'push-pin', labelKey: 'stakeout:title', component: StakeoutTool }],
  pointDetailSections: [PointStakeoutSection],
  pointSelectionActions: [StakeSelectionButton],
  featureDetailSections: [FeatureStakeoutSection],
};
