import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  planeBoundsSchema,
  planePositionSchema,
  storagePathSchema,
} from '../primitives';
import type { RecordEnvelope, TableDefinition } from './table';

const backgroundFieldsSchema = z.object({
  name: nameSchema,
  /** `basemap` is an overall site plan. */
  type: z.enum(['basemap', 'ortho', 'parcel']),
  storage_path: storagePathSchema.optional(),
  bounds: planeBoundsSchema,
  /** The outer corners of the image at `storage_path`, clockwise from its upper left. */
  corners: z
    .tuple([planePositionSchema, planePositionSchema, planePositionSchema, planePositionSchema])
    .readonly()
    .optional(),
  chunk_ids: z.array(idSchema).optional(),
});

export type BackgroundFields = z.infer<typeof backgroundFieldsSchema>;
export type Background = BackgroundFields & RecordEnvelope;

export const backgroundTable = {
  fields: backgroundFieldsSchema,
  scopeLevels: ['site'],
} as const satisfies TableDefinition;
