import { addScaledVector, computeDirection, type PlaneVector, rotateRight } from '../geometry/vector';
import { escapeMarkup } from '../text/markup';
import type { SketchElement, SketchViewport } from './sketch';

/** `x` to the right and `y` down. */
export type Pixel = PlaneVector;

type Attributes = SketchElement['attributes'];

const ARROW_HEAD_LENGTH = 7;

function formatPixel({ x, y }: Pixel): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function drawPath(pixels: Pixel[], stroke: string, attributes: Attributes = {}): SketchElement {
  const d = `M${pixels.map(formatPixel).join('L')}`;
  return {
    tag: 'path',
    attributes: { d, stroke, strokeWidth: 1.5, strokeLinejoin: 'round', fill: 'none', ...attributes },
  };
}

export function drawArrow(from: Pixel, to: Pixel, color: string): SketchElement[] {
  const direction = computeDirection(from, to);
  const base = addScaledVector(to, direction, -ARROW_HEAD_LENGTH);
  const [left, right] = [-0.4, 0.4].map((factor) =>
    addScaledVector(base, rotateRight(direction), factor * ARROW_HEAD_LENGTH),
  );
  return [
    drawPath([from, base], color, { strokeWidth: 2 }),
    drawPath([to, left, right, to], color, { fill: color, strokeWidth: 1 }),
  ];
}

interface TextStyle {
  fill: string;
  fontSize: number;
  isBold?: boolean;
  /** Degrees clockwise. */
  rotation?: number;
}

/** Centres `text` on `center`. */
export function drawText(
  text: string,
  center: Pixel,
  { fill, fontSize, isBold, rotation = 0 }: TextStyle,
): SketchElement {
  const transform = `translate(${formatPixel(center)}) rotate(${rotation.toFixed(1)})`;
  const fontWeight = isBold ? 'bold' : 'normal';
  return {
    tag: 'text',
    text,
    attributes: { transform, y: 0.36 * fontSize, textAnchor: 'middle', fill, fontSize, fontWeight },
  };
}

/** An estimate, since neither renderer can measure text before drawing it. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => width + (character < '\u0100' ? 0.6 : 1) * fontSize, 0);
}

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
export function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return Number((([5, 2].find((factor) => factor * magnitude <= value) ?? 1) * magnitude).toPrecision(1));
}

export function drawScaleBar(start: Pixel, length: number, label: string, style: TextStyle): SketchElement[] {
  const [left, right, bottom] = [start.x, start.x + length, start.y];
  const bar = [
    { x: left, y: bottom - 4 },
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: bottom - 4 },
  ];
  return [
    drawPath(bar, style.fill, { strokeWidth: 1 }),
    drawText(label, { x: (left + right) / 2, y: bottom - style.fontSize }, style),
  ];
}

export function formatSvg(elements: SketchElement[], { width, height }: SketchViewport): string {
  const markup = elements.map(({ tag, attributes, text = '' }) => {
    const attributeList = Object.entries(attributes).map(
      ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    );
    return `<${tag} ${attributeList.join(' ')}>${escapeMarkup(text)}</${tag}>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup.join('')}</svg>`;
}
