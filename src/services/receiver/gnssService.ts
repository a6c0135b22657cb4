import type { CoordinateEpoch, GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { getProfileEpoch } from '@/domain/gnss/receiverProfiles';
import { createEmitter } from '../observable';
import type { ReceiverService } from './receiverService';
import type { SolutionSource } from './solutionFeed';

/** The position source of the badge, the map, measuring and photos. */
export interface GnssService extends SolutionSource {
  /** Of the active source. */
  getCoordinateEpoch: () => CoordinateEpoch;
}

/**
 * Follows the receiver while it is connected or reconnecting, and the phone otherwise. A silent receiver therefore
 * gives no solution, and phone positions never fill a gap in a receiver's epochs.
 */
export function createGnssService(receiver: ReceiverService, phone: SolutionSource): GnssService {
  const changes = createEmitter();
  const epochs = createEmitter<GnssEpoch>();

  function getActiveSource(): SolutionSource {
    const { status } = receiver.linkState.getValue();
    return status === 'connected' || status === 'reconnecting' ? receiver : phone;
  }

  for (const source of [receiver, phone]) {
    source.subscribe(() => source === getActiveSource() && changes.emit());
    source.subscribeToEpochs((epoch) => source === getActiveSource() && epochs.emit(epoch));
  }
  receiver.linkState.subscribe(() => changes.emit());
  receiver.profile.subscribe(() => changes.emit());

  return {
    getSolution: () => getActiveSource().getSolution(),
    subscribe: changes.subscribe,
    subscribeToEpochs: epochs.subscribe,
    getCoordinateEpoch() {
      const profile = receiver.profile.getValue();
      // The phone's error exceeds the crustal displacement, so its position is used without a correction.
      return profile && getActiveSource() === receiver ? getProfileEpoch(profile) : 'reference';
    },
  };
}
