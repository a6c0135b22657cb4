/** A timeout that has at most one pending callback. */
export interface Timer {
  /** Replaces the pending callback. */
  start(delayMs: number, callback: () => void): void;
  stop(): void;
  isPending(): boolean;
}

export function createTimer(): Timer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  return {
    start(delayMs, callback) {
      stop();
      timeoutId = setTimeout(() => {
        timeoutId = undefined;
        callback();
      }, delayMs);
    },
    stop,
    isPending: () => timeoutId !== undefined,
  };
}
