import { AppError } from '../AppError';
import { abbreviateValue } from '../text/abbreviation';
import { formatFixed } from '../text/numbers';

/** Parses a number that a program wrote. Returns NaN for blank, infinite or non-numeric text. */
export function parseNumberField(text: string): number {
  const value = +text;
  if (value === 0) return text.trim() === '' ? NaN : 0;
  return value === Infinity || value === -Infinity ? NaN : value;
}

export function createInvalidNumberError(text: string, line: number): AppError {
  return new AppError('formats:invalidNumber', { line, value: abbreviateValue(text) });
}

/** Six decimals: a micrometre in metres. */
export function formatNumberField(value: number): string {
  return formatFixed(value, 6);
}
