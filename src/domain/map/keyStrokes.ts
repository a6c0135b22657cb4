import type { KeyStroke } from '@/types/mapProtocol';

type KeyEvent = Pick<
  KeyboardEvent,
  'key' | 'ctrlKey' | 'metaKey' | 'altKey' | 'isComposing' | 'defaultPrevented'
>;

/** Undefined for an event that is no shortcut: already handled, part of text input, or combined with Alt. */
export function readKeyStroke(event: KeyEvent): KeyStroke | undefined {
  if (event.defaultPrevented || event.isComposing || event.altKey) return undefined;
  const key = event.key.length === 1 ? event.key.toUpperCase() : event.key;
  return { key, hasModifier: event.ctrlKey || event.metaKey };
}
