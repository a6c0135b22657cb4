import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { computeLivePosition } from '@/domain/measurement/livePosition';
import { roundReducedPosition } from '@/domain/measurement/reduction';
import { selectSolution, type ShutterReading } from '@/domain/photos/photoSource';
import type { AppServices } from '@/services/appServices';
import { useLivePositionGetter } from '../measurement/useLivePosition';
import { useReductionContext } from '../measurement/useReductionContext';
import { useCoordinateSystem } from '../site/useCoordinateSystem';
import { useObservable } from '../useObservable';
import { useServices } from '../useServices';

/** A phone's position becomes too old without an event. */
const SOURCE_CHECK_INTERVAL_MS = 500;

function readSolution({ receiver, location }: AppServices): ShutterReading['solution'] {
  if (location.permission.getValue() === 'denied') return undefined;
  return selectSolution(receiver.getSolution(), location.getSolution(), Date.now());
}

/** The source of the position that a photo taken now would get. */
export function usePositionSource(): 'receiver' | 'phone' | undefined {
  const services = useServices();
  const subscribe = useCallback((listener: () => void) => {
    const intervalId = setInterval(listener, SOURCE_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return useSyncExternalStore(subscribe, () => readSolution(services)?.source);
}

export function useShutterReader(): () => ShutterReading {
  const services = useServices();
  const getLivePosition = useLivePositionGetter();
  const context = useReductionContext();
  const system = useCoordinateSystem();
  const permission = useObservable(services.location.permission);
  const headingRef = useRef<number>(undefined);
  // True north needs the location permission, so the watch starts again when that changes.
  useEffect(
    () => services.location.watchCameraHeading((heading) => (headingRef.current = heading)),
    [services, permission],
  );
  return () => {
    const solution = readSolution(services);
    const reading = { takenAt: Date.now(), solution, heading: headingRef.current };
    if (solution?.source !== 'receiver') return reading;
    const live = getLivePosition();
    // With these settings no correction applies, so the altitude exists even where the site lacks one.
    const antenna = computeLivePosition(
      solution,
      { antennaHeight: 0, coordinateEpoch: 'reference' },
      { ...context, settings: { ...context.settings, frame: 'jgd' } },
    );
    return {
      ...reading,
      plane: live && { ...roundReducedPosition(live), ...system },
      antennaAltitude: antenna?.h,
    };
  };
}
