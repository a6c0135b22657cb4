import { execFileSync } from 'node:child_process';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { streamZip, type ZipEntry } from '@/domain/zip/streamZip';

const ZEROS = new Uint8Array(2 ** 28);
const READ_LAST_ENTRY = `
import json, sys, zipfile
archive = zipfile.ZipFile(sys.argv[1])
last = archive.infolist()[-1]
print(json.dumps([len(archive.namelist()), last.filename, last.date_time, archive.read(last).decode()]))`;

test.each([
  ['a small archive', 1, new Uint8Array(3)],
  ['more than 65,535 entries', 66_000, new Uint8Array()],
  ['more than 4 GiB', 16, ZEROS],
])('Python’s zipfile reads %s', { timeout: 600_000 }, async (_, fillerCount, bytes) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'kuimori-zip-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const archivePath = path.join(directory, 'archive.zip');
  const entries: ZipEntry[] = Array.from({ length: fillerCount }, (_entry, index) => ({
    name: `${index}`,
    bytes,
  }));
  const modifiedAt = new Date(2026, 4, 12, 9, 30, 14).getTime();
  entries.push({ name: '写真/一覧.csv', bytes: Buffer.from('境界標'), isCompressed: true, modifiedAt });

  const file = await open(archivePath, 'w');
  let offset = 0;
  for await (const part of streamZip(entries)) {
    // Zeros become holes of a sparse file.
    if (part !== ZEROS && part.length > 0) await file.write(part, 0, part.length, offset);
    offset += part.length;
  }
  await file.close();
  const output = execFileSync('python3', ['-c', READ_LAST_ENTRY, archivePath], { encoding: 'utf8' });
  expect(JSON.parse(output)).toEqual([fillerCount + 1, '写真/一覧.csv', [2026, 5, 12, 9, 30, 14], '境界標']);
});
