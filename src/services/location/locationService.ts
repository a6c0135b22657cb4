import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { createEmitter, createObservable, type Observable } from '../observable';
import type { SolutionSource } from '../receiver/solutionFeed';
import { createTimer } from '../timer';
import type { LocationPermission, LocationSensors, PhoneLocation } from './LocationSensors';

/** The phone's position, which is the fallback without a receiver, and its compass. */
export interface LocationService
  extends SolutionSource, Pick<LocationSensors, 'watchHeading' | 'watchCameraHeading'> {
  permission: Observable<LocationPermission>;
  /** Shows the system's prompt if the user has not answered it yet. Never rejects. */
  requestPermission: () => Promise<LocationPermission>;
  /** The GPS runs while it is enabled and permitted. Enabling never prompts. */
  setIsEnabled(isEnabled: boolean): void;
}

/** A phone under a roof reports less often than a receiver. */
const PHONE_SOLUTION_TIMEOUT_MS = 15_000;

/** Has no height: iOS and Android refer theirs to different surfaces, and both are tens of metres off. */
function buildPhoneSolution({ timestamp, coords }: PhoneLocation): GnssEpoch {
  return {
    source: 'phone',
    timestamp: Math.round(timestamp),
    position: { lat: coords.latitude, lon: coords.longitude },
    status: 'single',
    accuracy:
      coords.accuracy && coords.accuracy > 0 ? { sigmaH: coords.accuracy, basis: 'estimate' } : undefined,
  };
}

export function createLocationService(sensors: LocationSensors): LocationService {
  const permission = createObservable<LocationPermission>('undetermined');
  const solution = createObservable<GnssEpoch | undefined>(undefined);
  const epochs = createEmitter<GnssEpoch>();
  const expiryTimer = createTimer();
  let isEnabled = false;
  let stopWatch: (() => void) | undefined;
  let latestEpochSecond: number | undefined;

  function handleLocation(location: PhoneLocation): void {
    if (!stopWatch) return;
    const nextSolution = buildPhoneSolution(location);
    expiryTimer.start(PHONE_SOLUTION_TIMEOUT_MS, () => solution.setValue(undefined));
    solution.setValue(nextSolution);
    const second = Math.floor(nextSolution.timestamp / 1000);
    if (second === latestEpochSecond) return;
    latestEpochSecond = second;
    epochs.emit(nextSolution);
  }

  function updateWatch(): void {
    if (isEnabled && permission.getValue() === 'granted') {
      stopWatch ??= sensors.watchLocation(handleLocation);
      return;
    }
    stopWatch?.();
    stopWatch = undefined;
    expiryTimer.stop();
    solution.setValue(undefined);
  }

  async function applyPermission(result: Promise<LocationPermission>): Promise<LocationPermission> {
    // A platform without a location API is the same to the user as a denied permission.
    permission.setValue(await result.catch(() => 'denied'));
    updateWatch();
    return permission.getValue();
  }

  return {
    permission,
    getSolution: solution.getValue,
    subscribe: (listener) => solution.subscribe(() => listener()),
    subscribeToEpochs: epochs.subscribe,
    watchHeading: sensors.watchHeading,
    watchCameraHeading: sensors.watchCameraHeading,
    requestPermission: () => applyPermission(sensors.requestPermission()),
    setIsEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
      // The user may have changed the permission in the system's settings.
      if (isEnabled) void applyPermission(sensors.getPermission());
      else updateWatch();
    },
  };
}
