import { expect, it } from 'vitest';
import { parseParameterFile } from '@/domain/geodesy/parameterFile';
import { buildSemiDynaText, ORIGIN_RECORDS } from '../../tests/support/measurementFixtures';
import { buildGga, buildGst, buildSentence, encodeText } from '../../tests/support/receiver/gnssBytes';
import { replayLog } from './replayLog';

/** The origin of zone 9. */
const position = '3600.0000000,N,13950.0000000,E';
const PARAMETER_FILE = {
  name: 'SemiDyna2025.par',
  ...parseParameterFile(encodeText(buildSemiDynaText(2025, ORIGIN_RECORDS))),
};

const buildLog = (secondCount: number, buildSecond = (second: number) => buildGga({ second, position })) =>
  Array.from({ length: secondCount }, (_, second) => buildSecond(second)).join('');

const replayText = (text: string, parameterFile?: typeof PARAMETER_FILE) =>
  replayLog(encodeText(text), {
    planeZone: 9,
    antennaHeight: 2,
    epochCount: 10,
    geoid: { getGeoidHeight: () => 36.5 },
    parameterFile,
  });

it('reads a log with a byte order mark, line prefixes, CR line ends and no final one', () => {
  const text = `\ufeff${buildLog(10).replaceAll('$', '[12:00] $').replaceAll('\n', '').trimEnd()}`;
  expect(replayText(text)).toMatchObject({ x: 0, y: 0, h: 13.5, epochs: 10, frame: 'local', warnings: [] });
});

it.each([
  ['no GGA', buildGst(), 'noGga'],
  ['nine epochs', buildLog(9), 'tooFewEpochs'],
  [
    'a Fix with σ 0.1 m that alternates with Float',
    buildLog(
      40,
      (second) => buildGga({ second, quality: second % 2 ? '4' : '5' }) + buildGst(second, '0.08,0.06,0.1'),
    ),
    'noAcceptedEpoch',
  ],
])('refuses a log with %s', (_name, text, code) => {
  expect(() => replayText(text)).toThrow(`measure:${code}`);
});

it('says why a point has no height', () => {
  const { h, warnings } = replayText(
    buildLog(10, (second) => buildGga({ second, position, separation: '' })),
  );
  expect(h).toBeUndefined();
  expect(warnings).toHaveLength(1);
});

it('applies the parameter file to an undated log, and says so', () => {
  expect(replayText(buildLog(10), PARAMETER_FILE)).toMatchObject({
    x: 0.308,
    y: -0.501,
    warnings: [expect.stringContaining(PARAMETER_FILE.name)],
  });
});

it('refuses the parameter file of another year, also when the date follows the point', () => {
  const text = buildLog(12) + buildSentence('GNZDA,030012.00,01,06,2024,00,00');
  expect(() => replayText(text, PARAMETER_FILE)).toThrow('2024/06/01');
});
