import { useEffect, useEffectEvent, useRef } from 'react';
import { computeBounds } from '@/domain/geometry/plane';
import type { Proximity } from '@/domain/stakeout/guidance';
import type { PlanePosition } from '@/types/primitives';
import { useMapCamera } from '../map/useMapCamera';

/** 0 fits both the pole and the target. */
const PIXELS_PER_METER: Record<Proximity, number> = { far: 0, near: 70, arrived: 220 };

/** Zooms in as the pole approaches, and never out again, so that noise at a threshold cannot shake the map. */
export function useStakeoutCamera(
  positions: PlanePosition[],
  target: PlanePosition,
  proximity: Proximity = 'far',
): void {
  const camera = useMapCamera();
  const appliedScaleRef = useRef(-1);
  const moveCamera = useEffectEvent((pixelsPerMeter: number) => {
    if (pixelsPerMeter <= appliedScaleRef.current) return;
    appliedScaleRef.current = pixelsPerMeter;
    if (pixelsPerMeter > 0) camera.centerOn(target, pixelsPerMeter);
    else camera.fitBounds(computeBounds([target, ...positions])!);
  });
  useEffect(() => moveCamera(PIXELS_PER_METER[proximity]), [proximity]);
}
