import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { hasPosition } from '@/domain/measurement/acceptance';
import { computeLivePosition, type LivePosition } from '@/domain/measurement/livePosition';
import { useGnssSolution } from '../receiver/useGnssSolution';
import { useServices } from '../useServices';
import { useAntennaHeight } from './useAntennaHeight';
import { useHeightCorrector } from './useHeightCorrector';
import { useReductionContext } from './useReductionContext';

export type { LivePosition };

function useSolutionReducer(): (solution: GnssEpoch | undefined) => LivePosition | undefined {
  const { gnss } = useServices();
  const context = useReductionContext();
  const { antennaHeight } = useAntennaHeight();
  const correctHeight = useHeightCorrector();
  return useCallback(
    (solution) => {
      const setup = { antennaHeight, coordinateEpoch: gnss.getCoordinateEpoch() };
      const position = computeLivePosition(solution, setup, context);
      return position && correctHeight(position);
    },
    [gnss, antennaHeight, context, correctHeight],
  );
}

/** Re-renders at the receiver's display rate, so call it in a leaf component. */
export function useLivePosition(): LivePosition | undefined {
  const solution = useGnssSolution();
  const reduceSolution = useSolutionReducer();
  return useMemo(() => reduceSolution(solution), [reduceSolution, solution]);
}

/** Reads the position on demand, without re-rendering as it changes. */
export function useLivePositionGetter(): () => LivePosition | undefined {
  const { gnss } = useServices();
  const reduceSolution = useSolutionReducer();
  return useCallback(() => reduceSolution(gnss.getSolution()), [gnss, reduceSolution]);
}

/** Whether the receiver has a position that the site's coordinate settings cannot place. */
export function useHasFrameProblem(): boolean {
  const { gnss } = useServices();
  const getLivePosition = useLivePositionGetter();
  return useSyncExternalStore(gnss.subscribe, () => {
    const solution = gnss.getSolution();
    return hasPosition(solution) && solution.source === 'receiver' && !getLivePosition();
  });
}
