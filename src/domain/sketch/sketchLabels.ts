import { computeDistance, RADIANS_PER_DEGREE } from '../geometry/plane';
import { isPointInRing, listRingSides, type Side } from '../geometry/ring';
import {
  addScaledVector,
  computeDirection,
  computeDotProduct,
  interpolatePosition,
  rotateRight,
} from '../geometry/vector';
import { estimateTextWidth, type Pixel } from './sketchElements';

export const LINE_HEIGHT_RATIO = 1.35;

/** Between a point's centre and the edge of its label. */
const LABEL_CLEARANCE = 7;
const BOLD_WIDTH_RATIO = 1.25;

const CANDIDATE_DIRECTIONS = Array.from({ length: 16 }, (_, index) => ({
  x: Math.sin((index * Math.PI) / 8),
  y: -Math.cos((index * Math.PI) / 8),
}));

interface LabelBox {
  center: Pixel;
  width: number;
  height: number;
}

/** The label of a short side overhangs its ends, where the names of the corners have priority. */
export function isShortSide(text: string, [start, end]: Side, fontSize: number): boolean {
  return computeDistance(start, end) < estimateTextWidth(text, fontSize);
}

export interface LabelLayout {
  /** Keeps later labels off `lines` of text around `center`. */
  reserveLines(lines: string[], center: Pixel): void;
  /** Beside `side`, preferably at its middle and outside `ring`. Undefined for a short side without vacant space. */
  positionSideLabel(text: string, side: Side, ring: Pixel[]): { center: Pixel; rotation: number } | undefined;
  /** Away from the lines that meet at `anchor`. Undefined when every position overlaps another label. */
  positionPointLabel(text: string, anchor: Pixel): Pixel | undefined;
}

/** Positions labels one by one, clear of `rings`, `arrows` and the labels before them. */
export function createLabelLayout(
  rings: Pixel[][],
  arrows: Side[],
  fontSize: number,
  canvasWidth: number,
): LabelLayout {
  const lines = [...rings.flatMap((ring) => listRingSides(ring)), ...arrows];
  const boxes: LabelBox[] = [];

  function isCollisionFree({ center, width, height }: LabelBox): boolean {
    return boxes.every(
      (box) =>
        Math.abs(box.center.x - center.x) * 2 >= box.width + width ||
        Math.abs(box.center.y - center.y) * 2 >= box.height + height,
    );
  }

  return {
    reserveLines(lines, center) {
      const width = Math.max(0, ...lines.map((line) => estimateTextWidth(line, fontSize)));
      boxes.push({ center, width, height: lines.length * LINE_HEIGHT_RATIO * fontSize });
    },

    positionSideLabel(text, [start, end], ring) {
      if (computeDistance(start, end) < fontSize) return undefined;
      const direction = computeDirection(start, end);
      const [middle, normal] = [interpolatePosition(start, end, 0.5), rotateRight(direction)];
      const outwardSign = isPointInRing(addScaledVector(middle, normal, 0.5), ring) ? -1 : 1;
      const [width, height] = [direction.x, direction.y].map((share) =>
        Math.max(fontSize, Math.abs(share) * estimateTextWidth(text, fontSize)),
      );
      const isShort = isShortSide(text, [start, end], fontSize);
      const computeCenter = (fraction: number, offsetEm: number): Pixel =>
        addScaledVector(interpolatePosition(start, end, fraction), normal, outwardSign * offsetEm * fontSize);
      const centers = [1, -1].flatMap((sign) =>
        isShort
          ? [1.1, 2.5].map((offsetEm) => computeCenter(0.5, sign * offsetEm))
          : [0.5, 0.25, 0.75].map((fraction) => computeCenter(fraction, sign * 0.75)),
      );
      const center =
        centers.find((candidate) => isCollisionFree({ center: candidate, width, height })) ??
        (isShort ? undefined : centers[0]);
      if (center === undefined) return undefined;
      boxes.push({ center, width, height });
      return { center, rotation: Math.atan(direction.y / direction.x) / RADIANS_PER_DEGREE };
    },

    positionPointLabel(text, anchor) {
      const [width, height] = [BOLD_WIDTH_RATIO * estimateTextWidth(text, fontSize), fontSize];
      const lineDirections = lines
        .flatMap(([start, end]): Side[] => [
          [start, end],
          [end, start],
        ])
        .filter(([start]) => computeDistance(start, anchor) < LABEL_CLEARANCE)
        .map(([start, end]) => computeDirection(start, end));
      const candidates = CANDIDATE_DIRECTIONS.map((direction) => {
        const preferredX = anchor.x + direction.x * (LABEL_CLEARANCE + width / 2);
        const center = {
          x: Math.max(width / 2, Math.min(canvasWidth - width / 2, preferredX)),
          y: anchor.y + direction.y * (LABEL_CLEARANCE + 2 + height / 2),
        };
        const alignment = Math.max(-1, ...lineDirections.map((line) => computeDotProduct(line, direction)));
        // A label that the canvas edge pushed back covers its point unless it is above or below it.
        const coversAnchor =
          Math.abs(center.x - anchor.x) < width / 2 + LABEL_CLEARANCE / 2 &&
          center.x !== preferredX &&
          Math.abs(direction.y) < 0.9;
        const penalty =
          alignment + (coversAnchor ? 4 : 0) + (rings.some((ring) => isPointInRing(center, ring)) ? 1.5 : 0);
        return { center, width, height, penalty };
      });
      const box = candidates.sort((left, right) => left.penalty - right.penalty).find(isCollisionFree);
      if (box) boxes.push(box);
      return box?.center;
    },
  };
}
