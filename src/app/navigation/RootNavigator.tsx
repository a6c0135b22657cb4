import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useModuleEntries } from '@/components/modules/AppModule';
import { ModuleProviders } from '@/components/modules/ModuleProviders';
import { MemberDataProvider } from '@/components/sync/MemberDataProvider';
import { Column } from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import type { ParamList, RootRouteParams } from '@/hooks/navigation/routeParams';
import { usePalette } from '@/theme/usePalette';
import { RenderErrorBoundary } from '../RenderErrorBoundary';
import { SignInScreen } from '../screens/SignInScreen';
import { SiteListScreen } from '../screens/SiteListScreen';
import { SiteNavigator } from './SiteNavigator';
import { STACK_SCREEN_OPTIONS } from './stackOptions';
import { useLinking } from './useLinking';

const Stack = createNativeStackNavigator<ParamList<RootRouteParams>>();
const SITE_LIST_STATE = { routes: [{ name: 'SiteList' }] };

function MemberScreens({ memberId }: { memberId: string }): ReactElement {
  const screens = useModuleEntries('rootScreens');
  const renderNavigator = (): ReactElement => (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SiteList" component={SiteListScreen} />
      {/* A pan from the edge of the map must not close the site and its receiver link. */}
      <Stack.Screen name="Site" component={SiteNavigator} options={{ gestureEnabled: false }} />
      {screens.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
  // This boundary is inside the providers, so the queues keep sending after a screen fails.
  return (
    <MemberDataProvider memberId={memberId}>
      <ModuleProviders kind="memberProviders">
        <RenderErrorBoundary renderContent={renderNavigator} />
      </ModuleProviders>
    </MemberDataProvider>
  );
}

/** Opens the screen that the URL names, unless `ignoresUrl` is set or the URL is left from an earlier sign-in. */
export function RootNavigator({ ignoresUrl }: { ignoresUrl: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const linking = useLinking();
  const { background } = usePalette();
  const [phase, setPhase] = useState<'before_sign_in' | 'first_sign_in' | 'after_sign_out'>('before_sign_in');
  if (phase === 'before_sign_in' && session.status === 'signed_in') setPhase('first_sign_in');
  if (phase === 'first_sign_in' && session.status === 'signed_out') setPhase('after_sign_out');
  if (session.status === 'loading') return null;

  const documentTitle = {
    formatter: (options?: { title?: string }) => [options?.title, t('appName')].filter(Boolean).join(' – '),
  };
  return (
    <Column gap="none" isFlexible role="main" style={{ backgroundColor: background }}>
      {session.status === 'signed_in' ? (
        <NavigationContainer
          key={session.memberId}
          linking={linking}
          initialState={ignoresUrl || phase === 'after_sign_out' ? SITE_LIST_STATE : undefined}
          theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
          documentTitle={documentTitle}
        >
          <MemberScreens memberId={session.memberId} />
        </NavigationContainer>
      ) : (
        <NavigationContainer documentTitle={documentTitle}>
          <SignInScreen />
        </NavigationContainer>
      )}
    </Column>
  );
}
