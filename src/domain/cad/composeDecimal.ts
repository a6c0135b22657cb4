/** Up to this exponent a power of ten is an exact double. */
const MAX_DECIMAL_COUNT = 22;
const POWERS_OF_TEN = Float64Array.from({ length: MAX_DECIMAL_COUNT + 1 }, (_, exponent) =>
  Number(`1e${exponent}`),
);

/** The double nearest to `integer` + `fraction` / 10 ** `decimalCount`, or NaN when it cannot be guaranteed. */
export function composeDecimal(integer: number, fraction: number, decimalCount: number): number {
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
