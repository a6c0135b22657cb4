import type { KeyStroke } from '@/types/mapProtocol';

/** React Native has no global key events. Keys of a hardware keyboard arrive through the map page. */
export function subscribeToKeyStrokes(_listener: (keyStroke: KeyStroke) => void): () => void {
  return () => undefined;
}
