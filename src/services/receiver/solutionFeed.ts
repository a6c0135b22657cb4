import { SOLUTION_TIMEOUT_MS } from '@/domain/gnss/fixQuality';
import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { createNmeaDecoder, type NmeaDecoder } from '@/domain/gnss/nmeaDecoder';
import type { Satellite } from '@/domain/gnss/satellites';
import { createEmitter, type Subscribe } from '../observable';
import { createTimer } from '../timer';

export interface SolutionSource {
  /** Undefined while the source is not live. The object is the same until the next solution. */
  getSolution: () => GnssEpoch | undefined;
  /** For display. Also fires when the solution expires. */
  subscribe: Subscribe<void>;
  /** Once per second, for averaging. */
  subscribeToEpochs: Subscribe<GnssEpoch>;
}

interface SolutionFeed extends SolutionSource {
  pushBytes(bytes: Uint8Array): void;
  getSatellites: () => Satellite[];
  /** Discards the solution and everything that is partly decoded. */
  reset(): void;
}

/** A receiver can send 20 solutions a second; the screen follows at most five, and every change of status. */
const DISPLAY_INTERVAL_MS = 200;

/** Decodes a live stream, and withdraws its solution when GGA stops. Every result passes through `verifyEpoch`. */
export function createSolutionFeed(verifyEpoch: (epoch: GnssEpoch) => GnssEpoch): SolutionFeed {
  const changes = createEmitter();
  const epochs = createEmitter<GnssEpoch>();
  const expiryTimer = createTimer();
  const displayTimer = createTimer();
  let decoder: NmeaDecoder | undefined;
  let solution: GnssEpoch | undefined;
  let displayedSolution: GnssEpoch | undefined;
  let receivedAt = 0;
  let latestTimestamp: number | undefined;

  // Timers do not run while the app is suspended, so each use also checks the clock.
  const isExpired = (): boolean => Date.now() - receivedAt > SOLUTION_TIMEOUT_MS;

  function notifyDisplay(): void {
    if (solution === displayedSolution) return;
    if (displayTimer.isPending() && solution?.status === displayedSolution?.status) return;
    displayedSolution = solution;
    displayTimer.start(DISPLAY_INTERVAL_MS, notifyDisplay);
    changes.emit();
  }

  function reset(): void {
    expiryTimer.stop();
    decoder = undefined;
    solution = undefined;
    notifyDisplay();
  }

  function onSolution(nextSolution: GnssEpoch): void {
    // A receiver that has hung can keep repeating its last GGA, which must expire like silence.
    if (!nextSolution.position || nextSolution.timestamp !== latestTimestamp) {
      latestTimestamp = nextSolution.timestamp;
      receivedAt = Date.now();
      expiryTimer.start(SOLUTION_TIMEOUT_MS, reset);
    }
    if (expiryTimer.isPending()) solution = verifyEpoch(nextSolution);
    else decoder = undefined;
  }

  return {
    getSolution: () => (isExpired() ? undefined : solution),
    subscribe: changes.subscribe,
    subscribeToEpochs: epochs.subscribe,
    pushBytes(bytes) {
      if (solution && isExpired()) reset();
      decoder ??= createNmeaDecoder({ onSolution, onEpoch: (epoch) => epochs.emit(verifyEpoch(epoch)) });
      decoder.push(bytes);
      notifyDisplay();
    },
    getSatellites: () => decoder?.getSatellites() ?? [],
    reset,
  };
}
