import { useEffect, useState } from 'react';
import { useIsLandscape } from '../useIsLandscape';
import { useObservable } from '../useObservable';
import { useServices } from '../useServices';

/**
 * The direction of the top of the screen in whole degrees clockwise from true north. Undefined without a compass, and
 * in landscape, where the compass follows the device's top edge, which may be on either side.
 */
export function useHeading(): number | undefined {
  const { location } = useServices();
  const permission = useObservable(location.permission);
  const isLandscape = useIsLandscape();
  const [heading, setHeading] = useState<number>();
  // True north needs the location permission, so the watch starts again when that changes.
  useEffect(
    () => location.watchHeading((degrees) => setHeading(degrees && Math.round(degrees) % 360)),
    [location, permission],
  );
  return isLandscape ? undefined : heading;
}
