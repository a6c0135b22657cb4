import { z } from 'zod';
import { parseQuantity } from '@/domain/text/numbers';

function parseNumberText(text: string, unit: string): number | undefined {
  return text.trim() === '' ? undefined : (parseQuantity(text, unit) ?? NaN);
}

/** The schema of a NumberField: parses the text, which may end in `unit`, then applies `schema`. Empty is undefined. */
export function createNumberInputSchema<Output extends number | undefined>(
  schema: z.ZodType<Output>,
  unit: string = '',
): z.ZodType<Output, string> {
  return z
    .string()
    .transform<unknown>((text) => parseNumberText(text, unit))
    .pipe(schema);
}
