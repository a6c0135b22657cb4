import { useCallback, useState } from 'react';
import { runTask, type Task } from '@/domain/task';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

export interface TaskValue<Value> extends AsyncValue<Value> {
  /** The result of the last run that finished. Display it to avoid flicker; act only on `value`. */
  latestValue: Value | undefined;
  /** Undefined unless the task is running and has outlasted one time slice. */
  progress: number | undefined;
}

type TaskFactory<Value> = () => Task<Value> | undefined | Promise<Task<Value> | undefined>;

/** Cancels and restarts the task whenever the identity of `createTask` changes, so pass a memoized function. */
export function useTaskValue<Value>(createTask: TaskFactory<Value>): TaskValue<Value> {
  const [latestValue, setLatestValue] = useState<Value>();
  const [progress, setProgress] = useState<{ createTask: TaskFactory<Value>; fraction: number }>();
  const result = useAsyncValue(
    useCallback(
      async (signal) => {
        const task = await createTask();
        const value =
          task &&
          (await runTask(task, { signal, onProgress: (fraction) => setProgress({ createTask, fraction }) }));
        if (value !== undefined && !signal.aborted) setLatestValue(value);
        return value;
      },
      [createTask],
    ),
  );
  const isProgressCurrent = result.isLoading && progress?.createTask === createTask;
  return { ...result, latestValue, progress: isProgressCurrent ? progress.fraction : undefined };
}
