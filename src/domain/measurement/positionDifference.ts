import { toMillimeters } from '@/domain/text/numbers';
import type { PlanePosition } from '@/types/primitives';
import type { Tolerances, TwoSetObservation } from '@/types/records/pointObservation';

export interface AxisDifference {
  axis: 'x' | 'y' | 'h';
  differenceMm: number;
  toleranceMm: number;
  isWithinTolerance: boolean;
}

export interface PositionDifference {
  /** Without `h` when either height is unknown. */
  axes: AxisDifference[];
  isWithinTolerance: boolean;
}

type Position = PlanePosition & { h?: number };

/** `actual` minus `reference`, on coordinates rounded to millimetres as a sheet prints them. */
export function comparePositions(
  reference: Position,
  actual: Position,
  tolerances: Tolerances,
): PositionDifference {
  const axes = (['x', 'y', 'h'] as const).flatMap((axis) => {
    const [from, to] = [reference[axis], actual[axis]];
    if (from === undefined || to === undefined) return [];
    const differenceMm = toMillimeters(to) - toMillimeters(from);
    const toleranceMm = axis === 'h' ? tolerances.vertical_tolerance_mm : tolerances.horizontal_tolerance_mm;
    return { axis, differenceMm, toleranceMm, isWithinTolerance: Math.abs(differenceMm) <= toleranceMm };
  });
  return { axes, isWithinTolerance: axes.every(({ isWithinTolerance }) => isWithinTolerance) };
}

/** セット間較差: the second set minus the first. */
export function compareSets(sets: TwoSetObservation): PositionDifference {
  return comparePositions(sets.first, sets.second, sets);
}
