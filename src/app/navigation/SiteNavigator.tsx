import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModuleEntries } from '@/components/modules/AppModule';
import { ModuleProviders } from '@/components/modules/ModuleProviders';
import { OpenSiteProvider } from '@/components/site/OpenSiteProvider';
import { SiteFooter } from '@/components/site/SiteFooter';
import { SiteHeader } from '@/components/site/SiteHeader';
import { PageNoticeContext } from '@/components/ui/Page';
import type { ParamList, SiteRouteParams, SiteTabName } from '@/hooks/navigation/routeParams';
import { SiteNavigationContext, useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { translateKey } from '@/i18n/messages';
import { STACK_SCREEN_OPTIONS } from './stackOptions';
import { TabScene } from './TabScene';

const Stack = createNativeStackNavigator<ParamList<SiteRouteParams>>();
const Tabs = createBottomTabNavigator<Record<SiteTabName, undefined>>();

function SiteHome(): ReactElement {
  const { i18n } = useTranslation();
  const { site } = useOpenSite();
  const { left, right } = useSafeAreaInsets();
  const tabs = useModuleEntries('siteTabs');
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.home}>
      <SiteHeader />
      {use(PageNoticeContext)}
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false, sceneStyle: { paddingLeft: left, paddingRight: right } }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={({ state, navigation }) => (
          <SiteFooter
            activeTabName={state.routes[state.index].name}
            onSelectTab={(name) => navigation.navigate(name)}
          />
        )}
      >
        {tabs.map(({ name, component, labelKey }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: `${translateKey(i18n, labelKey)} – ${site.name}` }}
          />
        ))}
      </Tabs.Navigator>
    </KeyboardAvoidingView>
  );
}

export function SiteNavigator(): ReactElement {
  const { siteId } = useRouteParams<'Site'>();
  const screens = useModuleEntries('siteScreens');
  return (
    <OpenSiteProvider key={siteId} siteId={siteId}>
      <Stack.Navigator
        screenOptions={STACK_SCREEN_OPTIONS}
        layout={({ navigation, children }) => (
          <SiteNavigationContext value={navigation}>
            <ModuleProviders kind="siteProviders">{children}</ModuleProviders>
          </SiteNavigationContext>
        )}
      >
        <Stack.Screen name="SiteHome" component={SiteHome} />
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </OpenSiteProvider>
  );
}

const styles = StyleSheet.create({ home: { flex: 1 } });
