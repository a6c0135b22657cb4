import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '@/domain/task';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

export interface CancellableAction<Arguments extends unknown[]> extends AsyncAction<Arguments> {
  /** Undefined until the running action reports progress. */
  progress: number | undefined;
  cancel: () => void;
}

/** `action` passes `options` to `runTask`. Unmounting cancels it. */
export function useCancellableAction<Arguments extends unknown[]>(
  action: (options: TaskOptions, ...args: Arguments) => Promise<void>,
): CancellableAction<Arguments> {
  const controllerRef = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<number>();
  useEffect(() => () => controllerRef.current?.abort(), []);
  const asyncAction = useAsyncAction((...args: Arguments) => {
    controllerRef.current = new AbortController();
    return action({ signal: controllerRef.current.signal, onProgress: setProgress }, ...args).finally(() =>
      setProgress(undefined),
    );
  });
  return { ...asyncAction, progress, cancel: () => controllerRef.current?.abort() };
}
