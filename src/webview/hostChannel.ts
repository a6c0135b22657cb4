declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** Sends `message` to the `onMessage` handler of the EmbeddedPage that shows this page. */
export function postToHost<Message>(message: Message): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json, '*');
}

export function subscribeToHost<Message>(listener: (message: Message) => void): void {
  // react-native-webview dispatches on `window` on iOS and on `document` on Android, both without a source.
  // A capturing listener on `window` receives either.
  window.addEventListener(
    'message',
    ({ source, data }) => {
      if (typeof data === 'string' && (!source || source === window.parent)) listener(JSON.parse(data));
    },
    { capture: true },
  );
}
