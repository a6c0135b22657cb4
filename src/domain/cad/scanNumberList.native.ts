import { parseNumberField } from './numberFields';

/** Hermes interprets a loop over the characters, so there the built-in `split` and number conversion are faster. */
export function scanNumberList(text: string): number[] {
  return text.split(' ').map(parseNumberField);
}
