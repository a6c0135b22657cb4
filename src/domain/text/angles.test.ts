import { expect, it } from 'vitest';
import { formatDms } from './angles';

it.each([
  [12.0625, '12°03′45″'],
  [-0.5, '-0°30′00″'],
  [29.99999, '30°00′00″'],
  [359.99999, '0°00′00″'],
])('formats %d degrees as %s', (degrees, expected) => {
  expect(formatDms(degrees)).toBe(expected);
});
