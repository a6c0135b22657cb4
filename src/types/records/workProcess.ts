import { z } from 'zod';
import { nameSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

/** A row of the progress matrix. At site level it is common to all sections. */
const workProcessFieldsSchema = z.object({
  name: nameSchema,
  order: z.int(),
});

export type WorkProcessFields = z.infer<typeof workProcessFieldsSchema>;
export type WorkProcess = WorkProcessFields & RecordEnvelope;

export const workProcessTable = {
  fields: workProcessFieldsSchema,
  scopeLevels: ['site', 'section'],
  minimumRole: 'manager',
} as const satisfies TableDefinition;
