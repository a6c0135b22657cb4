import { checkDrawingSize } from '../limits';

const MIN_SEGMENTS_PER_SPAN = 16;
const MIN_SEGMENT_COUNT = 64;
/** AutoCAD's highest spline order is 26. */
const MAX_DEGREE = 25;

/** The values of each axis in turn: all x, all y, all h. */
export type AxisValues = [x: number[], y: number[], h: number[]];

interface Nurbs {
  degree: number;
  knots: number[];
  controlPoints: AxisValues;
  /** Empty for a non-rational curve. */
  weights: number[];
}

/** Throws AppError, before any sampling, for a curve that alone would exceed the vertex limit. */
function countSpanSegments(spanCount: number): number {
  checkDrawingSize({ entityCount: 1, vertexCount: spanCount * MIN_SEGMENTS_PER_SPAN });
  return Math.max(MIN_SEGMENTS_PER_SPAN, Math.ceil(MIN_SEGMENT_COUNT / spanCount));
}

/** Vertices along the curve, or undefined when degree, knots, weights and control points are inconsistent. */
export function sampleNurbs(curve: Nurbs): number[] | undefined {
  const { degree, knots, controlPoints, weights } = curve;
  const pointCount = controlPoints[0].length;
  const isValid =
    Number.isInteger(degree) &&
    degree >= 1 &&
    degree <= Math.min(MAX_DEGREE, pointCount - 1) &&
    knots.length === pointCount + degree + 1 &&
    knots.every((knot, index) => index === 0 || knot >= knots[index - 1]) &&
    (weights.length === 0 || weights.length === pointCount) &&
    weights.every((weight) => weight > 0);
  if (!isValid) return undefined;

  const segmentCount = degree === 1 ? 1 : countSpanSegments(pointCount - degree);
  const vertices: number[] = [];
  for (let span = degree; span < pointCount; span += 1) {
    const spanLength = knots[span + 1] - knots[span];
    if (spanLength === 0) continue;
    for (let step = vertices.length === 0 ? 0 : 1; step <= segmentCount; step += 1) {
      vertices.push(...evaluateNurbs(curve, span, knots[span] + (spanLength * step) / segmentCount));
    }
  }
  return vertices;
}

/** Piegl and Tiller, The NURBS Book, algorithms A2.2 and A4.1. */
function evaluateNurbs(
  { degree, knots, controlPoints, weights }: Nurbs,
  span: number,
  parameter: number,
): number[] {
  const basis = [1];
  for (let order = 1; order <= degree; order += 1) {
    let carry = 0;
    for (let index = 0; index < order; index += 1) {
      const right = knots[span + index + 1] - parameter;
      const left = parameter - knots[span + index + 1 - order];
      const share = basis[index] / (right + left);
      basis[index] = carry + right * share;
      carry = left * share;
    }
    basis[order] = carry;
  }
  const firstIndex = span - degree;
  const factors = basis.map((value, index) => value * (weights[firstIndex + index] ?? 1));
  const factorSum = factors.reduce((sum, factor) => sum + factor);
  return controlPoints.map(
    (values) =>
      factors.reduce((sum, factor, index) => sum + factor * values[firstIndex + index], 0) / factorSum,
  );
}

/**
 * Vertices along the C2 cubic through `fitPoints`, parameterized by chord length. `tangents` holds the unit
 * directions at the start and the end; an end without one has zero curvature.
 */
export function sampleFitSpline(fitPoints: AxisValues, tangents: (number[] | undefined)[]): number[] {
  const allChords = fitPoints[0].map((_, index) =>
    index === 0 ? Infinity : Math.hypot(...fitPoints.map((values) => values[index] - values[index - 1])),
  );
  const axes = fitPoints.map((values) => values.filter((_, index) => allChords[index] > 0));
  const chords = allChords.slice(1).filter((chord) => chord > 0);
  if (chords.length === 0) return [];
  const slopes = axes.map((values, axis) =>
    solveSlopes(values, chords, tangents[0]?.[axis], tangents[1]?.[axis]),
  );

  const segmentCount = countSpanSegments(chords.length);
  const vertices = axes.map((values) => values[0]);
  chords.forEach((chord, span) => {
    for (let step = 1; step <= segmentCount; step += 1) {
      const fraction = step / segmentCount;
      const rest = 1 - fraction;
      axes.forEach((values, axis) => {
        const blend = (values[span + 1] - values[span]) * fraction * fraction * (3 - 2 * fraction);
        const bend =
          chord * fraction * rest * (rest * slopes[axis][span] - fraction * slopes[axis][span + 1]);
        vertices.push(values[span] + blend + bend);
      });
    }
  });
  return vertices;
}

/** First derivatives at the fit points, from the tridiagonal continuity equations by the Thomas algorithm. */
function solveSlopes(values: number[], chords: number[], startSlope?: number, endSlope?: number): number[] {
  const upperFactors: number[] = [];
  const slopes: number[] = [];
  for (let index = 0; index <= chords.length; index += 1) {
    const isStart = index === 0;
    const isEnd = index === chords.length;
    const fixedSlope = (isStart ? startSlope : undefined) ?? (isEnd ? endSlope : undefined);
    const lower = isStart ? 0 : 1 / chords[index - 1];
    const upper = isEnd ? 0 : 1 / chords[index];
    const before = isStart
      ? 0
      : 3 * (values[index] - values[index - 1]) * lower ** 2 - lower * slopes[index - 1];
    const after = isEnd ? 0 : 3 * (values[index + 1] - values[index]) * upper ** 2;
    const pivot = 2 * (lower + upper) - (isStart ? 0 : lower * upperFactors[index - 1]);
    upperFactors.push(fixedSlope === undefined ? upper / pivot : 0);
    slopes.push(fixedSlope ?? (before + after) / pivot);
  }
  for (let index = chords.length - 1; index >= 0; index -= 1) {
    slopes[index] -= upperFactors[index] * slopes[index + 1];
  }
  return slopes;
}
