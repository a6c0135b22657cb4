import { expect, it } from 'vitest';
import { deriveStatus } from './progressStatus';

it.each([
  ['not_started', 0, 'not_started'],
  ['not_started', 30, 'in_progress'],
  ['in_progress', 0, 'in_progress'],
  ['in_progress', 100, 'done'],
  ['done', 90, 'in_progress'],
  ['on_hold', 100, 'on_hold'],
])('changes %s with %i percent to %s', (status, percent, expectedStatus) => {
  expect(deriveStatus(status, percent)).toBe(expectedStatus);
});
