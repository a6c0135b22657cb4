import { NavigationRouteContext, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useCallback, useContext, useMemo } from 'react';
import type { RouteParams, SiteTabName } from './routeParams';

/** The navigation methods of the open site's stack. */
export const SiteNavigationContext = createContext<object | undefined>(undefined);

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  const screenNavigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const siteNavigation = useContext(SiteNavigationContext);
  // A site provider is above the site's screens, and an action does not descend into a child navigator.
  const isAboveSiteScreens = useContext(NavigationRouteContext)?.name === 'Site';
  return useMemo(
    () => (isAboveSiteScreens ? { ...screenNavigation, ...siteNavigation } : screenNavigation),
    [isAboveSiteScreens, screenNavigation, siteNavigation],
  );
}

/** Parameters can come from a URL, so they are strings, and an id can name a record that does not exist. */
export function useRouteParams<Name extends keyof RouteParams>(): RouteParams[Name] {
  return useRoute().params as RouteParams[Name];
}

/** Returns a function that closes the screens above the site's tabs and shows one tab. */
export function useShowSiteTab(): (tabName: SiteTabName) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (tabName) => navigation.navigate('SiteHome', { screen: tabName }, { pop: true }),
    [navigation],
  );
}
