import { useEffect, useState } from 'react';

export interface AsyncValue<Value> {
  value: Value | undefined;
  error: unknown;
  isLoading: boolean;
  reload: () => void;
}

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

/** Loads again whenever the identity of `load` changes, so pass a memoized function. Never returns a stale value. */
export function useAsyncValue<Value>(load: Loader<Value>): AsyncValue<Value> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{
    load: Loader<Value>;
    attempt: number;
    value?: Value;
    error?: unknown;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    load(controller.signal).then(
      (value) => !controller.signal.aborted && setResult({ load, attempt, value }),
      (error: unknown) => !controller.signal.aborted && setResult({ load, attempt, error }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const currentResult = result?.load === load && result.attempt === attempt ? result : undefined;
  return {
    value: currentResult?.value,
    error: currentResult?.error,
    isLoading: currentResult === undefined,
    reload: () => setAttempt(attempt + 1),
  };
}
