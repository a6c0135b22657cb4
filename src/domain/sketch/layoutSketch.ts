import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import { computeBounds, computeDistance } from '../geometry/plane';
import { findLabelPosition, listRingSides, type Side } from '../geometry/ring';
import { computeVectorLength } from '../geometry/vector';
import { computeSideLength } from '../parcel/lot';
import { formatMeters } from '../text/numbers';
import { createPixelProjection } from './pixelProjection';
import type { Sketch, SketchElement, SketchViewport } from './sketch';
import {
  drawArrow,
  drawPath,
  drawScaleBar,
  drawText,
  floorToRoundNumber,
  type Pixel,
} from './sketchElements';
import { createLabelLayout, isShortSide, type LabelLayout, LINE_HEIGHT_RATIO } from './sketchLabels';

// Lengths are pixels unless named otherwise.
const MARGIN = 44;
const POINT_RADIUS = 4;
const MAX_VECTOR_LENGTH = 40;
const MIN_VECTOR_RANGE_METERS = 0.005;
/** Above this, labels would only cover each other. */
const MAX_LABELLED_POINT_COUNT = 120;

interface Canvas extends SketchViewport {
  pixelsPerMeter: number;
  /** The enlarged scale of `Sketch.vectors`. */
  vectorPixelsPerMeter: number;
  toPixel: (position: PlanePosition) => Pixel;
}

function getSketchBounds({ points, outlines }: Sketch): PlaneBounds {
  const positions = [...points, ...outlines.flatMap(({ vertices }) => vertices)];
  return computeBounds(positions) ?? { min_x: 0, min_y: 0, max_x: 0, max_y: 0 };
}

/** The largest scale in pixels per metre at which `sketch` and its labels fit. */
export function computeFittingScale(sketch: Sketch, { width, height }: SketchViewport): number {
  const { min_x, min_y, max_x, max_y } = getSketchBounds(sketch);
  const fitAxis = (pixels: number, meters: number): number =>
    Math.max(1, pixels - 2 * MARGIN) / Math.max(1, meters);
  return Math.min(fitAxis(width, max_y - min_y), fitAxis(height, max_x - min_x));
}

/** The height in pixels that `sketch` and its labels need at the given scale. */
export function computeSketchHeight(sketch: Sketch, pixelsPerMeter: number): number {
  const { min_x, max_x } = getSketchBounds(sketch);
  return Math.ceil((max_x - min_x) * pixelsPerMeter) + 2 * MARGIN;
}

function createCanvas(sketch: Sketch, viewport: SketchViewport): Canvas {
  const { pixelsPerMeter = computeFittingScale(sketch, viewport) } = viewport;
  const vectorLengths = (sketch.vectors ?? []).map(({ vector }) => computeVectorLength(vector));
  return {
    ...viewport,
    pixelsPerMeter,
    vectorPixelsPerMeter: MAX_VECTOR_LENGTH / Math.max(MIN_VECTOR_RANGE_METERS, ...vectorLengths),
    toPixel: createPixelProjection(getSketchBounds(sketch), viewport, pixelsPerMeter),
  };
}

function drawOutlines({ outlines, highlightedSide }: Sketch, { colors, toPixel }: Canvas): SketchElement[] {
  const paths = outlines.map(({ vertices, fill, isDashed }) =>
    drawPath([...vertices, vertices[0]].map(toPixel), isDashed ? colors.mutedText : colors.text, {
      ...(fill && { fill: colors[fill], fillOpacity: 0.12 }),
      ...(isDashed && { strokeDasharray: '6 4' }),
    }),
  );
  if (highlightedSide) paths.push(drawPath(highlightedSide.map(toPixel), colors.accent, { strokeWidth: 5 }));
  return paths;
}

function drawSideLengths(
  { outlines, hasSideLengths }: Sketch,
  canvas: Canvas,
  labels: LabelLayout,
  sideKind: 'long' | 'short',
): SketchElement[] {
  if (!hasSideLengths) return [];
  const { colors, fontSize, toPixel } = canvas;
  const labelledSides = new Set<string>();
  return outlines.flatMap(({ vertices }) => {
    const ring = vertices.map(toPixel);
    return listRingSides(vertices).flatMap(([start, end]) => {
      const key = `${start.x + end.x},${start.y + end.y}`;
      if (labelledSides.has(key)) return [];
      labelledSides.add(key);
      const text = formatMeters(computeSideLength(start, end));
      const side: Side = [toPixel(start), toPixel(end)];
      if (isShortSide(text, side, fontSize) !== (sideKind === 'short')) return [];
      const label = labels.positionSideLabel(text, side, ring);
      return label
        ? drawText(text, label.center, {
            fill: colors.mutedText,
            fontSize: fontSize - 1,
            rotation: label.rotation,
          })
        : [];
    });
  });
}

