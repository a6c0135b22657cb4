import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { computeTickIntervalMs, type Guidance } from '@/domain/stakeout/guidance';
import { useServices } from '../useServices';

/** Noise moves the position in and out of the tolerance; the arrival signal does not repeat sooner than this. */
const MIN_ARRIVAL_INTERVAL_MS = 3_000;

/** Ticks faster as the pole nears the target, and signals its arrival. Silent without `guidance` or off the map. */
export function useProximityFeedback(guidance: Guidance | undefined): void {
  const { feedback } = useServices();
  const isFocused = useIsFocused();
  const proximity = isFocused ? guidance?.proximity : undefined;
  const lastArrivalTimeRef = useRef(-Infinity);
  const getTickIntervalMs = useEffectEvent(() => guidance && computeTickIntervalMs(guidance));

  useEffect(() => {
    if (proximity === 'arrived' && performance.now() - lastArrivalTimeRef.current > MIN_ARRIVAL_INTERVAL_MS) {
      lastArrivalTimeRef.current = performance.now();
      feedback.playSuccess();
    }
    if (proximity !== 'near') return;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(() => {
        feedback.playTick();
        scheduleTick();
      }, getTickIntervalMs());
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [feedback, proximity]);
}
