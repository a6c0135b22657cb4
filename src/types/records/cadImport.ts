import { z } from 'zod';
import { idSchema, timestampSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

/** One imported file. A record with an `import_id` is visible only while that import record exists. */
const cadImportFieldsSchema = z.object({
  file_name: z.string().min(1).max(255),
  imported_at: timestampSchema,
  /** The packed drawing: all geometry that did not become points and features. */
  chunk_ids: z.array(idSchema),
});

export type CadImportFields = z.infer<typeof cadImportFieldsSchema>;
export type CadImport = CadImportFields & RecordEnvelope;

export const cadImportTable = {
  fields: cadImportFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
