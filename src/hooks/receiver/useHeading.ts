import { useEffect, useState } from 'react';
import { useObservable } from '../useObservable';
import { useServices } from '../useServices';

/** The direction of the phone's top edge in whole degrees clockwise from true north; undefined without a compass. */
export function useHeading(): number | undefined {
  const { location } = useServices();
  const permission = useObservable(location.permission);
  const [heading, setHeading] = useState<number>();
  // True north needs the location permission, so the watch starts again when that changes.
  useEffect(
    () => location.watchHeading((degrees) => setHeading(degrees && Math.round(degrees) % 360)),
    [location, permission],
  );
  return heading;
}
