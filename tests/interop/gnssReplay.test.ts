import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { surveyPointTable } from '@/types/records/surveyPoint';
import { getTestDataPath, readTestTable } from './testData';

function runReplay(logName: string, ...options: string[]) {
  const args = [
    'run',
    '-s',
    'gnss:replay',
    '--',
    getTestDataPath(`nmea/${logName}`),
    '--zone',
    '9',
    '--antenna-height',
    '0',
    ...options,
  ];
  return spawnSync('npm', args, { encoding: 'utf8', env: { ...process.env, LC_ALL: 'en_US.UTF-8' } });
}

const getFileOption = (year: string) => [
  '--deformation-file',
  getTestDataPath(`geodesy/SemiDyna${year}.par`),
];

it('averages the Tsukuba log in the local frame, and says so', () => {
  const point = JSON.parse(runReplay('clas_tsukuba_2025.nmea', '--epoch-count', '3595').stdout);
  expect(surveyPointTable.fields.parse(point)).toMatchObject({
    x: 11527.624,
    y: 22777.985,
    h: 29.575,
    fix: 'fix',
    epochs: 3595,
  });
  expect(point.frame_label).toContain('任意座標');
});

it.each(readTestTable('geodesy/clas_tsukuba_expected.csv'))(
  'corrects $file to the reference epoch',
  (row) => {
    const { stdout } = runReplay(
      row.file,
      '--epoch-count',
      row.fix_epoch_count,
      ...getFileOption(row.parameter_year),
    );
    const { x, y, frame } = JSON.parse(stdout);
    expect(Math.hypot(x - Number(row.corrected_x_m), y - Number(row.corrected_y_m))).toBeLessThan(0.001);
    expect(frame).toBe('jgd');
  },
);

it.each([
  [
    'a file of another year',
    'clas_tsukuba_2025.nmea',
    getFileOption('2024'),
    'parameter file for 2025/06/07',
  ],
  ['Float with a small σ', 'emlid_rs2plus_float.nmea', [], 'best status is Float'],
  [
    'an epoch count of 0',
    'clas_tsukuba_2025.nmea',
    ['--epoch-count', '0'],
    '--epoch-count must be an integer from 1',
  ],
])('exits 1 for %s', (_name, logName, options, expectedMessage) => {
  expect(runReplay(logName, ...options)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
