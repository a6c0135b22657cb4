import type { HeightControl } from '@/types/records/tinCorrection';
import type { Sketch } from '../sketch/sketch';
import type { CorrectionRow } from './heightCorrection';
import { triangulatePositions } from './triangulation';

/** More names than this cannot be read in a sketch; the table lists them all. */
const MAX_OUTSIDE_POINT_COUNT = 30;

/** The triangles of a correction, and the measured points that they do not cover. */
export function buildCorrectionSketch(controls: HeightControl[], rows: CorrectionRow[]): Sketch {
  const corners = triangulatePositions(controls).map((index) => controls[index]);
  const outsideRows = rows.filter(({ offset }) => offset === undefined).slice(0, MAX_OUTSIDE_POINT_COUNT);
  return {
    outlines: Array.from({ length: corners.length / 3 }, (_, index) => ({
      vertices: corners.slice(index * 3, index * 3 + 3),
      fill: 'accent',
    })),
    points: [
      ...controls,
      ...outsideRows.map(({ point }) => ({ ...point, tone: 'danger', isHollow: true }) as const),
    ],
  };
}
