const MINUTE_MS = 60_000;

/** With 5 attempts per sign-in code, these allow 150 guesses a day among 10^8 codes. */
const LIMITS = [
  { windowMs: 15 * MINUTE_MS, maxRequestCount: 5 },
  { windowMs: 24 * 60 * MINUTE_MS, maxRequestCount: 30 },
];
const MAX_HISTORY_LENGTH = Math.max(...LIMITS.map(({ maxRequestCount }) => maxRequestCount));

/** 0 when a request is allowed at `now`. `requestTimes` is in ascending order. */
export function computeRetryDelayMinutes(requestTimes: number[], now: number): number {
  const delaysMs = LIMITS.map(
    ({ windowMs, maxRequestCount }) => (requestTimes.at(-maxRequestCount) ?? -Infinity) + windowMs - now,
  );
  return Math.ceil(Math.max(0, ...delaysMs) / MINUTE_MS);
}

export function appendRequestTime(requestTimes: number[], now: number): number[] {
  return [...requestTimes, now].slice(-MAX_HISTORY_LENGTH);
}
