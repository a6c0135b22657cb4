import { useRef, useState } from 'react';
import { TaskCancelledError } from '@/domain/task';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call while the action is running is ignored, so a double tap acts once. */
  run: (...args: Arguments) => Promise<void>;
  isBusy: boolean;
  /** The failure of the latest run, for an ErrorBanner. */
  error: unknown;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown> | void,
): AsyncAction<Arguments> {
  const [state, setState] = useState<{ isBusy: boolean; error?: unknown }>({ isBusy: false });
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isBusy: true });
    try {
      await action(...args);
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, error: error instanceof TaskCancelledError ? undefined : error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, isBusy: state.isBusy, error: state.error };
}
