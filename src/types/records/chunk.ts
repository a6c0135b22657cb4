import { z } from 'zod';
import { idSchema } from '../primitives';
import type { TableDefinition } from './table';

export const MAX_CHUNK_TEXT_LENGTH = 360_000;

/** One part of a large binary value. */
const chunkFieldsSchema = z.object({
  /** Base64. */
  data: z.string().max(MAX_CHUNK_TEXT_LENGTH),
  /** The record that lists this chunk in its `chunk_ids`. */
  parent_id: idSchema,
});

export const chunkTable = {
  fields: chunkFieldsSchema,
  scopeLevels: ['organization', 'site', 'section'],
  isImmutable: true,
} as const satisfies TableDefinition;
