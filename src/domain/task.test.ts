import { expect, it } from 'vitest';
import { runTask, runTaskSync, scaleProgress, TaskCancelledError } from './task';

function* countToHalf() {
  yield 0.5;
  return 'result';
}

function* runForever() {
  for (;;) yield 0;
}

it('maps the progress of a subtask into its range and returns its result', () => {
  expect([...scaleProgress(countToHalf(), 0.5, 1)]).toEqual([0.75]);
  expect(runTaskSync(scaleProgress(countToHalf(), 0.5, 1))).toBe('result');
});

it('lets a timer cancel a running task', async () => {
  await expect(runTask(runForever(), { signal: AbortSignal.timeout(1) })).rejects.toThrow(TaskCancelledError);
});
