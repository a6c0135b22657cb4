import { z } from 'zod';
import { nameSchema, storagePathSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

const splatModelFieldsSchema = z.object({
  name: nameSchema,
  storage_path: storagePathSchema,
  size_bytes: z.int().positive(),
});

export type SplatModelFields = z.infer<typeof splatModelFieldsSchema>;
export type SplatModel = SplatModelFields & RecordEnvelope;

export const splatModelTable = {
  fields: splatModelFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
