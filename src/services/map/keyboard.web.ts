import { readKeyStroke } from '@/domain/map/keyStrokes';
import type { KeyStroke } from '@/types/mapProtocol';

/** Reports the keys that no field, focused control or dialog takes. Returns the function that unsubscribes. */
export function subscribeToKeyStrokes(listener: (keyStroke: KeyStroke) => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    const controls = event.key === 'Enter' ? 'input, textarea, button, [role][tabindex]' : 'input, textarea';
    if ((event.target as Element).closest(controls) || document.querySelector('[aria-modal="true"]')) return;
    const keyStroke = readKeyStroke(event);
    if (!keyStroke) return;
    // The browser would select the text of the whole document.
    if (keyStroke.hasModifier && keyStroke.key === 'A') event.preventDefault();
    listener(keyStroke);
  }
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
