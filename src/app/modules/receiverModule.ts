import type { AppModule } from '@/components/modules/AppModule';
import { ReceiverProvider } from '@/components/receiver/ReceiverProvider';
import { ReceiverLogScreen } from '../screens/ReceiverLogScreen';
import { ReceiverScreen } from '../screens/ReceiverScreen';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Receiver: undefined;
    ReceiverLog: undefined;
  }
}

export const receiverModule: AppModule = {
  siteProviders: [ReceiverProvider],
  siteScreens: [
    { name: 'Receiver', path: 'receiver', component: ReceiverScreen },
    { name: 'ReceiverLog', path: 'receiver/log', component: ReceiverLogScreen },
  ],
};
