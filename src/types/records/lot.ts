import { z } from 'zod';
import { idSchema, nameSchema } from '../primitives';

export const sideLengthSchema = z.number().positive().max(1e5);

/** The register's entry for a polygon that is a lot (筆). */
export const lotSchema = z.object({
  /** 地番 */
  lot_number: nameSchema,
  /** 地目, as the register spells it, for example 宅地. */
  land_category: nameSchema.optional(),
  /** 公簿地積 in m². */
  registered_area: z.number().positive().max(1e9).optional(),
  /** Side lengths in metres from an old plan or a tape, which the sides between those points are checked against. */
  recorded_sides: z
    .array(z.object({ from_id: idSchema, to_id: idSchema, length: sideLengthSchema }))
    .optional(),
  /** The feature that this lot was split from. */
  parent_id: idSchema.optional(),
});
export type Lot = z.infer<typeof lotSchema>;

/** 精度区分 甲1 to 乙3 of 国土調査法施行令 別表第四. */
export const ACCURACY_CLASSES = ['ko1', 'ko2', 'ko3', 'otsu1', 'otsu2', 'otsu3'] as const;
export type AccuracyClass = (typeof ACCURACY_CLASSES)[number];
