import { expect, it, onTestFinished, vi } from 'vitest';
import { createEmitter, mergeThrottled } from './observable';

it('reports a burst at its start and its end, and nothing after unsubscribing', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sources = [createEmitter(), createEmitter(), createEmitter()];
  const listener = vi.fn();
  const unsubscribe = mergeThrottled(sources, 100)(listener);

  sources.forEach(({ emit }) => emit());
  expect(listener).toHaveBeenCalledTimes(1);
  vi.runAllTimers();
  expect(listener).toHaveBeenCalledTimes(2);

  sources.forEach(({ emit }) => emit());
  unsubscribe();
  vi.runAllTimers();
  sources[0].emit();
  expect(listener).toHaveBeenCalledTimes(3);
});
