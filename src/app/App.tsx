import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { RobotoSlab_500Medium } from '@expo-google-fonts/roboto-slab/500Medium';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { type AppModule, AppModulesContext } from '@/components/modules/AppModule';
import { NotificationProvider } from '@/components/ui/NotificationProvider';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';
import { createAppStore } from '@/store/createStore';
import { loadPreferences } from '@/store/preferences/preferences';
import { brandColors } from '@/theme/colors';
import { LanguageProvider } from './LanguageProvider';
import { APP_MODULES } from './modules/appModules';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorBoundary } from './RenderErrorBoundary';

interface AppProps extends PropsWithChildren {
  services: AppServices;
  extraModules?: AppModule[];
}

/** `children` are laid out below the screens, inside the app's providers. */
export function App({ services, extraModules = [], children }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const [modules] = useState(() => [...APP_MODULES, ...extraModules]);
  const preferences = useAsyncValue(useCallback(() => store.dispatch(loadPreferences()), [store]));
  // Not awaited in a browser, where a stalled connection would block the start; text re-flows when a font arrives.
  const [hasFonts, fontError] = useFonts({ RobotoSlab_500Medium, RobotoSlab_700Bold, ...MaterialIcons.font });
  const isReady = !preferences.isLoading && (hasFonts || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    // The screen that needs a bundle loads it again, and reports a failure then.
    const loaders = isReady ? modules.flatMap(({ preloadedBundles = [] }) => preloadedBundles) : [];
    void Promise.allSettled(loaders.map((load) => load()));
  }, [isReady, modules]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {isReady && (
        <SafeAreaProvider>
          <StoreProvider store={store}>
            <ServicesContext value={services}>
              <AppModulesContext value={modules}>
                <LanguageProvider>
                  <NotificationProvider>
                    <RenderErrorBoundary
                      renderContent={(isRecovering) => <RootNavigator ignoresUrl={isRecovering} />}
                    />
                    {children}
                  </NotificationProvider>
                </LanguageProvider>
              </AppModulesContext>
            </ServicesContext>
          </StoreProvider>
        </SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: brandColors.navy },
});
