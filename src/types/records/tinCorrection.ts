import { z } from 'zod';
import { namedPositionSchema, nameSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

const tinCorrectionFieldsSchema = z.object({
  name: nameSchema,
  /** `offset` is the known height minus the measured height, in metres. */
  control_points: z
    .array(namedPositionSchema.extend({ offset: z.number() }))
    .min(3)
    .max(1_000),
});

export type TinCorrectionFields = z.infer<typeof tinCorrectionFieldsSchema>;
export type TinCorrection = TinCorrectionFields & RecordEnvelope;

export const tinCorrectionTable = {
  fields: tinCorrectionFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
