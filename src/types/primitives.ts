import { z } from 'zod';

/** Safe as a Firestore document id, a storage key segment and an object key segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const MAX_NAME_LENGTH = 100;
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const MAX_NOTE_LENGTH = 500;
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

export const layerNameSchema = z.string().max(255);

/** Milliseconds since 1970-01-01T00:00:00Z. */
export const timestampSchema = z.int();

/** Zone of the Japan Plane Rectangular Coordinate System (平面直角座標系). */
export const planeZoneSchema = z.int().min(1).max(19);

export const MAX_COORDINATE_METERS = 10_000_000;
export const coordinateSchema = z.number().min(-MAX_COORDINATE_METERS).max(MAX_COORDINATE_METERS);

export const heightSchema = z.number().min(-100_000).max(100_000);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** X is northing and Y is easting, in metres. */
export const planePositionSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
export type PlanePosition = z.infer<typeof planePositionSchema>;

/** `h` is the orthometric height in metres, absent when unknown. */
export const namedPositionSchema = planePositionSchema.extend({
  name: nameSchema,
  h: heightSchema.optional(),
});
export type NamedPosition = z.infer<typeof namedPositionSchema>;

export const planeBoundsSchema = z.object({
  min_x: coordinateSchema,
  min_y: coordinateSchema,
  max_x: coordinateSchema,
  max_y: coordinateSchema,
});
export type PlaneBounds = z.infer<typeof planeBoundsSchema>;

/** Degrees on GRS80. */
export interface GeographicPosition {
  lat: number;
  lon: number;
}

/** Path of a file in the MediaStore. */
export const storagePathSchema = z.string().min(1).max(700);
