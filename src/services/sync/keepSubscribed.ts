const RESUBSCRIBE_DELAY_MS = 3_000;

/** Keeps a Firestore listener, which ends on its first error, subscribed until `signal` aborts. */
export function keepSubscribed(subscribe: (onError: () => void) => () => void, signal: AbortSignal): void {
  if (signal.aborted) return;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(scheduleSubscription);

  function scheduleSubscription(): void {
    timer = setTimeout(() => (unsubscribe = subscribe(scheduleSubscription)), RESUBSCRIBE_DELAY_MS);
  }

  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    unsubscribe();
  });
}
