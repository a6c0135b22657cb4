import { expect, it } from 'vitest';
import { parsePreference } from '../preferences/preferences';
import { exportPreference, getExportSettings, updateExportChoices } from './exportPreference';

it('keeps a unit for each format, starting from a stored value that has only the unit of DXF', () => {
  const stored = parsePreference(exportPreference, '{"format":"csv","unit":"mm"}');
  expect(getExportSettings(stored)).toEqual({ format: 'csv', unit: 'm' });

  const updated = parsePreference(
    exportPreference,
    JSON.stringify(updateExportChoices(stored, { unit: 'mm' })),
  );
  const units = (['csv', 'dxf', 'landxml', 'sima', 'sfc'] as const).map(
    (format) => getExportSettings(updateExportChoices(updated, { format })).unit,
  );
  expect(units).toEqual(['mm', 'mm', 'm', 'm', 'mm']);
});
