import { expect, it } from 'vitest';
import { buildEpoch } from '../../../tests/support/measurementFixtures';
import type { GnssEpoch } from '../gnss/gnssEpoch';
import type { PositionedStatus } from './acceptance';
import { addEpoch, startAveraging } from './averaging';

function averageEpochs(epochs: (GnssEpoch | undefined)[], confirmedStatus?: PositionedStatus) {
  return epochs.reduce(
    addEpoch,
    startAveraging({ targetEpochCount: 3, source: 'receiver', confirmedStatus }),
  );
}

it.each([
  ['Fix at σ 0.050', buildEpoch({ sigmaH: Math.hypot(0.03, 0.04) }), 'counting'],
  ['Fix at σ 0.0502', buildEpoch({ sigmaH: Math.hypot(0.036, 0.035) }), 'below_limit'],
  ['Fix without σ', buildEpoch({ accuracy: undefined }), 'below_limit'],
  ['Float with a small σ', buildEpoch({ status: 'float', sigmaH: 0.014 }), 'below_limit'],
  ['the phone', buildEpoch({ source: 'phone' }), 'no_signal'],
  ['silence', undefined, 'no_signal'],
])('classifies %s', (_name, epoch, expectedPhase) => {
  const { phase, epochs } = averageEpochs([epoch]);
  expect([phase, epochs.length]).toEqual([expectedPhase, expectedPhase === 'counting' ? 1 : 0]);
});

it('takes no epoch after the last', () => {
  expect(averageEpochs(Array(5).fill(buildEpoch()))).toMatchObject({
    phase: 'complete',
    epochs: { length: 3 },
  });
});

it('does not extend a confirmation of Float to Single', () => {
  const epochs = [buildEpoch({ status: 'float' }), buildEpoch(), buildEpoch({ status: 'single' })];
  expect(averageEpochs(epochs, 'float')).toMatchObject({ phase: 'below_limit', epochs: { length: 2 } });
});

it.each([
  [{ north: 0.03, east: 0.03 }, 'counting'],
  [{ north: 0.04, east: 0.04 }, 'moved'],
  [{ up: 0.09 }, 'counting'],
  [{ up: -0.11 }, 'moved'],
  [{ east: 0.09, sigmaH: 0.02 }, 'counting'],
])('judges a second epoch at %o', (offset, expectedPhase) => {
  expect(averageEpochs([buildEpoch(), buildEpoch(offset)]).phase).toBe(expectedPhase);
});

it.each([
  [5, 'moved'],
  [10, 'counting'],
])('judges an offset of 0.07 m without GST after %i epochs as %s', (epochCount, expectedPhase) => {
  const accuracy = { sigmaH: 0.02, basis: 'estimate' } as const;
  const epochs = [...Array(epochCount).fill(buildEpoch({ accuracy })), buildEpoch({ east: 0.07, accuracy })];
  expect(epochs.reduce(addEpoch, startAveraging({ targetEpochCount: 60, source: 'receiver' })).phase).toBe(
    expectedPhase,
  );
});

it('catches a pole that was moved during a pause', () => {
  expect(averageEpochs([buildEpoch(), undefined, buildEpoch({ north: 0.3 }), buildEpoch()]).phase).toBe(
    'moved',
  );
});
