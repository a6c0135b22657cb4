import type { AppModule } from '@/components/modules/AppModule';
import { FeatureLotSection } from '@/components/parcel/FeatureLotSection';
import { LotScreen } from '../screens/LotScreen';
import { LotsScreen } from '../screens/LotsScreen';
import { SheetsScreen } from '../screens/SheetsScreen';
import { SubdivisionScreen } from '../screens/SubdivisionScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Lots: undefined;
    Lot: { lotId: string };
    Subdivision: { lotId: string };
    Sheets: { kind?: string; subjectId?: string } | undefined;
  }
}

export const parcelModule: AppModule = {
  siteScreens: [
    { name: 'Lots', path: 'lots', component: LotsScreen },
    { name: 'Lot', path: 'lots/:lotId', component: LotScreen },
    { name: 'Subdivision', path: 'lots/:lotId/subdivision', component: SubdivisionScreen },
    { name: 'Sheets', path: 'sheets', component: SheetsScreen },
  ],
  siteMenuEntries: [
    {
      screen: 'Lots',
      group: 'boundary',
      icon: 'square-foot',
      labelKey: 'parcel:title',
      descriptionKey: 'parcel:menuDescription',
    },
    {
      screen: 'Sheets',
      group: 'boundary',
      icon: 'description',
      labelKey: 'sheets:title',
      descriptionKey: 'sheets:menuDescription',
    },
  ],
  featureDetailSections: [FeatureLotSection],
};
