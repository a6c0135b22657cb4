import { z } from 'zod';
import { idSchema, timestampSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

/** One imported file. A record with an `import_id` is hidden until that import record has arrived. */
const cadImportFieldsSchema = z.object({
  file_name: z.string().min(1).max(255),
  imported_at: timestampSchema,
  /** The packed drawing: all geometry that did not become points and features. */
  chunk_ids: z.array(idSchema),
  /** How many chunks at the end of `chunk_ids` hold, instead, the points that the import replaced. */
  undo_chunk_count: z.int().nonnegative().optional(),
});

export type CadImportFields = z.infer<typeof cadImportFieldsSchema>;
export type CadImport = CadImportFields & RecordEnvelope;

export const cadImportTable = {
  fields: cadImportFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
