import { expect, it } from 'vitest';
import { createNmeaDecoder } from '@/domain/gnss/nmeaDecoder';
import { buildSolutionBytes } from './simulatedSentences';
import { DEFAULT_SIMULATOR_SETTINGS } from './simulatorSettings';

it('drops to Float for four seconds in ten', () => {
  const statuses: string[] = [];
  const decoder = createNmeaDecoder({ onEpoch: ({ status }) => statuses.push(status) });
  const settings = { ...DEFAULT_SIMULATOR_SETTINGS, hasFloatPeriods: true };
  for (let timestamp = 0; timestamp < 10_000; timestamp += 200) {
    decoder.push(buildSolutionBytes(settings, { lat: 36, lon: 140, ellipsoidalHeight: 60 }, timestamp));
  }
  expect(statuses).toEqual([...Array(4).fill('float'), ...Array(6).fill('fix')]);
});
