import { z } from 'zod';
import { heightSchema, idSchema, nameSchema, planePositionSchema, timestampSchema } from '../primitives';
import type { TableDefinition } from './table';
import { ACCURACY_CLASSES } from './lot';

/** `local` is 任意座標: current-epoch positions are stored uncorrected, and every export says so. */
export const coordinateFrameSchema = z.enum(['jgd', 'local']);
export type CoordinateFrame = z.infer<typeof coordinateFrameSchema>;

/** Known minus measured, in metres. `dh` is absent when either height was unknown. */
const knownPointShiftSchema = z.object({
  point_name: nameSchema,
  dx: z.number().min(-10).max(10),
  dy: z.number().min(-10).max(10),
  dh: z.number().min(-10).max(10).optional(),
  measured_at: timestampSchema,
  /** The uncorrected position of the known point, from which the shift is recomputed when that point is edited. */
  measurement: planePositionSchema.extend({ point_id: idSchema, h: heightSchema.optional() }).optional(),
});
export type KnownPointShift = z.infer<typeof knownPointShiftSchema>;

/** Hrefconv2024 ranges from 0 to 1.305 m. */
export const heightDatumOffsetSchema = z.number().min(-2).max(2);

/** One record per site; its id is the site's id. A site without one is in the `jgd` frame. */
const coordinateSettingsFieldsSchema = z.object({
  frame: coordinateFrameSchema,
  /** Added to a current-epoch position; found by measuring a known point. */
  known_point_shift: knownPointShiftSchema.optional(),
  /** 基準面補正量 in metres, for islands with their own height datum. */
  height_datum_offset: heightDatumOffsetSchema.optional(),
  accuracy_class: z.enum(ACCURACY_CLASSES).optional(),
});

export type CoordinateSettingsFields = z.infer<typeof coordinateSettingsFieldsSchema>;

export const coordinateSettingsTable = {
  fields: coordinateSettingsFieldsSchema,
  scopeLevels: ['site'],
  isServerOwned: true,
} as const satisfies TableDefinition;
