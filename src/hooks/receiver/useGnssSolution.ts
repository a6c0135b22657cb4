import { useSyncExternalStore } from 'react';
import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { useServices } from '../useServices';

/** Renders up to five times a second, so call it in the smallest component that shows the solution. */
export function useGnssSolution(): GnssEpoch | undefined {
  const { gnss } = useServices();
  return useSyncExternalStore(gnss.subscribe, gnss.getSolution);
}

/** Whether the receiver's NMEA has too few decimals for centimetre work. Renders only when that changes. */
export function useHasLowResolution(): boolean {
  const { gnss } = useServices();
  return useSyncExternalStore(gnss.subscribe, () => gnss.getSolution()?.hasLowResolution ?? false);
}
