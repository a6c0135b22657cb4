import { type ComponentType, createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import type { RootRouteParams, SiteRouteParams, SiteTabName } from '@/hooks/navigation/routeParams';
import type { MessageKey } from '@/i18n/messages';
import type { Role } from '@/types/directory';
import type { Feature } from '@/types/records/feature';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { IconName } from '../ui/Icon';

export interface ScreenDefinition<Name> {
  name: Name;
  /** URL pattern below the parent's, such as `points/:pointId`. */
  path: string;
  component: ComponentType;
}

interface LabelledEntry {
  labelKey: MessageKey;
  icon: IconName;
}

export interface SiteTabDefinition extends ScreenDefinition<SiteTabName>, LabelledEntry {
  /** Drawn over the upper right of the tab's icon. */
  badge?: ComponentType;
}

export interface SiteMenuEntry extends LabelledEntry {
  /** A screen without parameters. */
  screen: keyof SiteRouteParams;
  group: 'survey' | 'boundary' | 'data' | 'site';
  descriptionKey: MessageKey;
  /** On the selected section. Default: viewer. */
  minimumRole?: Role;
  /** Also listed among the map's tools. */
  isMapTool?: boolean;
}

/** A mode of the map, such as drawing or stakeout. Its component is mounted while the tool is active. */
export interface MapToolDefinition extends LabelledEntry {
  id: string;
  component: ComponentType;
  minimumRole?: Role;
  /** Started from another screen, and not listed among the map's tools. */
  isHidden?: boolean;
  /** Key that starts the tool on a PC. */
  shortcutKey?: string;
}

/** What one subject adds to the app's shared frames, which therefore import no subject. */
export interface AppModule {
  /** Loaded after the first render, so that they work offline before the service worker is installed. */
  preloadedBundles?: (() => Promise<unknown>)[];
  rootScreens?: ScreenDefinition<keyof RootRouteParams>[];
  siteScreens?: ScreenDefinition<keyof SiteRouteParams>[];
  siteTabs?: SiteTabDefinition[];
  siteMenuEntries?: SiteMenuEntry[];
  /** Wrap all screens while a member is signed in. */
  memberProviders?: ComponentType<PropsWithChildren>[];
  /** Wrap the site's screens while a site is open. */
  siteProviders?: ComponentType<PropsWithChildren>[];
  mapLayers?: ComponentType[];
  /** Always shown in the map's tool rail. */
  mapRailButtons?: ComponentType[];
  mapTools?: MapToolDefinition[];
  /** Shown while several points are selected on the map or in the point table. */
  pointSelectionActions?: ComponentType<{ points: SurveyPoint[] }>[];
  pointDetailSections?: ComponentType<{ point: SurveyPoint }>[];
  featureDetailSections?: ComponentType<{ feature: Feature }>[];
  /** Beside a site's name in the site list. */
  siteListBadges?: ComponentType<{ siteId: string }>[];
  settingsSections?: ComponentType[];
}

export const AppModulesContext = createContext<AppModule[]>([]);

/** The entries of all modules for one extension point. */
export function useModuleEntries<Key extends keyof AppModule>(key: Key): NonNullable<AppModule[Key]> {
  const modules = useContext(AppModulesContext);
  return useMemo(
    () => modules.flatMap<unknown>((module) => module[key] ?? []) as NonNullable<AppModule[Key]>,
    [modules, key],
  );
}
