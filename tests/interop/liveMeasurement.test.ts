import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createGeoidModel } from '@/domain/geodesy/geoid';
import { parseParameterFile } from '@/domain/geodesy/parameterFile';
import { getAccuracyReadout } from '@/domain/gnss/accuracyReadout';
import { INITIAL_MEASUREMENT_DEFAULTS } from '@/domain/measurement/measurementDefaults';
import { MeasurementSession } from '@/services/measurement/MeasurementSession';
import { runMeasurement } from '@/services/measurement/runMeasurement';
import { createSolutionFeed } from '@/services/receiver/solutionFeed';
import { buildContext } from '../support/measurementFixtures';
import { splitBytes } from '../support/receiver/gnssBytes';
import { getTestDataPath } from './testData';

const NOTIFICATION_LENGTH = 182;

it('drives the badge and stores a point from the Tsukuba log as a live stream', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const name = 'SemiDyna2025.par';
  const context = buildContext({
    geoid: createGeoidModel(readFileSync('assets/geoid/jpgeo2024.bin')),
    parameterFiles: [{ name, ...parseParameterFile(readFileSync(getTestDataPath(`geodesy/${name}`))) }],
  });
  const [firstChunk, ...laterChunks] = splitBytes(
    readFileSync(getTestDataPath('nmea/clas_tsukuba_2025.nmea')),
    NOTIFICATION_LENGTH,
  );
  const feed = createSolutionFeed((epoch) => epoch);
  const measurementSession = new MeasurementSession();

  feed.pushBytes(firstChunk);
  expect(getAccuracyReadout(feed.getSolution())).toMatchObject({ status: 'float', basis: 'estimate' });
  const point = runMeasurement(
    {
      gnss: { ...feed, getCoordinateEpoch: () => 'current' },
      feedback: { playAlert: vi.fn(), playTick: vi.fn(), playSuccess: vi.fn() },
      measurementSession,
    },
    {
      pointName: 'P1',
      defaults: INITIAL_MEASUREMENT_DEFAULTS,
      sitePoints: [],
      getAntennaHeight: () => 0,
      loadContext: () => Promise.resolve(context),
      saveMeasurement: (measurement) => Promise.resolve(measurement),
    },
  );
  await vi.advanceTimersByTimeAsync(0);
  expect(measurementSession.step.getValue()?.type).toBe('below_limit');
  measurementSession.submitAnswer('retry');
  await vi.advanceTimersByTimeAsync(0);
  for (const chunk of laterChunks) feed.pushBytes(chunk);

  // PROJ and GDAL on the first ten Fix epochs, plus the displacement of clas_tsukuba_expected.csv.
  expect(await point).toMatchObject({ x: 11527.826, y: 22777.595, h: 29.598, fix: 'fix', epochs: 10 });
});
