import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `callback` through a function whose identity never changes, for the props of a memoized child. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
