import { z } from 'zod';
import { tolerancesSchema } from '@/types/records/pointObservation';

export const measurementDefaultsSchema = tolerancesSchema.extend({
  /** Per set, at one epoch per second. */
  epoch_count: z.int().min(1).max(3_600),
  has_two_sets: z.boolean(),
});
export type MeasurementDefaults = z.infer<typeof measurementDefaultsSchema>;

/** The epoch count and the tolerances follow 作業規程の準則, article 122. */
export const INITIAL_MEASUREMENT_DEFAULTS: MeasurementDefaults = {
  epoch_count: 10,
  has_two_sets: false,
  horizontal_tolerance_mm: 20,
  vertical_tolerance_mm: 30,
};
