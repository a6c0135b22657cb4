import { z } from 'zod';
import { heightSchema, idSchema, namedPositionSchema, nameSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

/** A measured point with its known height `h`. `offset` is the known height minus the measured one, in metres. */
const heightControlSchema = namedPositionSchema.extend({
  point_id: idSchema,
  h: heightSchema,
  offset: z.number(),
  /** The known point of the shift that the measured height includes. */
  shift_name: nameSchema.optional(),
});
export type HeightControl = z.infer<typeof heightControlSchema>;

const tinCorrectionFieldsSchema = z.object({
  name: nameSchema,
  control_points: z.array(heightControlSchema).min(3).max(1_000),
  /** Its owner reverted it. Colleagues' points may still include it. */
  is_reverted: z.boolean().optional(),
});

export type TinCorrectionFields = z.infer<typeof tinCorrectionFieldsSchema>;
export type TinCorrection = TinCorrectionFields & RecordEnvelope;

export const tinCorrectionTable = {
  fields: tinCorrectionFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
