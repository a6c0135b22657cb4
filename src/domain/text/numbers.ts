/** Characters that a Japanese input method or an old plan uses for a minus sign. */
const LEADING_MINUS = /^[-−‐‑‒–—―ー△▲]\s*/;
const DECIMAL = /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
/** "12,345" is 12345 with a thousands separator and 12.345 with a decimal comma. */
const AMBIGUOUS_COMMA = /^[+-]?\d{1,3},\d{3}$/;

/** Of a latitude or longitude: 0.1 mm on the ground. */
export const DEGREE_DECIMAL_COUNT = 9;

/**
 * Parses a number as users type or paste it: full-width digits, any minus sign, thousands separators and
 * surrounding spaces. Returns undefined for empty, ambiguous or non-numeric text.
 */
export function parseDecimal(text: string): number | undefined {
  const normalized = text.normalize('NFKC').trim().replace(LEADING_MINUS, '-').replace('。', '.');
  if (!DECIMAL.test(normalized) || AMBIGUOUS_COMMA.test(normalized)) return undefined;
  const value = Number(normalized.replaceAll(',', ''));
  return Number.isFinite(value) ? value : undefined;
}

/** Like `parseDecimal`, but the number may be followed by `unit`. Any other unit makes the text non-numeric. */
export function parseQuantity(text: string, unit: string): number | undefined {
  const [quantity, suffix] = [text, unit].map((part) => part.normalize('NFKC').trim());
  return parseDecimal(
    quantity.endsWith(suffix) ? quantity.slice(0, quantity.length - suffix.length) : quantity,
  );
}

/** Like `toFixed`, but a value that rounds to zero has no minus sign. */
export function formatFixed(value: number, decimalCount: number): string {
  const text = value.toFixed(decimalCount);
  return value < 0 && Number(text) === 0 ? text.slice(1) : text;
}

/** Like `formatFixed`, with a plus sign on a positive result. */
export function formatSigned(value: number, decimalCount: number): string {
  const text = formatFixed(value, decimalCount);
  return Number(text) > 0 ? `+${text}` : text;
}

/** Rounds half away from zero (四捨五入). The 1e-6 mm term undoes the binary error of values such as 1.0005. */
export function toMillimeters(meters: number): number {
  const magnitude = Math.round(Math.abs(meters) * 1000 + 1e-6);
  return meters < 0 ? 0 - magnitude : magnitude;
}

export function roundToMillimeter(meters: number): number {
  return toMillimeters(meters) / 1000;
}

export const MICROMETERS_PER_METER = 1e6;

export function roundToMicrometer(meters: number): number {
  return Math.round(meters * MICROMETERS_PER_METER) / MICROMETERS_PER_METER;
}

/** Metres to the millimetre, without a unit. An unknown value is a dash. */
export function formatMeters(meters: number | undefined): string {
  return meters === undefined ? '—' : roundToMillimeter(meters).toFixed(3);
}
