import { writeCsv } from '../cad/csv/csvDrawing';
import type { Diagnostic, Drawing, DrawingWriter, WriteOptions } from '../cad/drawing';
import { writeDxf } from '../cad/dxf/writeDxf';
import { writeJLandXml, writeLandXml } from '../cad/landxml/writeLandXml';
import { writeP21 } from '../cad/p21/writeP21';
import { writeSfc } from '../cad/sfc/writeSfc';
import { writeSima } from '../cad/sima/writeSima';
import { scaleProgress, type Task } from '../task';
import { abbreviateList } from '../text/abbreviation';
import { encodeTextInSlices } from '../text/slicedEncoding';
import type { LengthUnit } from './readSource';

interface ExportFormatDefinition {
  write: DrawingWriter;
  extension: string;
  mimeType: string;
  /** The default first. */
  units: readonly LengthUnit[];
}

const BINARY_MIME_TYPE = 'application/octet-stream';
const MAX_LISTED_CHARACTER_COUNT = 20;

export const EXPORT_FORMATS = {
  sima: { write: writeSima, extension: '.sim', mimeType: BINARY_MIME_TYPE, units: ['m'] },
  dxf: { write: writeDxf, extension: '.dxf', mimeType: BINARY_MIME_TYPE, units: ['m', 'mm'] },
  sfc: { write: writeSfc, extension: '.sfc', mimeType: BINARY_MIME_TYPE, units: ['mm'] },
  p21: { write: writeP21, extension: '.p21', mimeType: BINARY_MIME_TYPE, units: ['mm'] },
  landxml: { write: writeLandXml, extension: '.xml', mimeType: 'application/xml', units: ['m', 'mm'] },
  jlandxml: { write: writeJLandXml, extension: '.xml', mimeType: 'application/xml', units: ['m'] },
  csv: { write: writeCsv, extension: '.csv', mimeType: 'text/csv', units: ['m', 'mm'] },
} satisfies Record<string, ExportFormatDefinition>;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
export const EXPORT_FORMAT_NAMES = Object.keys(EXPORT_FORMATS) as ExportFormat[];

export interface ExportedFile {
  format: ExportFormat;
  bytes: Uint8Array;
  /** What the format could not carry. */
  diagnostics: Diagnostic[];
}

export function* writeExportFile(
  drawing: Drawing,
  format: ExportFormat,
  options: WriteOptions,
): Task<ExportedFile> {
  const { text, encoding, diagnostics } = yield* scaleProgress(
    EXPORT_FORMATS[format].write(drawing, options),
    0,
    0.7,
  );
  const { bytes, unencodableCharacters } = yield* scaleProgress(encodeTextInSlices(text, encoding), 0.7, 1);
  if (unencodableCharacters.length === 0) return { format, bytes, diagnostics };
  const characters = abbreviateList(unencodableCharacters, MAX_LISTED_CHARACTER_COUNT, { separator: ' ' });
  return {
    format,
    bytes,
    diagnostics: [...diagnostics, { code: 'cad:unencodableCharacters', parameters: { characters } }],
  };
}
