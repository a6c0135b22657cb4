import { AppError } from '@/domain/AppError';
import { type ExportedFile, type ExportFormat, writeExportFile } from '@/domain/exchange/exportFile';
import {
  buildImportPreview,
  type ImportPreview,
  type ImportSettings,
  resolveImportSettings,
} from '@/domain/exchange/importPreview';
import { type LengthUnit, readSource, resolveSourceDrawings } from '@/domain/exchange/readSource';
import { runTaskSync } from '@/domain/task';

export interface ReadOptions {
  /** Of an input that declares none. */
  unit?: LengthUnit;
  /** The site's zone. An input that declares another is reprojected. */
  zone?: number;
}

export type PreviewedFile = ImportSettings & ImportPreview;

/** The steps of the import screen, with its defaults, for a site without points. */
export function previewFile(bytes: Uint8Array, { unit, zone }: ReadOptions = {}): PreviewedFile {
  const site = { zone, isLocalFrame: false, positions: [] };
  const sources = runTaskSync(resolveSourceDrawings(runTaskSync(readSource(bytes)), { unit }));
  const settings = runTaskSync(resolveImportSettings(sources, site, { unit }));
  return { ...settings, ...runTaskSync(buildImportPreview(settings, site, {})) };
}

/** Refuses Tokyo Datum, because no export states that datum. */
export function exportPreviewedFile(
  { source, drawing }: PreviewedFile,
  format: ExportFormat,
  title: string,
  zone?: number,
): ExportedFile {
  if (source.declaredDatum === 'tokyo') throw new AppError('cad:tokyoDatum');
  const frame = { zone: zone ?? source.declaredZone, isLocalFrame: source.declaredDatum === 'arbitrary' };
  return runTaskSync(writeExportFile(drawing, format, { title, ...frame, createdAt: new Date() }));
}
