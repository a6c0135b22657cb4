import { z } from 'zod';
import { idSchema, namedPositionSchema, nameSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

export const MAX_COORDINATE_SET_SIZE = 2_000;
export const MAX_RING_COUNT = 500;

/** Recorded coordinates of an old plan, in the plan's own system. They stay off the map. */
const coordinateSetFieldsSchema = z.object({
  name: nameSchema,
  /** Point names are unique within a set. */
  points: z.array(namedPositionSchema).min(1).max(MAX_COORDINATE_SET_SIZE),
  /** Closed outlines, as indexes into `points`. */
  rings: z
    .array(z.object({ name: nameSchema, point_indexes: z.array(z.int().nonnegative()).min(3) }))
    .max(MAX_RING_COUNT),
  import_id: idSchema.optional(),
});

export type CoordinateSetFields = z.infer<typeof coordinateSetFieldsSchema>;
export type CoordinateSet = CoordinateSetFields & RecordEnvelope;

export const coordinateSetTable = {
  fields: coordinateSetFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
