import { useMemo } from 'react';
import { mapSlice } from '@/store/map/mapSlice';
import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import { useAppDispatch } from '../useStore';

interface MapCamera {
  fitBounds: (bounds: PlaneBounds) => void;
  /** Keeps the scale unless `pixelsPerMeter` is given. */
  centerOn: (position: PlanePosition, pixelsPerMeter?: number) => void;
}

const { setPendingCameraCommand } = mapSlice.actions;

/** Callable from any screen of the site: the camera moves once the map is in view. */
export function useMapCamera(): MapCamera {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      fitBounds: (bounds) => void dispatch(setPendingCameraCommand({ type: 'fitBounds', bounds })),
      centerOn: ({ x, y }, pixelsPerMeter) =>
        void dispatch(setPendingCameraCommand({ type: 'centerOn', center: { x, y }, pixelsPerMeter })),
    }),
    [dispatch],
  );
}
