import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { ChangeResult } from '@/types/sync';
import { MemoryServer } from '../../support/sync/MemoryServer';
import { runSchedule } from '../../support/sync/runSchedule';
import { scheduleArbitrary } from '../../support/sync/schedule';

function classifyResult(result: ChangeResult) {
  if (result.status === 'refused') return result.reason.code;
  return result.status === 'applied' && result.remote ? 'overwrote' : result.status;
}

it('converges, and applies once or lists every saved change, over 1,000 schedules', async () => {
  const outcomeCounts: Record<string, number> = {};
  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      let time = Date.UTC(2026, 0, 1);
      const getTime = () => (time += 1_000);
      const results = await runSchedule(new MemoryServer(getTime), schedule, getTime);
      for (const outcome of results.map(classifyResult))
        outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
    }),
    { seed: 20260101, numRuns: 1_000 },
  );
  const refusalCodes = ['sync:pointInUse', 'sync:vertexMissing', 'sync:recordDeleted'];
  for (const outcome of ['applied', 'overwrote', 'superseded', ...refusalCodes]) {
    expect(outcomeCounts[outcome], `results with outcome ${outcome}`).toBeGreaterThan(50);
  }
});
