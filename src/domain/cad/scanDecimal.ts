const MINUS = 45;
const DECIMAL_POINT = 46;
export const DIGIT_ZERO = 48;
export const DIGIT_NINE = 57;
/** Up to this exponent a power of ten is an exact double. */
const MAX_DECIMAL_COUNT = 22;
const POWERS_OF_TEN = Float64Array.from({ length: MAX_DECIMAL_COUNT + 1 }, (_, exponent) =>
  Number(`1e${exponent}`),
);

/** The double nearest to `integer` + `fraction` / 10 ** `decimalCount`, or NaN when it cannot be guaranteed. */
function composeDecimal(integer: number, fraction: number, decimalCount: number): number {
  if (decimalCount > MAX_DECIMAL_COUNT) return NaN;
  const divisor = POWERS_OF_TEN[decimalCount];
  const significand = integer * divisor + fraction;
  if (significand <= Number.MAX_SAFE_INTEGER) return significand / divisor;
  if (integer + fraction > Number.MAX_SAFE_INTEGER) return NaN;
  // CAD programs write 16 or 17 digits. Rounding the quotient and then the sum differs from rounding once only
  // when the sum is a tie, that is, when twice its rounding error is exactly the step to the next double.
  const quotient = fraction / divisor;
  const sum = integer + quotient;
  const step = 2 * (quotient - (sum - integer));
  return step !== 0 && sum + step - sum === step ? NaN : sum;
}

/**
 * Reads a plain decimal such as `-12.5` from `start` into `values[index]`, without making its substring, and returns
 * the offset after it. The value equals that of `Number`, or is NaN, which leaves the conversion to the caller.
 */
export function scanDecimal(
  text: string,
  start: number,
  values: Float64Array | number[],
  index: number,
): number {
  let offset = start;
  let character = text.charCodeAt(offset);
  const isNegative = character === MINUS;
  if (isNegative) character = text.charCodeAt(++offset);
  const integerStart = offset;
  let integer = 0;
  for (; character >= DIGIT_ZERO && character <= DIGIT_NINE; character = text.charCodeAt(++offset))
    integer = integer * 10 + (character - DIGIT_ZERO);
  const hasInteger = offset > integerStart;
  if (character === DECIMAL_POINT) character = text.charCodeAt(++offset);
  const fractionStart = offset;
  let fraction = 0;
  for (; character >= DIGIT_ZERO && character <= DIGIT_NINE; character = text.charCodeAt(++offset))
    fraction = fraction * 10 + (character - DIGIT_ZERO);
  const magnitude = hasInteger ? composeDecimal(integer, fraction, offset - fractionStart) : NaN;
  values[index] = isNegative ? 0 - magnitude : magnitude;
  return offset;
}
