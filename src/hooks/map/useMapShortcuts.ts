import { useMapEvent } from './useMapEvent';

/** Keys are values of `KeyboardEvent.key`, with letters in upper case and `Ctrl+` for Ctrl or Command. */
export function useMapShortcuts(actions: Record<string, (() => unknown) | undefined>): void {
  useMapEvent('key', ({ key, hasModifier }) => actions[hasModifier ? `Ctrl+${key}` : key]?.());
}
