import type { AppModule } from '@/components/modules/AppModule';

declare module '@/hooks/navigation/routeParams' {
  interface SiteRouteParams {
    Receiver: undefined;
    ReceiverLog: undefined;
  }
}

export const receiverModule: AppModule = {};
