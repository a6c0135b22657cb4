import { z } from 'zod';
import { parseDecimal } from '@/domain/text/numbers';

function parseNumberText(text: string): number | undefined {
  return text.trim() === '' ? undefined : (parseDecimal(text) ?? NaN);
}

/** The schema of a NumberField: parses the typed text, then applies `schema`. Empty text is undefined. */
export function createNumberInputSchema<Output extends number | undefined>(
  schema: z.ZodType<Output>,
): z.ZodType<Output, string> {
  return z.string().transform<unknown>(parseNumberText).pipe(schema);
}
