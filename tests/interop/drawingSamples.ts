import Papa from 'papaparse';
import type { DrawingEntity, DrawingReader, ReadResult } from '@/domain/cad/drawing';
import { readDxf } from '@/domain/cad/dxf/readDxf';
import { readJsima } from '@/domain/cad/jpgis/readJsima';
import { readMojXml } from '@/domain/cad/jpgis/readMojXml';
import { readLandXml } from '@/domain/cad/landxml/readLandXml';
import { extractZipEntries, isZipArchive } from '@/domain/cad/zipArchive';
import { runTaskSync } from '@/domain/task';
import { decodeText } from '@/domain/text/encoding';
import { readTestData } from './testData';

export const READERS_BY_DIRECTORY: Record<string, DrawingReader> = {
  dxf: readDxf,
  landxml: readLandXml,
  mojxml: readMojXml,
  jsima: readJsima,
};

/** The files of one format, each with the facts that another program found in it. */
export function listSamples(directory: string) {
  // The manifest has unescaped quotation marks, which `fastMode` reads as plain characters.
  const options = { header: true, delimiter: '\t', fastMode: true };
  const { data } = Papa.parse<Record<string, string>>(decodeText(readTestData('cad/MANIFEST.tsv')), options);
  const rows = data.filter(({ file }) => file.startsWith(`${directory}/`));
  if (rows.length === 0) throw new Error(`MANIFEST.tsv lists no file in ${directory}`);
  return rows.map(({ file, expected_facts }) => ({ file, facts: JSON.parse(expected_facts) }));
}

export function readSample(file: string, bytes: Uint8Array = readTestData(`cad/${file}`)) {
  const content = isZipArchive(bytes) ? runTaskSync(extractZipEntries(bytes))[0].bytes : bytes;
  return runTaskSync(READERS_BY_DIRECTORY[file.split('/')[0]](decodeText(content)));
}

export function selectEntities<Type extends DrawingEntity['type']>({ drawings }: ReadResult, type: Type) {
  return drawings[0].entities.filter(
    (entity): entity is Extract<DrawingEntity, { type: Type }> => entity.type === type,
  );
}

export function countDiagnostics({ diagnostics }: ReadResult, name: string) {
  return Number(diagnostics.find(({ code }) => code === `formats:${name}`)?.parameters?.count ?? 0);
}
