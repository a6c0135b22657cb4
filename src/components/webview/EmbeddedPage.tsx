import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { EmbeddedPageProps } from './embeddedPageProps';

/** A bundled page that has no file access and cannot navigate. It restarts when the system ends its process. */
export function EmbeddedPage<Command, PageEvent>({
  html,
  title,
  onMessage,
  ref,
  isDocument = false,
  testID,
}: EmbeddedPageProps<Command, PageEvent>): ReactElement {
  const webViewRef = useRef<WebView<object>>(null);
  const [restartCount, setRestartCount] = useState(0);
  const source = useMemo(() => ({ html }), [html]);
  const restartPage = (): void => setRestartCount((count) => count + 1);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (command) => webViewRef.current?.postMessage(JSON.stringify(command)) }),
    [],
  );
  return (
    <WebView<object>
      // Android cannot reuse a WebView whose render process is gone.
      key={restartCount}
      ref={webViewRef}
      source={source}
      accessibilityLabel={title}
      testID={testID}
      // A URL outside `originWhitelist` would open in the system browser without reaching the callback below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
      allowFileAccess={false}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      scrollEnabled={isDocument}
      nestedScrollEnabled={isDocument}
      setBuiltInZoomControls={isDocument}
      // Android otherwise scales the text, but not the layout, by the device's font scale.
      textZoom={100}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: 'transparent' } });
