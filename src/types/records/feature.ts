import { z } from 'zod';
import { idSchema, layerNameSchema, nameSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';
import { lotSchema } from './lot';

export const FEATURE_TYPES = ['line', 'polygon', 'pipe', 'tin'] as const;
export type FeatureType = (typeof FEATURE_TYPES)[number];

export const MAX_VERTEX_COUNT = 10_000;

const featureFieldsSchema = z.object({
  name: nameSchema,
  type: z.enum(FEATURE_TYPES),
  /** Ids of points in the same section. A polygon does not repeat its first vertex. */
  vertex_ids: z.array(idSchema).min(2).max(MAX_VERTEX_COUNT),
  pipe_diameter_mm: z.int().positive().max(100_000).optional(),
  layer: layerNameSchema,
  lot: lotSchema.optional(),
  import_id: idSchema.optional(),
});

export type FeatureFields = z.infer<typeof featureFieldsSchema>;
export type Feature = FeatureFields & RecordEnvelope;

export const featureTable = {
  fields: featureFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
