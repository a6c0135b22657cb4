import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

/** A crustal deformation parameter file of GSI (SemiDyna or POS2JGD). */
const deformationFileFieldsSchema = z.object({
  name: nameSchema,
  valid_from: timestampSchema,
  /** Exclusive. */
  valid_until: timestampSchema,
  /** The file as GSI publishes it, compressed with DEFLATE. */
  chunk_ids: z.array(idSchema),
});

export type DeformationFileFields = z.infer<typeof deformationFileFieldsSchema>;
export type DeformationFile = DeformationFileFields & RecordEnvelope;

export const deformationFileTable = {
  fields: deformationFileFieldsSchema,
  scopeLevels: ['organization'],
  isImmutable: true,
} as const satisfies TableDefinition;
