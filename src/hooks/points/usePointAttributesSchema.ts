import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameSchema, noteSchema } from '@/types/primitives';
import { MARKER_TYPES, type PointAttributes, pointAttributesSchema } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';
import { useRecordsGetter } from '../records/useRecords';

const attributesInputSchema = pointAttributesSchema.extend({
  // A form field cannot hold undefined.
  marker_type: z
    .enum(MARKER_TYPES)
    .nullable()
    .transform((markerType) => markerType ?? undefined),
  note: noteSchema.transform((note) => note.trim() || undefined),
});
export type PointAttributesInput = z.input<typeof attributesInputSchema>;

export function toAttributesInput({ name, kind, marker_type, note }: PointAttributes): PointAttributesInput {
  return { name, kind, marker_type: marker_type ?? null, note: note ?? '' };
}

/** The schema of PointAttributeFields. It refuses a name that a point of `scope` has, apart from `currentName`. */
export function usePointAttributesSchema(
  scope: RecordScope,
  currentName?: string,
): typeof attributesInputSchema {
  const { t } = useTranslation('points');
  const getRecords = useRecordsGetter();
  const isNameAvailable = (name: string): boolean =>
    name === currentName || !getRecords('points', scope).some((point) => point.name === name);
  return attributesInputSchema.extend({ name: nameSchema.refine(isNameAvailable, t('nameInUse')) });
}
