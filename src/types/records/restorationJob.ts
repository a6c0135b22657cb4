import { z } from 'zod';
import { idSchema, nameSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

const restorationJobFieldsSchema = z.object({
  name: nameSchema,
  control_pairs: z.array(z.object({ recorded_id: nameSchema, measured_id: idSchema })).min(2),
  params: z.object({ a: z.number(), b: z.number(), tx: z.number(), ty: z.number() }),
  rms_mm: z.number().nonnegative(),
  tolerance_mm: z.int().positive(),
});

export type RestorationJobFields = z.infer<typeof restorationJobFieldsSchema>;
export type RestorationJob = RestorationJobFields & RecordEnvelope;

export const restorationJobTable = {
  fields: restorationJobFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
