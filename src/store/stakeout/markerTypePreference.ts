import { z } from 'zod';
import { MARKER_TYPES, type MarkerType } from '@/types/records/surveyPoint';
import type { Preference } from '../preferences/preferences';

/** The kind of marker that the crew sets on one site. */
export const markerTypePreference: Preference<MarkerType | undefined> = {
  key: 'stakeMarkerType',
  schema: z.enum(MARKER_TYPES),
  defaultValue: undefined,
};
