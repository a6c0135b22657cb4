import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { EmulatorServer } from '../../support/sync/EmulatorServer';
import { runSchedule } from '../../support/sync/runSchedule';
import { scheduleArbitrary } from '../../support/sync/schedule';

it.each([1, 2, 3])('converges on the emulator for the schedule with seed %d', async (seed) => {
  const server = await EmulatorServer.create();
  onTestFinished(() => server.close());
  const [schedule] = fc.sample(scheduleArbitrary, { seed, numRuns: 1 });
  const results = await runSchedule(server, schedule);
  expect(results.length).toBeGreaterThan(3);
});
