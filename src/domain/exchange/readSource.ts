import { AppError } from '../AppError';
import type { ColumnMapping } from '../cad/csv/columnMapping';
import { readCsvDrawing } from '../cad/csv/csvDrawing';
import { type DelimitedTable, isNumberLike, scanDelimitedTable } from '../cad/csv/delimitedTable';
import type { Drawing, DrawingReader, ReadResult } from '../cad/drawing';
import { readDxf } from '../cad/dxf/readDxf';
import { readJsima } from '../cad/jpgis/readJsima';
import { readMojXml } from '../cad/jpgis/readMojXml';
import { readLandXml } from '../cad/landxml/readLandXml';
import { checkDrawingSize } from '../cad/limits';
import { readP21 } from '../cad/p21/readP21';
import { readSfc } from '../cad/sfc/readSfc';
import { readSima } from '../cad/sima/readSima';
import { extractZipEntries, isZipArchive, MAX_FILE_BYTE_COUNT } from '../cad/zipArchive';
import { scaleProgress, type Task } from '../task';
import { abbreviateList } from '../text/abbreviation';
import { decodeTextInSlices } from '../text/slicedEncoding';
import { detectFormat, type ImportFormat, isSxf } from './detectFormat';

export type LengthUnit = 'm' | 'mm';

/** One coordinate space of a file: its only drawing, an SXF partial drawing, or a member of an archive. */
export interface SourceDrawing extends Omit<ReadResult, 'drawings'> {
  format: ImportFormat;
  /** The name inside the archive, if the file is one. */
  entryName?: string;
  drawing: Drawing;
}

/** A table becomes a drawing only once its columns are chosen. */
export type Source = { table: DelimitedTable } | { drawings: SourceDrawing[] };

export interface TableSettings {
  /** Default: inferred from the header or the content. */
  mapping?: Partial<ColumnMapping>;
  unit?: LengthUnit;
}

const READERS: Record<Exclude<ImportFormat, 'csv'>, DrawingReader> = {
  dxf: readDxf,
  sfc: readSfc,
  p21: readP21,
  landxml: readLandXml,
  mojxml: readMojXml,
  jsima: readJsima,
  sima: readSima,
};

/** Whether `source` is the sheet of an SXF file, in paper coordinates. */
export function isSheet({ format, drawing }: SourceDrawing): boolean {
  return isSxf(format) && drawing.name === undefined;
}

/** Call before reading the file. */
export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new AppError('cad:fileTooLarge');
}

function listDrawings(
  { drawings, ...result }: ReadResult,
  format: ImportFormat,
  entryName?: string,
): SourceDrawing[] {
  return drawings.map((drawing) => ({ ...result, format, entryName, drawing }));
}

function* decodeFile(bytes: Uint8Array): Task<string> {
  const text = yield* scaleProgress(decodeTextInSlices(bytes), 0, 0.4);
  return text.startsWith('\ufeff') ? text.slice(1) : text;
}

export function* readTableSource(text: string): Task<Source> {
  const table = yield* scanDelimitedTable(text);
  if (!table.rows.some(({ cells }) => cells.some(isNumberLike))) throw new AppError('tables:noCoordinates');
  return { table };
}

function* readDrawings(
  bytes: Uint8Array,
  format: keyof typeof READERS,
  entryName?: string,
): Task<SourceDrawing[]> {
  const text = yield* decodeFile(bytes);
  return listDrawings(yield* scaleProgress(READERS[format](text), 0.4, 1), format, entryName);
}

/** Beside a drawing, a table is only the archive's index. */
function* readEntries(entries: { name?: string; bytes: Uint8Array }[]): Task<Source> {
  const drawings: SourceDrawing[] = [];
  const tables: Uint8Array[] = [];
  let refusal: AppError | undefined;
  let entityCount = 0;
  for (const [index, { name, bytes }] of entries.entries()) {
    const format = detectFormat(bytes);
    if (format instanceof AppError) refusal ??= format;
    else if (format === 'csv') tables.push(bytes);
    else {
      const task = readDrawings(bytes, format, name);
      for (const source of yield* scaleProgress(task, index / entries.length, (index + 1) / entries.length)) {
        drawings.push(source);
        entityCount += source.drawing.entities.length;
      }
      checkDrawingSize({ entityCount, vertexCount: 0 });
    }
  }
  if (entityCount > 0) return { drawings: drawings.filter(({ drawing }) => drawing.entities.length > 0) };
  const skippedTypes = drawings.flatMap(({ skippedCounts }) => Object.keys(skippedCounts));
  if (skippedTypes.length > 0)
    throw new AppError('cad:onlySkippedEntities', { types: abbreviateList(skippedTypes, 5) });
  if (drawings.length > 0 || (!refusal && tables.length === 0)) throw new AppError('cad:noEntities');
  if (refusal || tables.length > 1) throw refusal ?? new AppError('cad:severalTables');
  return yield* scaleProgress(readTableSource(yield* decodeFile(tables[0])), 0.4, 1);
}

/** Unzips, detects, decodes and parses a file. Throws AppError with the cause and the remedy. */
export function* readSource(bytes: Uint8Array): Task<Source> {
  checkFileSize(bytes.length);
  if (!isZipArchive(bytes)) return yield* readEntries([{ bytes }]);
  const entries = yield* scaleProgress(extractZipEntries(bytes), 0, 0.15);
  if (entries.some(({ name }) => /(^|\/)workbook\.(xml|bin)$/.test(name))) throw new AppError('cad:workbook');
  return yield* scaleProgress(readEntries(entries), 0.15, 1);
}

function hasCoordinateColumns(mapping: Partial<ColumnMapping>): mapping is ColumnMapping {
  return mapping.x !== undefined && mapping.y !== undefined;
}

/** At least one drawing, each with at least one entity. */
export function* resolveSourceDrawings(
  source: Source,
  { mapping, unit }: TableSettings = {},
): Task<SourceDrawing[]> {
  if ('drawings' in source) return source.drawings;
  if (mapping && !hasCoordinateColumns(mapping)) throw new AppError('cad:columnsRequired');
  return listDrawings(yield* readCsvDrawing(source.table, mapping, unit), 'csv');
}
