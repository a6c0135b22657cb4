import { z } from 'zod';
import { idSchema, nameSchema, planePositionSchema, timestampSchema } from '../primitives';
import { MAX_COORDINATE_SET_SIZE, MAX_RING_COUNT } from './coordinateSet';
import { FIT_STATUSES } from './surveyPoint';
import type { RecordEnvelope, TableDefinition } from './table';

export const FIT_METHODS = ['helmert', 'fixed_scale'] as const;
export type FitMethod = (typeof FIT_METHODS)[number];

export const DEFAULT_TOLERANCE_MM = 20;
export const toleranceSchema = z.int().min(1).max(3_000);

export const MIN_PAIR_COUNT = 2;
export const MAX_PAIR_COUNT = 200;

/** X = a·x − b·y + tx and Y = b·x + a·y + ty, from recorded (x, y) to site (X, Y) coordinates. */
const transformSchema = z.object({ a: z.number(), b: z.number(), tx: z.number(), ty: z.number() });
export type HelmertTransform = z.infer<typeof transformSchema>;

const controlPairSchema = z.object({
  /** The point's name in its coordinate set. */
  recorded_id: nameSchema,
  measured_id: idSchema,
  measured_name: nameSchema,
  recorded: planePositionSchema,
  measured: planePositionSchema,
  is_included: z.boolean(),
});
export type ControlPair = z.infer<typeof controlPairSchema>;

/** `residual` is measured minus transformed, in metres; an excluded pair has one too. */
const fittedPairSchema = controlPairSchema.extend({ residual: z.object({ x: z.number(), y: z.number() }) });
export type FittedPair = z.infer<typeof fittedPairSchema>;

const fitSummarySchema = z.object({
  params: transformSchema,
  /** √(Σd² / n) over the included pairs. */
  rms_mm: z.number().nonnegative(),
  max_residual_mm: z.number().nonnegative(),
  validation_status: z.enum(FIT_STATUSES),
});
export type FitSummary = z.infer<typeof fitSummarySchema>;

const findingSchema = z.object({
  code: z.enum([
    'swapped_axes',
    'moved_marker',
    'ambiguous_marker',
    'excessive_residual',
    'clustered_pairs',
    'two_pairs',
    'weak_geometry',
    'collinear_pairs',
    'excessive_scale',
    'scale_or_marker',
    'uniform_scale',
    'extrapolated',
  ]),
  /** The recorded points concerned. */
  names: z.array(nameSchema),
  /** For `moved_marker`: its distance from where the other pairs place it. */
  distance_mm: z.number().optional(),
});
export type Finding = z.infer<typeof findingSchema>;

/** A corner without an included pair: its marker is lost or was moved. */
const restoredPointSchema = planePositionSchema.extend({
  name: nameSchema,
  recorded: planePositionSchema,
  /** Of the circle that holds the true position with a probability of 95%. */
  radius_mm: z.number().nonnegative(),
});

/** The top-level summary is that of `method`. */
const solutionSchema = fitSummarySchema.extend({
  method: z.enum(FIT_METHODS),
  tolerance_mm: toleranceSchema,
  control_pairs: z.array(fittedPairSchema).min(MIN_PAIR_COUNT).max(MAX_PAIR_COUNT),
  fits: z.record(z.enum(FIT_METHODS), fitSummarySchema),
  findings: z.array(findingSchema),
  stakeout_points: z.array(restoredPointSchema).max(MAX_COORDINATE_SET_SIZE),
  rings: z.array(z.object({ name: nameSchema, point_names: z.array(nameSchema).min(3) })).max(MAX_RING_COUNT),
});
export type RestorationSolution = z.infer<typeof solutionSchema>;

/** A copy of every input and result, so that no later edit of a point or plan changes the job. */
const restorationJobFieldsSchema = solutionSchema.extend({
  name: nameSchema,
  coordinate_set_id: idSchema,
  created_at: timestampSchema,
});

export type RestorationJobFields = z.infer<typeof restorationJobFieldsSchema>;
export type RestorationJob = RestorationJobFields & RecordEnvelope;

export const restorationJobTable = {
  fields: restorationJobFieldsSchema,
  scopeLevels: ['section'],
  isImmutable: true,
} as const satisfies TableDefinition;
