import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((eventName) =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Always false in a browser, which scrolls the focused field into view by itself. */
export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
