import { parseNumberField } from '../numberFields';

/** Hermes has no JIT, so its built-in conversion is faster than a loop over the characters. */
export function parseNumberRange(text: string, start: number, end: number): number {
  return parseNumberField(text.slice(start, end));
}
