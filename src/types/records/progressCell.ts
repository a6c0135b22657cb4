import { z } from 'zod';
import { idSchema, noteSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

export const PROGRESS_STATUSES = ['not_started', 'in_progress', 'done', 'on_hold'] as const;
export type ProgressStatus = (typeof PROGRESS_STATUSES)[number];

/** Its id is `{section_id}_{process_id}`. Only a manager changes `assignee_id`. */
const progressCellFieldsSchema = z.object({
  process_id: idSchema,
  status: z.enum(PROGRESS_STATUSES),
  percent: z.int().min(0).max(100),
  note: noteSchema,
  assignee_id: idSchema.optional(),
});

export type ProgressCellFields = z.infer<typeof progressCellFieldsSchema>;
export type ProgressCell = ProgressCellFields & RecordEnvelope;

export const progressCellTable = {
  fields: progressCellFieldsSchema,
  scopeLevels: ['section'],
  isServerOwned: true,
} as const satisfies TableDefinition;
