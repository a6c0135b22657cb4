import { z } from 'zod';
import { planePositionSchema } from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';
import { ACCURACY_CLASSES } from './lot';

/** One record per site; its id is the site's id. A site without one is in the `jgd` frame. */
const coordinateSettingsFieldsSchema = z.object({
  /** `local` is 任意座標: current-epoch positions are stored uncorrected, and every export says so. */
  frame: z.enum(['jgd', 'local']),
  /** Added to a current-epoch position; found by measuring a known point. */
  known_point_shift: planePositionSchema.optional(),
  /** 基準面補正量 in metres, for islands with their own height datum. */
  height_datum_offset: z.number().min(-10).max(10).optional(),
  accuracy_class: z.enum(ACCURACY_CLASSES).optional(),
});

export type CoordinateSettingsFields = z.infer<typeof coordinateSettingsFieldsSchema>;
export type CoordinateSettings = CoordinateSettingsFields & RecordEnvelope;

export const coordinateSettingsTable = {
  fields: coordinateSettingsFieldsSchema,
  scopeLevels: ['site'],
  isServerOwned: true,
} as const satisfies TableDefinition;
