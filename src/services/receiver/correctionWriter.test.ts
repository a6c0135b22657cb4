import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createRtcmFramer } from '@/domain/ntrip/rtcmFramer';
import { buildRtcmFrame, joinBytes } from '../../../tests/support/receiver/gnssBytes';
import { createCorrectionWriter, MAX_QUEUE_LENGTH } from './correctionWriter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** 2500 bytes. */
function buildOneSecond(second: number) {
  return [900, 700, 500, 351, 19].map((length) =>
    buildRtcmFrame(Uint8Array.from({ length }, (_, index) => index * 7 + second)),
  );
}

function createWriter(mtu: number, writeDurationMs: number) {
  const writes: Uint8Array[] = [];
  const writer = createCorrectionWriter(
    {
      maxWriteLength: mtu - 3,
      write(bytes) {
        writes.push(bytes.slice());
        return new Promise((resolve) => setTimeout(resolve, writeDurationMs));
      },
    },
    () => undefined,
  );
  return { writer, writes };
}

it.each([23, 185])('delivers each second of 2.5 kB/s unchanged within that second at MTU %i', async (mtu) => {
  const { writer, writes } = createWriter(mtu, 4);
  for (let second = 0; second < 20; second += 1) {
    const frames = buildOneSecond(second);
    writer.enqueueFrames(frames);
    await vi.advanceTimersByTimeAsync(1000);
    expect(Math.max(...writes.map(({ length }) => length))).toBe(mtu - 3);
    expect(joinBytes(writes.splice(0))).toEqual(joinBytes(frames));
  }
});

it('paces writes that complete at once', async () => {
  const { writer, writes } = createWriter(23, 0);
  writer.enqueueFrames(buildOneSecond(0));
  await vi.advanceTimersByTimeAsync(14);
  expect(writes).toHaveLength(4);
});

it('discards the oldest whole frames when the link is too slow', async () => {
  const { writer, writes } = createWriter(185, 400);
  for (let second = 0; second < 30; second += 1) {
    writer.enqueueFrames(buildOneSecond(second));
    await vi.advanceTimersByTimeAsync(1000);
  }
  const writeCount = writes.length;
  await vi.runAllTimersAsync();
  const frames = createRtcmFramer()(joinBytes(writes));
  expect(joinBytes(writes.slice(writeCount)).length).toBeLessThan(MAX_QUEUE_LENGTH + 1500);
  expect(joinBytes(frames)).toHaveLength(joinBytes(writes).length);
  expect(frames.slice(-5)).toEqual(buildOneSecond(29));
});

it('writes nothing after stop', async () => {
  const { writer, writes } = createWriter(23, 4);
  writer.enqueueFrames(buildOneSecond(0));
  writer.stop();
  await vi.runAllTimersAsync();
  expect(writes).toHaveLength(1);
});
