import { z } from 'zod';
import {
  heightSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  planePositionSchema,
  planeZoneSchema,
  timestampSchema,
} from '../primitives';
import { COORDINATE_EPOCHS } from '../receiverProfile';
import { coordinateFrameSchema } from './coordinateSettings';

export const antennaHeightSchema = z.number().min(0).max(20);

/** The mean of what the source reported, before the antenna height and any epoch correction. */
export const rawObservationSchema = z.object({
  source: z.enum(['receiver', 'phone']),
  lat: latitudeSchema,
  lon: longitudeSchema,
  antenna_ell_h: heightSchema.optional(),
  antenna_height: antennaHeightSchema,
  coordinate_epoch: z.enum(COORDINATE_EPOCHS),
});
export type RawObservation = z.infer<typeof rawObservationSchema>;

/** How a raw observation became the point's coordinates. Lengths are metres. */
export const reductionSchema = z.object({
  plane_zone: planeZoneSchema,
  frame: coordinateFrameSchema,
  /** What was added to move a current-epoch position to the reference epoch. */
  epoch_correction: z
    .object({
      method: z.enum(['parameter_file', 'known_point_shift']),
      /** Of the parameter file or the known point. */
      name: nameSchema,
      dx: z.number(),
      dy: z.number(),
      dh: z.number(),
      /** Identifies the known-point shift. */
      shift_measured_at: timestampSchema.optional(),
    })
    .optional(),
  /** JPGEO2024; absent outside the grid. */
  geoid_height: z.number().optional(),
  /** 基準面補正量, on islands with their own height datum. */
  height_datum_offset: z.number().optional(),
});
export type Reduction = z.infer<typeof reductionSchema>;

/** The worst values among the averaged epochs, and the spread of those epochs. */
export const observationQualitySchema = z.object({
  /** The origin of `sigma_h` and `sigma_v`: GST sentences, or the estimate from fix quality. */
  accuracy_basis: z.enum(['gst', 'estimate']).optional(),
  satellite_count: z.int().nonnegative().optional(),
  hdop: z.number().nonnegative().optional(),
  /** In seconds. */
  correction_age: z.number().nonnegative().optional(),
  /** Sample standard deviations of the epochs in metres; absent for a single epoch. */
  scatter_h: z.number().nonnegative().optional(),
  scatter_v: z.number().nonnegative().optional(),
  /** The NMEA had too few decimals for centimetre work. */
  has_low_resolution: z.boolean().optional(),
});
export type ObservationQuality = z.infer<typeof observationQualitySchema>;

/** One set, reduced like the point. `h` excludes any TIN correction. */
const observationSetSchema = planePositionSchema.extend({
  h: heightSchema.optional(),
  epochs: z.int().positive(),
  measured_at: timestampSchema,
  quality: observationQualitySchema,
});
export type ObservationSet = z.infer<typeof observationSetSchema>;

const toleranceSchema = z.int().min(1).max(1_000);

export const tolerancesSchema = z.object({
  /** Applies to north and east separately. */
  horizontal_tolerance_mm: toleranceSchema,
  vertical_tolerance_mm: toleranceSchema,
});
export type Tolerances = z.infer<typeof tolerancesSchema>;

/** The point is the mean of `first` and `second`. */
export const twoSetObservationSchema = tolerancesSchema.extend({
  first: observationSetSchema,
  second: observationSetSchema,
});
export type TwoSetObservation = z.infer<typeof twoSetObservationSchema>;
