import { z } from 'zod';
import { EXPORT_FORMAT_NAMES, EXPORT_FORMATS, type ExportFormat } from '@/domain/exchange/exportFile';
import type { LengthUnit } from '@/domain/exchange/readSource';
import type { Preference } from '../preferences/preferences';

const formatSchema = z.enum(EXPORT_FORMAT_NAMES);
const unitSchema = z.enum(['m', 'mm']);
const exportChoicesSchema = z.object({
  format: formatSchema,
  /** Of DXF. */
  unit: unitSchema,
  /** Each format has its own, so that millimetres for a CAD drawing never reach a coordinate list. */
  otherUnits: z.partialRecord(formatSchema, unitSchema).optional(),
});
type ExportChoices = z.infer<typeof exportChoicesSchema>;

export interface ExportSettings {
  format: ExportFormat;
  unit: LengthUnit;
}

/** An office sends every job to the same CAD, so the last choice is the next default. */
export const exportPreference: Preference<ExportChoices> = {
  key: 'export',
  schema: exportChoicesSchema,
  defaultValue: { format: 'sima', unit: 'm' },
};

export function getExportSettings({ format, unit, otherUnits }: ExportChoices): ExportSettings {
  return {
    format,
    unit: format === 'dxf' ? unit : (otherUnits?.[format] ?? EXPORT_FORMATS[format].units[0]),
  };
}

/** A `unit` applies to the format that is chosen after the change. */
export function updateExportChoices(
  choices: ExportChoices,
  { format = choices.format, unit }: Partial<ExportSettings>,
): ExportChoices {
  if (unit === undefined) return { ...choices, format };
  return format === 'dxf'
    ? { ...choices, format, unit }
    : { ...choices, format, otherUnits: { ...choices.otherUnits, [format]: unit } };
}
