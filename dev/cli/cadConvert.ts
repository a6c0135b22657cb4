import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Diagnostic } from '@/domain/cad/drawing';
import { EXPORT_FORMAT_NAMES, EXPORT_FORMATS } from '@/domain/exchange/exportFile';
import { checkFileSize } from '@/domain/exchange/readSource';
import { translateDiagnostic } from '@/i18n/messages';
import { planeZoneSchema } from '@/types/primitives';
import { exportPreviewedFile, previewFile } from './convertDrawingFile';
import { commandI18n, printJson, runCommand } from './runCommand';

const USAGE =
  'Usage: npm run -s cad:convert -- INPUT OUTPUT.{dxf,sfc,p21,xml,sim,csv} [--unit m|mm] [--zone 1-19]';

const optionsSchema = z.object({
  unit: z.enum(['m', 'mm']).optional(),
  zone: z.coerce.number().pipe(planeZoneSchema).optional(),
});

function describeDiagnostics(diagnostics: Diagnostic[]): { code: string; message: string }[] {
  return diagnostics.map((diagnostic) => ({
    code: diagnostic.code,
    message: translateDiagnostic(commandI18n, diagnostic),
  }));
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    options: { unit: { type: 'string' }, zone: { type: 'string' } },
    allowPositionals: true,
  });
  const options = optionsSchema.safeParse(values).data;
  const [inputPath, outputPath = ''] = positionals;
  const { name: title, ext: extension } = path.parse(outputPath);
  const format = EXPORT_FORMAT_NAMES.find(
    (name) => EXPORT_FORMATS[name].extension === extension.toLowerCase(),
  );
  if (!options || !format || positionals.length !== 2) throw new Error(USAGE);
  if (path.resolve(inputPath) === path.resolve(outputPath))
    throw new Error(`OUTPUT would overwrite INPUT: ${inputPath}`);

  checkFileSize(statSync(inputPath).size);
  const file = previewFile(new Uint8Array(readFileSync(inputPath)), options);
  const output = exportPreviewedFile(file, format, title, options.zone);
  writeFileSync(outputPath, output.bytes);

  const { source, placement, unitQuestion, diagnostics } = file;
  printJson({
    format: source.format,
    drawing: source.drawing.name ?? source.entryName ?? null,
    unit: source.isUnitDeclared ? 'declared' : placement.unit,
    declared_zone: source.declaredZone ?? null,
    declared_datum: source.declaredDatum ?? null,
    counts: file.counts,
    layers: Object.fromEntries(file.layerCounts),
    skipped: source.skippedCounts,
    bounds: file.bounds,
    diagnostics: describeDiagnostics(unitQuestion ? [unitQuestion, ...diagnostics] : diagnostics),
    output: { format, diagnostics: describeDiagnostics(output.diagnostics) },
  });
});
