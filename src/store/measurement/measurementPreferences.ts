import { z } from 'zod';
import {
  INITIAL_MEASUREMENT_DEFAULTS,
  type MeasurementDefaults,
  measurementDefaultsSchema,
} from '@/domain/measurement/measurementDefaults';
import { getNextPointName } from '@/domain/measurement/pointNames';
import { antennaHeightSchema } from '@/types/records/pointObservation';
import { type PointAttributes, pointAttributesSchema } from '@/types/records/surveyPoint';
import type { Preference } from '../preferences/preferences';

export const measurementDefaultsPreference: Preference<MeasurementDefaults> = {
  key: 'measurement-defaults',
  schema: measurementDefaultsSchema,
  defaultValue: INITIAL_MEASUREMENT_DEFAULTS,
};

/** Per member and site. It has no default, so it is asked before the first measurement on each site. */
export const antennaHeightPreference: Preference<number | undefined> = {
  key: 'antenna-height',
  schema: z.optional(antennaHeightSchema),
  defaultValue: undefined,
};

/** Per member and section. */
export const nextPointPreference: Preference<PointAttributes> = {
  key: 'next-point',
  schema: pointAttributesSchema,
  defaultValue: { name: getNextPointName(undefined, []), kind: 'measured' },
};
