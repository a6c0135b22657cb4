import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useCameraCommands } from '@/hooks/map/useCameraCommands';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSettings } from '@/hooks/map/useMapSettings';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useNotifications } from '@/hooks/useNotifications';
import { subscribeToKeyStrokes } from '@/services/map/keyboard';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { MapCommand, MapEvent, MapInsets } from '@/types/mapProtocol';
import { ErrorBanner, LoadingState } from '../../ui';
import { EmbeddedPage } from '../../webview/EmbeddedPage';
import type { EmbeddedPageHandle } from '../../webview/embeddedPageProps';
import { loadMapPage } from './loadMapPage';

/** The map page, connected to the host's channel. */
export function MapCanvas({ insets }: { insets: MapInsets }): ReactElement {
  const { showError } = useNotifications();
  const { channel } = useMapHost();
  const settings = useMapSettings();
  const page = useAsyncValue(loadMapPage);
  const pageRef = useRef<EmbeddedPageHandle<MapCommand>>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => channel.setState({ type: 'setSettings', settings }), [channel, settings]);
  useEffect(() => channel.setState({ type: 'setInsets', insets }), [channel, insets]);
  useCameraCommands();
  useFocusEffect(
    useCallback(
      () => subscribeToKeyStrokes((keyStroke) => channel.dispatchEvent({ type: 'key', ...keyStroke })),
      [channel],
    ),
  );

  function handleMessage(event: MapEvent): void {
    if (event.type === 'ready') {
      channel.connect((command) => pageRef.current?.postMessage(command));
      setIsReady(true);
    }
    if (event.type === 'openLink' && event.url.startsWith('https://'))
      Linking.openURL(event.url).catch(showError);
    channel.dispatchEvent(event);
  }

  return (
    <View style={[styles.canvas, { backgroundColor: settings.colors.background }]}>
      {/* The page's camera is bound to one zone. */}
      {page.value !== undefined && (
        <EmbeddedPage
          key={settings.zone}
          ref={pageRef}
          html={page.value}
          title={settings.title}
          onMessage={handleMessage}
          testID="map-page"
        />
      )}
      {!isReady && (
        <View style={styles.status}>
          {page.error ? <ErrorBanner error={page.error} onRetry={page.reload} /> : <LoadingState />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, minWidth: 0 },
  status: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    // Clears the button rails on both sides of the map.
    paddingHorizontal: TOUCH_TARGET_SIZE + spacing.xxl,
  },
});
