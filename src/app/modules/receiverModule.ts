import type { AppModule } from '@/components/modules/AppModule';
import { ReceiverProvider } from '@/components/receiver/ReceiverProvider';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Receiver: undefined;
    ReceiverLog: undefined;
  }
}

export const receiverModule: AppModule = { siteProviders: [ReceiverProvider] };
