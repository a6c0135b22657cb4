import { z } from 'zod';
import {
  heightSchema,
  idSchema,
  layerNameSchema,
  namedPositionSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from '../primitives';
import {
  observationQualitySchema,
  rawObservationSchema,
  reductionSchema,
  tolerancesSchema,
  twoSetObservationSchema,
} from './pointObservation';
import type { RecordEnvelope, TableDefinition } from './table';

export const POINT_KINDS = ['control', 'boundary', 'measured', 'staked'] as const;
export type PointKind = (typeof POINT_KINDS)[number];

export const POINT_FIXES = ['fix', 'float', 'dgps', 'single', 'manual'] as const;
export type PointFix = (typeof POINT_FIXES)[number];

/** 境界標の種類 */
export const MARKER_TYPES = [
  'concrete',
  'stone',
  'plastic',
  'metal_plate',
  'metal_pin',
  'wood',
  'engraved',
] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

/** Result of the restoration that a position was computed from. */
export const FIT_STATUSES = ['passed', 'unverified', 'failed'] as const;
export type FitStatus = (typeof FIT_STATUSES)[number];

/** The design position that a staked point marks, copied so that a later edit cannot change the record. */
export const stakeDesignSchema = namedPositionSchema.extend({
  point_id: idSchema.optional(),
  restoration_job_id: idSchema.optional(),
  fit_status: z.enum(FIT_STATUSES).optional(),
});
export type StakeDesign = z.infer<typeof stakeDesignSchema>;

/** A point of an old plan. */
const planCornerSchema = z.object({ coordinate_set_id: idSchema, name: nameSchema });
export type PlanCorner = z.infer<typeof planCornerSchema>;

const surveyPointFieldsSchema = namedPositionSchema.extend({
  ell_h: heightSchema.optional(),
  kind: z.enum(POINT_KINDS),
  fix: z.enum(POINT_FIXES),
  sigma_h: z.number().nonnegative().optional(),
  sigma_v: z.number().nonnegative().optional(),
  epochs: z.int().nonnegative(),
  measured_at: timestampSchema,
  /** The member who measured; unlike the owner, kept by a copy or a transfer. */
  observer_id: idSchema.optional(),
  marker_type: z.enum(MARKER_TYPES).optional(),
  note: noteSchema.optional(),
  layer: layerNameSchema.optional(),
  /** A point measured by GNSS has `observation`, `reduction` and `quality`. */
  observation: rawObservationSchema.optional(),
  reduction: reductionSchema.optional(),
  quality: observationQualitySchema.optional(),
  sets: twoSetObservationSchema.optional(),
  /** The known point that this measurement checks, copied as it was then. */
  checked_point: namedPositionSchema.extend(tolerancesSchema.shape).optional(),
  design: stakeDesignSchema.optional(),
  /** The position comes from other points, by a construction, a restoration or a subdivision. */
  is_computed: z.boolean().optional(),
  fit_status: z.enum(FIT_STATUSES).optional(),
  /** The corner that this point restores. */
  plan_corner: planCornerSchema.optional(),
  /** The points that an offset or intersection was constructed from, copied as they were then. */
  source_points: z.array(stakeDesignSchema).max(4).optional(),
  /** The TIN correction that `h` includes. */
  tin_correction: z.object({ correction_id: idSchema, offset: z.number() }).optional(),
  import_id: idSchema.optional(),
});

export type SurveyPointFields = z.infer<typeof surveyPointFieldsSchema>;
export type SurveyPoint = SurveyPointFields & RecordEnvelope;

/** The fields that the user chooses for a point, however its position was obtained. */
export const pointAttributesSchema = surveyPointFieldsSchema.pick({
  name: true,
  kind: true,
  marker_type: true,
  note: true,
});
export type PointAttributes = z.infer<typeof pointAttributesSchema>;

export const surveyPointTable = {
  fields: surveyPointFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
