import { z } from 'zod';
import {
  heightSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  planePositionSchema,
  planeZoneSchema,
  storagePathSchema,
  timestampSchema,
} from '../primitives';
import { coordinateFrameSchema } from './coordinateSettings';
import type { RecordEnvelope, TableDefinition } from './table';

/** 近景 and 遠景 */
export const PHOTO_VIEWS = ['close', 'wide'] as const;
export type PhotoView = (typeof PHOTO_VIEWS)[number];

export const MAX_EXIF_TEXT_LENGTH = 100;

const fractionSchema = z.number().min(0).max(1);

/** Fractions of the original as its EXIF orientation displays it, before `rotation`. */
const cropSchema = z.object({
  left: fractionSchema,
  top: fractionSchema,
  width: fractionSchema.positive(),
  height: fractionSchema.positive(),
});

const exifTextSchema = z.string().max(MAX_EXIF_TEXT_LENGTH);

/** The tags that the viewer shows, by their EXIF names. The file holds all of them. */
const exifSummarySchema = z
  .object({
    Make: exifTextSchema,
    Model: exifTextSchema,
    Software: exifTextSchema,
    DateTimeOriginal: exifTextSchema,
    OffsetTimeOriginal: exifTextSchema,
    ExposureTime: z.number(),
    FNumber: z.number(),
    ISO: z.number(),
    FocalLength: z.number(),
  })
  .partial();
export type ExifSummary = z.infer<typeof exifSummarySchema>;

const photoLocationSchema = z.object({
  /** `exif` is the position that an added file already had. */
  source: z.enum(['receiver', 'phone', 'exif']),
  fix: z.enum(['fix', 'float', 'dgps', 'single']).optional(),
  sigma_h: z.number().nonnegative().optional(),
  sigma_v: z.number().nonnegative().optional(),
  /** The ground below the antenna, corrected as a survey point is. Absent if the site's settings could not. */
  plane: planePositionSchema
    .extend({ h: heightSchema.optional(), zone: planeZoneSchema, frame: coordinateFrameSchema })
    .optional(),
});
export type PhotoLocation = z.infer<typeof photoLocationSchema>;

/** What the user enters. */
export const photoCaptionSchema = z.object({
  title: z.string().trim().max(MAX_NAME_LENGTH),
  process_id: idSchema.optional(),
  point_id: idSchema.optional(),
  view: z.enum(PHOTO_VIEWS).optional(),
});
export type PhotoCaption = z.infer<typeof photoCaptionSchema>;

const photoFieldsSchema = photoCaptionSchema.extend({
  /** Of the original, whose bytes never change. */
  storage_path: storagePathSchema,
  sha256: z.hash('sha256'),
  size_bytes: z.int().positive(),
  /** Pixels of the original, with its EXIF orientation applied. */
  width: z.int().positive(),
  height: z.int().positive(),
  exif: exifSummarySchema,
  /** Of an added file. */
  file_name: z.string().max(255).optional(),

  taken_at: timestampSchema,
  /** The added file has no time of its own, so `taken_at` is when it was added. */
  is_time_unknown: z.boolean().optional(),

  /** As `location.source` reported them, without an epoch correction. */
  lat: latitudeSchema.optional(),
  lon: longitudeSchema.optional(),
  location: photoLocationSchema.optional(),
  /** Degrees clockwise from true north. */
  heading: z.number().min(0).max(360).optional(),

  /** Degrees clockwise. */
  rotation: z.literal([0, 90, 180, 270]),
  crop: cropSchema.optional(),
});

export type PhotoFields = z.infer<typeof photoFieldsSchema>;
export type Photo = PhotoFields & RecordEnvelope;
export type PhotoEdits = Pick<PhotoFields, 'rotation' | 'crop'>;

export const photoTable = {
  fields: photoFieldsSchema,
  scopeLevels: ['section'],
} as const satisfies TableDefinition;
