import type { NavigatorScreenParams } from '@react-navigation/native';

export type SiteTabName = 'Map' | 'Progress' | 'Chat' | 'Photos' | 'Models';

/** Screens inside an open site. Each module adds its own by augmenting this interface. */
export interface SiteRouteParams {
  SiteHome: NavigatorScreenParams<Record<SiteTabName, undefined>> | undefined;
}

/** Screens outside a site. Each module adds its own by augmenting this interface. */
export interface RootRouteParams {
  SiteList: undefined;
  SiteEditor: { siteId?: string };
  Members: undefined;
  Site: { siteId: string } & Partial<NavigatorScreenParams<ParamList<SiteRouteParams>>>;
}

/** React Navigation needs a type alias, which an interface is not. */
export type ParamList<Params> = { [Name in keyof Params]: Params[Name] };

export type RouteParams = ParamList<RootRouteParams & SiteRouteParams>;
