import { expect, it } from 'vitest';
import { appendRequestTime, computeRetryDelayMinutes } from './rateLimit';

const MINUTE_MS = 60_000;

it('allows five requests in 15 minutes', () => {
  const requestTimes = [0, 1, 2, 3, 4].map((minute) => minute * MINUTE_MS);
  expect(computeRetryDelayMinutes(requestTimes.slice(0, 4), 4 * MINUTE_MS)).toBe(0);
  expect(computeRetryDelayMinutes(requestTimes, 5 * MINUTE_MS)).toBe(10);
  expect(computeRetryDelayMinutes(requestTimes, 15 * MINUTE_MS)).toBe(0);
});

it('allows 30 requests a day to a caller who tries every minute', () => {
  let requestTimes: number[] = [];
  const allowedCountsByDay = [0, 0];
  for (let minute = 0; minute < 2 * 1440; minute++) {
    if (computeRetryDelayMinutes(requestTimes, minute * MINUTE_MS) > 0) continue;
    requestTimes = appendRequestTime(requestTimes, minute * MINUTE_MS);
    allowedCountsByDay[Math.floor(minute / 1440)]++;
  }
  expect(allowedCountsByDay).toEqual([30, 30]);
});