/** Of a few positions inside `ring`, the one furthest from its corners, whose names need the room. */
function findClearPosition(ring: readonly PlanePosition[]): PlanePosition {
  const getClearance = (position: PlanePosition): number =>
    Math.min(...ring.map((vertex) => computeDistance(position, vertex)));
  return [0.5, 0.4, 0.6, 0.3, 0.7]
    .map((fraction) => findLabelPosition(ring, fraction))
    .reduce((best, position) => (getClearance(position) > getClearance(best) ? position : best));
}

function drawLabels(sketch: Sketch, canvas: Canvas, arrows: Side[]): SketchElement[] {
  const { colors, fontSize, toPixel } = canvas;
  const labels = createLabelLayout(
    sketch.outlines.map(({ vertices }) => vertices.map(toPixel)),
    arrows,
    fontSize,
    canvas.width,
  );
  const outlineLabels = sketch.outlines.flatMap(({ vertices, labels: lines = [] }) => {
    const { x, y } = toPixel(findClearPosition(vertices));
    labels.reserveLines(lines, { x, y });
    return lines.map((line, index) =>
      drawText(
        line,
        { x, y: y + (index - (lines.length - 1) / 2) * LINE_HEIGHT_RATIO * fontSize },
        { fill: colors.text, fontSize },
      ),
    );
  });
  const sideLengths = drawSideLengths(sketch, canvas, labels, 'long');
  const pointNames = sketch.points.flatMap((point) => {
    const center = labels.positionPointLabel(point.name, toPixel(point));
    return center
      ? drawText(point.name, center, { fill: colors[point.tone ?? 'text'], fontSize, isBold: true })
      : [];
  });
  return [
    ...outlineLabels,
    ...sideLengths,
    ...pointNames,
    ...drawSideLengths(sketch, canvas, labels, 'short'),
  ];
}

function drawLegend({ hasArbitraryAxes, vectors = [] }: Sketch, canvas: Canvas): SketchElement[] {
  const { width, height, colors, fontSize, pixelsPerMeter, vectorPixelsPerMeter } = canvas;
  const style = { fill: colors.mutedText, fontSize: fontSize - 1 };
  const barMeters = floorToRoundNumber(64 / pixelsPerMeter);
  const elements = [
    ...drawArrow({ x: width - 18, y: 54 }, { x: width - 18, y: 24 }, colors.mutedText),
    drawText(hasArbitraryAxes ? 'X' : 'N', { x: width - 18, y: 14 }, style),
    ...drawScaleBar({ x: 12, y: height - 8 }, barMeters * pixelsPerMeter, `${barMeters} m`, style),
  ];
  if (vectors.length === 0) return elements;
  const barMm = floorToRoundNumber((1001 * MAX_VECTOR_LENGTH) / vectorPixelsPerMeter);
  const barLength = (barMm / 1000) * vectorPixelsPerMeter;
  const barStart = { x: width - 36 - barLength / 2, y: height - 8 };
  return [
    ...elements,
    ...drawScaleBar(barStart, barLength, `${barMm} mm`, { ...style, fill: colors.accent }),
  ];
}

/** The SVG elements of `sketch`, from back to front. */
export function layoutSketch(sketch: Sketch, viewport: SketchViewport): SketchElement[] {
  const canvas = createCanvas(sketch, viewport);
  const { colors, toPixel, vectorPixelsPerMeter } = canvas;
  const arrows = (sketch.vectors ?? [])
    .map(({ origin, vector, tone }) => {
      const from = toPixel(origin);
      const to = { x: from.x + vector.y * vectorPixelsPerMeter, y: from.y - vector.x * vectorPixelsPerMeter };
      return { from, to, tone };
    })
    .filter(({ from, to }) => computeDistance(from, to) > 2 * POINT_RADIUS);
  const symbols = sketch.points.map((point): SketchElement => {
    const { x: cx, y: cy } = toPixel(point);
    const stroke = colors[point.tone ?? 'text'];
    const fill = point.isHollow ? colors.surface : stroke;
    return { tag: 'circle', attributes: { cx, cy, r: POINT_RADIUS, stroke, strokeWidth: 1.5, fill } };
  });
  const isLabelled = sketch.points.length <= MAX_LABELLED_POINT_COUNT;
  return [
    ...drawOutlines(sketch, canvas),
    ...arrows.flatMap(({ from, to, tone }) => drawArrow(from, to, colors[tone])),
    ...symbols,
    ...(isLabelled
      ? drawLabels(
          sketch,
          canvas,
          arrows.map(({ from, to }) => [from, to]),
        )
      : []),
    ...drawLegend(sketch, canvas),
  ];
}
