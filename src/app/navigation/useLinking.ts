import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { type ScreenDefinition, useModuleEntries } from '@/components/modules/AppModule';
import type { ParamList, RootRouteParams } from '@/hooks/navigation/routeParams';

function getPathsByName(screens: ScreenDefinition<string>[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** Gives every screen a URL in a browser. */
export function useLinking(): LinkingOptions<ParamList<RootRouteParams>> {
  const rootScreens = useModuleEntries('rootScreens');
  const siteScreens = useModuleEntries('siteScreens');
  const siteTabs = useModuleEntries('siteTabs');
  return useMemo(() => {
    const Site = {
      path: 'sites/:siteId',
      initialRouteName: 'SiteHome',
      screens: { SiteHome: { screens: getPathsByName(siteTabs) }, ...getPathsByName(siteScreens) },
    };
    return {
      enabled: Platform.OS === 'web',
      prefixes: [],
      config: {
        initialRouteName: 'SiteList',
        screens: { SiteList: '', Site, ...getPathsByName(rootScreens) },
      },
    } as LinkingOptions<ParamList<RootRouteParams>>;
  }, [rootScreens, siteScreens, siteTabs]);
}
