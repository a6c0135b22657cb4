import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { RouteParams, SiteTabName } from './routeParams';

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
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
