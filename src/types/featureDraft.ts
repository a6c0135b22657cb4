import { z } from 'zod';
import { idSchema, namedPositionSchema } from './primitives';

export const OUTLINE_TYPES = ['line', 'polygon', 'pipe'] as const;
export type OutlineType = (typeof OUTLINE_TYPES)[number];

/** `id` is a point's id. A vertex snapped to a drawing has `newPoint`, which is saved together with the feature. */
const draftVertexSchema = z.object({ id: idSchema, newPoint: namedPositionSchema.optional() });
export type DraftVertex = z.infer<typeof draftVertexSchema>;

const draftEditSchema = z.discriminatedUnion('op', [
  z.object({ op: z.enum(['insert', 'remove']), index: z.int(), vertex: draftVertexSchema }),
  z.object({ op: z.literal('reverse') }),
]);
export type DraftEdit = z.infer<typeof draftEditSchema>;

/** An unfinished line, polygon or pipe. It stays on the device. */
export const featureDraftSchema = z.object({
  type: z.enum(OUTLINE_TYPES),
  /** The feature whose vertices are edited; absent for a new one. */
  featureId: idSchema.optional(),
  vertices: z.array(draftVertexSchema),
  /** The next vertex is inserted after this one; -1 inserts at the start. */
  selectedIndex: z.int(),
  /** Oldest first, for undo. */
  edits: z.array(draftEditSchema),
});
export type FeatureDraft = z.infer<typeof featureDraftSchema>;
