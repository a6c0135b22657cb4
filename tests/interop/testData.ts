import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

export function getTestDataPath(relativePath: string) {
  const directory = process.env.KUIMORI_TEST_DATA_DIRECTORY;
  if (!directory) throw new Error('KUIMORI_TEST_DATA_DIRECTORY is not set');
  return path.resolve(directory, relativePath);
}

export function readTestData(relativePath: string) {
  return new Uint8Array(readFileSync(getTestDataPath(relativePath)));
}

/** Reads a CSV or TSV file with a header row. */
export function readTestTable(relativePath: string) {
  const text = readFileSync(getTestDataPath(relativePath), 'utf8');
  // TSV has no quoting, which fastMode turns off.
  const dialect = relativePath.endsWith('.tsv') ? { delimiter: '\t', fastMode: true } : { delimiter: ',' };
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true, ...dialect }).data;
}
