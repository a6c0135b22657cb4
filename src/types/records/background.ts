import { z } from 'zod';
import { idSchema, nameSchema, planeBoundsSchema, storagePathSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

const backgroundFieldsSchema = z.object({
  name: nameSchema,
  type: z.enum(['basemap', 'ortho', 'parcel']),
  storage_path: storagePathSchema.optional(),
  bounds: planeBoundsSchema,
  chunk_ids: z.array(idSchema).optional(),
});

export type BackgroundFields = z.infer<typeof backgroundFieldsSchema>;
export type Background = BackgroundFields & RecordEnvelope;

export const backgroundTable = {
  fields: backgroundFieldsSchema,
  scopeLevels: ['site'],
} as const satisfies TableDefinition;
