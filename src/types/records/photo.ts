import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, storagePathSchema, timestampSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

const photoFieldsSchema = z.object({
  storage_path: storagePathSchema,
  lat: latitudeSchema.optional(),
  lon: longitudeSchema.optional(),
  taken_at: timestampSchema,
  rotation: z.literal([0, 90, 180, 270]),
  point_id: idSchema.optional(),
  process_id: idSchema.optional(),
});

export type PhotoFields = z.infer<typeof photoFieldsSchema>;
export type Photo = PhotoFields & RecordEnvelope;

export const photoTable = {
  fields: photoFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
