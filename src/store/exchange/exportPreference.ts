import { z } from 'zod';
import { EXPORT_FORMAT_NAMES } from '@/domain/exchange/exportFile';
import type { Preference } from '../preferences/preferences';

const exportSettingsSchema = z.object({ format: z.enum(EXPORT_FORMAT_NAMES), unit: z.enum(['m', 'mm']) });
export type ExportSettings = z.infer<typeof exportSettingsSchema>;

/** An office sends every job to the same CAD, so the last choice is the next default. */
export const exportPreference: Preference<ExportSettings> = {
  key: 'export',
  schema: exportSettingsSchema,
  defaultValue: { format: 'sima', unit: 'm' },
};
