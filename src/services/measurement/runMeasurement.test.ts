import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { formatGga } from '@/domain/gnss/ggaFormat';
import type { CoordinateEpoch } from '@/domain/gnss/gnssEpoch';
import { formatNmeaSentence } from '@/domain/gnss/nmeaFramer';
import type { Measurement } from '@/domain/measurement/measuredPoint';
import { INITIAL_MEASUREMENT_DEFAULTS } from '@/domain/measurement/measurementDefaults';
import { buildContext, buildEpoch, OBSERVED_AT } from '../../../tests/support/measurementFixtures';
import { createSolutionFeed } from '../receiver/solutionFeed';
import { MeasurementSession, type StepAnswer } from './MeasurementSession';
import { type MeasurementRequest, runMeasurement } from './runMeasurement';

beforeEach(() => void vi.useFakeTimers({ now: OBSERVED_AT }));
afterEach(() => void vi.useRealTimers());

const DEFAULTS = { ...INITIAL_MEASUREMENT_DEFAULTS, epoch_count: 3 };

/** A receiver that has sent two epochs. Its NMEA bytes pass through the production decoder. */
async function createHarness(initialEpoch?: Parameters<typeof buildEpoch>[0]) {
  const feed = createSolutionFeed((epoch) => epoch);
  const session = new MeasurementSession();
  const feedback = { setSoundEnabled: vi.fn(), playAlert: vi.fn(), playSuccess: vi.fn(), playTick: vi.fn() };
  const getCoordinateEpoch = vi.fn<() => CoordinateEpoch>(() => 'reference');
  const saveMeasurement = vi.fn((measurement: Measurement) => Promise.resolve(measurement));

  async function sendEpochs(epochCount: number, epoch?: typeof initialEpoch) {
    for (let index = 0; index < epochCount; index++) {
      feed.pushBytes(Buffer.from(formatGga(buildEpoch({ ...epoch, timestamp: Date.now() }), 37)));
      await vi.advanceTimersByTimeAsync(1000);
    }
  }

  await sendEpochs(2, initialEpoch);
  return {
    feed,
    session,
    feedback,
    getCoordinateEpoch,
    saveMeasurement,
    sendEpochs,
    getStep: session.step.getValue,
    listSavedPoints: () => saveMeasurement.mock.calls.flat(),
    async startMeasurement(request?: Partial<MeasurementRequest<Measurement>>) {
      void runMeasurement(
        { gnss: { ...feed, getCoordinateEpoch }, feedback, measurementSession: session },
        {
          pointName: 'P1',
          defaults: DEFAULTS,
          sitePoints: [],
          getAntennaHeight: () => 2,
          loadContext: () => Promise.resolve(buildContext()),
          saveMeasurement,
          ...request,
        },
      );
      await vi.advanceTimersByTimeAsync(0);
    },
    async answerStep(expectedType: string, answer: StepAnswer = 'continue') {
      expect(session.step.getValue()?.type).toBe(expectedType);
      session.submitAnswer(answer);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

it('stores one point without a question, even after a double tap', async () => {
  const harness = await createHarness();
  await Promise.all([harness.startMeasurement(), harness.startMeasurement()]);
  await harness.sendEpochs(3, { north: 12, east: -7 });
  expect(harness.listSavedPoints()).toMatchObject([{ x: 12, y: -7, h: 13.5, fix: 'fix', epochs: 3 }]);
  expect(harness.getStep()).toBeUndefined();
  expect(harness.feedback.playAlert).not.toHaveBeenCalled();
});

it('sounds one alert and pauses while the fix has dropped', async () => {
  const harness = await createHarness();
  await harness.startMeasurement();
  await harness.sendEpochs(2);
  await harness.sendEpochs(5, { status: 'float', north: 0.4 });
  await harness.sendEpochs(5, { correctionAgeSeconds: 35 });
  expect(harness.getStep()).toMatchObject({ averaging: { phase: 'below_limit', epochs: { length: 2 } } });
  expect(harness.feedback.playAlert).toHaveBeenCalledOnce();
  await harness.sendEpochs(1);
  expect(harness.listSavedPoints()).toMatchObject([{ x: 0, fix: 'fix' }]);
});

it('stores the worst fix when the user goes on during a pause', async () => {
  const harness = await createHarness();
  await harness.startMeasurement();
  await harness.sendEpochs(1, { status: 'float' });
  await harness.answerStep('observing');
  await harness.sendEpochs(1, { status: 'float' });
  await harness.sendEpochs(2);
  expect(harness.listSavedPoints()).toMatchObject([{ fix: 'float', sigma_h: 0.1 }]);
});

it.each([
  ['continue', 'float'],
  ['retry', 'fix'],
] as const)('asks in Float, and the answer %s stores %s', async (answer, fix) => {
  const harness = await createHarness({ status: 'float' });
  await harness.startMeasurement();
  await harness.sendEpochs(5, { status: 'float' });
  await harness.answerStep('below_limit', answer);
  await harness.sendEpochs(3, { status: 'float' });
  await harness.sendEpochs(3);
  expect(harness.listSavedPoints()).toMatchObject([{ fix }]);
});

it('accepts no confirmation when Fix is required', async () => {
  const harness = await createHarness({ status: 'float' });
  await harness.startMeasurement({ isFixRequired: true });
  await harness.sendEpochs(1, { status: 'float' });
  await harness.answerStep('observing');
  await harness.sendEpochs(5, { status: 'float' });
  expect(harness.listSavedPoints()).toEqual([]);
});

it('stores nothing from one Fix GGA that GSV and silence follow', async () => {
  const harness = await createHarness();
  await harness.startMeasurement();
  await harness.sendEpochs(1);
  harness.feed.pushBytes(Buffer.from(formatNmeaSentence('GPGSV,1,1,01,05,40,083,46').repeat(9)));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(harness.getStep()).toMatchObject({ averaging: { phase: 'no_signal', epochs: { length: 1 } } });
  expect(harness.feedback.playAlert).toHaveBeenCalledOnce();

  harness.session.cancelProcedure();
  await vi.advanceTimersByTimeAsync(0);
  await harness.startMeasurement();
  await harness.answerStep('no_receiver');
  await harness.sendEpochs(5);
  expect(harness.listSavedPoints()).toEqual([]);
});

it('does not mix epochs of two correction sources', async () => {
  const harness = await createHarness();
  await harness.startMeasurement();
  await harness.sendEpochs(1);
  harness.getCoordinateEpoch.mockReturnValue('current');
  await harness.sendEpochs(5);
  expect(harness.getStep()).toMatchObject({ averaging: { epochs: { length: 1 } } });
});

it('discards the set when the pole moves', async () => {
  const harness = await createHarness();
  await harness.startMeasurement();
  await harness.sendEpochs(2);
  await harness.sendEpochs(4, { east: 0.5 });
  await harness.answerStep('pole_moved');
  await harness.sendEpochs(3, { east: 0.5 });
  expect(harness.listSavedPoints()).toMatchObject([{ y: 0.5, epochs: 3 }]);
});

it('repeats both sets after they disagree, and stores the mean', async () => {
  const harness = await createHarness();
  await harness.startMeasurement({ defaults: { ...DEFAULTS, has_two_sets: true } });
  async function observeSets(north: number) {
    await harness.sendEpochs(3);
    await harness.answerStep('second_set');
    await harness.sendEpochs(3, { north });
  }
  await observeSets(0.03);
  await harness.answerStep('sets_differ', 'retry');
  await observeSets(0.01);
  expect(harness.listSavedPoints()).toMatchObject([
    { x: 0.005, epochs: 6, sets: { first: { x: 0 }, second: { x: 0.01 } } },
  ]);
});

it('asks for the antenna height and about a distant site before the first epoch', async () => {
  const harness = await createHarness();
  const getAntennaHeight = vi.fn<() => number | undefined>();
  await harness.startMeasurement({ getAntennaHeight, sitePoints: [{ x: 5000, y: 0 }] });
  getAntennaHeight.mockReturnValue(1.5);
  await harness.answerStep('antenna_height');
  await harness.answerStep('far_from_site');
  await harness.sendEpochs(3);
  expect(harness.listSavedPoints()).toMatchObject([{ h: 14 }]);
});

it('refuses an uncorrected current-epoch source', async () => {
  const harness = await createHarness();
  harness.getCoordinateEpoch.mockReturnValue('current');
  await harness.startMeasurement();
  await harness.answerStep('frame_problem');
  await harness.sendEpochs(5);
  expect(harness.listSavedPoints()).toEqual([]);
});

it('keeps the measurement for a retry when saving fails', async () => {
  const harness = await createHarness();
  harness.saveMeasurement.mockRejectedValueOnce(new Error('QuotaExceededError'));
  await harness.startMeasurement();
  await harness.sendEpochs(3);
  expect(harness.feedback.playSuccess).not.toHaveBeenCalled();
  await harness.answerStep('save_failed', 'retry');
  const [firstAttempt, secondAttempt] = harness.listSavedPoints();
  expect(secondAttempt).toBe(firstAttempt);
  expect(harness.feedback.playSuccess).toHaveBeenCalledOnce();
});
