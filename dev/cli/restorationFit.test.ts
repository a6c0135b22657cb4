import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readPairTable } from './pairTable';

const HEADER = 'name,recorded_x,recorded_y,measured_x,measured_y';
const EXAMPLE = `${HEADER}
A,-35000,-8000,-34999.000,-7999.500
B,-34970,-7995,-34969.040,-7994.232
C,-34975,-7960,-34974.349,-7959.270
D,-35005,-7968,-35004.284,-7967.538
L,-34990,-7940,,
`;

it('prints one line per file, and stops with a message at an invalid one', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'restoration-fit-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePaths = [EXAMPLE, EXAMPLE.replace('-34974.349', '-34974.499'), `${HEADER}\nA,0,0,0,0`].map(
    (text, index) => {
      const filePath = path.join(directory, `${index}.csv`);
      writeFileSync(filePath, text);
      return filePath;
    },
  );
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/cli/restorationFit.ts', ...filePaths],
    { encoding: 'utf8', env: { ...process.env, LC_ALL: 'en_US.UTF-8' } },
  );
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    {
      rms_mm: expect.closeTo(0.914, 3),
      validation_status: 'passed',
      outlier_names: [],
      stakeout_points: [{ name: 'L', x: expect.closeTo(-34989.5295, 4), y: expect.closeTo(-7939.3998, 4) }],
    },
    { validation_status: 'failed', outlier_names: ['C'], findings: { 0: { code: 'moved_marker' } } },
  ]);
  expect(stderr).toContain('2.csv: At least 2 control pairs are required');
  expect(status).toBe(1);
}, 60_000);

it('reads a table with a title, semicolons and empty rows like the plain one', () => {
  expect(readPairTable(`Lot 12-3\r\n\r\n${EXAMPLE.replaceAll(',', ';')};;;;\n`)).toEqual(
    readPairTable(EXAMPLE),
  );
});

it('converts columns whose header or title states millimetres', () => {
  const expected = readPairTable(`${HEADER}\nA,1.5,2,3,4`);
  expect(readPairTable(`${HEADER.replace(/recorded_[xy]/g, '$& (mm)')}\nA,1500,2000,3,4`)).toEqual(expected);
  expect(readPairTable(`単位：mm\n${HEADER}\nA,1500,2000,3000,4000`)).toEqual(expected);
});

it.each([',-,-', ', , ', ''])('reads the measured cells %j as a lost marker', (cells) => {
  expect(readPairTable(EXAMPLE.replace('-7940,,', `-7940${cells}`))).toEqual(readPairTable(EXAMPLE));
});

it.each([
  ['A,0,0,1,', 'tables:missingCoordinate'],
  ['A,0,0,1,1\nA,5,5,6,6', 'restoration:duplicateName'],
  [',0,0,1,1', 'restoration:missingName'],
  ['A,1,000.5,0,1,1', 'tables:extraCells'],
])('refuses %j', (rows, code) => {
  expect(() => readPairTable(`${HEADER}\n${rows}`)).toThrow(code);
});
