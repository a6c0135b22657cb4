const RETRY_DELAYS_MS = [1_000, 2_000, 5_000, 10_000, 30_000];

/** Runs an operation on request, one run at a time, and again with a growing delay after each failure. */
export class RetryLoop {
  private isRunning = false;
  private isRunRequested = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly operation: () => Promise<unknown>,
    /** Called after each run, with undefined on success. */
    private readonly onSettled: (error: unknown) => void,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => clearTimeout(this.timer));
  }

  readonly requestRun = (): void => {
    this.isRunRequested = true;
    if (!this.isRunning) void this.runUntilIdle();
  };

  private async runUntilIdle(): Promise<void> {
    this.isRunning = true;
    while (this.isRunRequested && !this.signal.aborted) {
      this.isRunRequested = false;
      clearTimeout(this.timer);
      const error = await this.operation().then(
        () => undefined,
        (failure: unknown) => failure,
      );
      if (this.signal.aborted) break;
      this.failureCount = error === undefined ? 0 : Math.min(this.failureCount + 1, RETRY_DELAYS_MS.length);
      if (error !== undefined)
        this.timer = setTimeout(this.requestRun, RETRY_DELAYS_MS[this.failureCount - 1]);
      this.onSettled(error);
    }
    this.isRunning = false;
  }
}
