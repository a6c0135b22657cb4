import { RADIANS_PER_DEGREE } from '@/domain/geometry/plane';
import type { MapColorName, MapMarker, MarkerSymbol } from '@/types/mapContent';
import type { MapColors } from '@/types/mapProtocol';
import type { ScreenPoint } from '../Viewport';
import { resolveColor } from './LayerRenderer';

interface SymbolDefinition {
  color: MapColorName;
  radius: number;
  /** Pixels from the position up to the middle of the symbol. */
  elevation?: number;
  outline: Path2D;
  /** `hollow` is filled with the halo colour; `open` shows what is below it. */
  fill: 'solid' | 'hollow' | 'open';
  /** Filled in the colour that contrasts with `fill`. */
  detail?: Path2D;
}

function describeCircle(radius: number, top: number = 0): string {
  return `M${-radius} ${top}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

const CENTER_DOT = new Path2D(describeCircle(2));

/** The kinds of point differ in shape as well as in colour. The triangle is the usual sign of a control point. */
export const SYMBOLS: Record<MarkerSymbol, SymbolDefinition> = {
  control: {
    color: 'danger',
    radius: 9,
    outline: new Path2D('M0-10.4L9 5.2H-9z'),
    fill: 'hollow',
    detail: CENTER_DOT,
  },
  boundary: {
    color: 'ink',
    radius: 7,
    outline: new Path2D('M-5-5H5V5H-5z'),
    fill: 'hollow',
    detail: CENTER_DOT,
  },
  measured: { color: 'accent', radius: 6, outline: new Path2D(describeCircle(3.5)), fill: 'solid' },
  staked: { color: 'success', radius: 8, outline: new Path2D('M0-6L6 0L0 6L-6 0z'), fill: 'solid' },
  target: {
    color: 'selection',
    radius: 14,
    outline: new Path2D(`${describeCircle(10)}M0-16V-6M0 6V16M-16 0H-6M6 0H16`),
    fill: 'open',
    detail: CENTER_DOT,
  },
  vertex: { color: 'selection', radius: 7, outline: new Path2D(describeCircle(5)), fill: 'solid' },
  ring: {
    color: 'selection',
    radius: 14,
    outline: new Path2D(describeCircle(11.5) + describeCircle(12.5)),
    fill: 'open',
  },
  photo: {
    color: 'accent',
    radius: 13,
    elevation: 22,
    outline: new Path2D('M0-2L-5-12H-8q-3 0-3-3V-29q0-3 3-3H8q3 0 3 3V-15q0 3-3 3H5z'),
    fill: 'solid',
    detail: new Path2D(
      `M-8-26h4l1.5-2h5l1.5 2h4v10H-8z${describeCircle(3.5, -21.3)}${describeCircle(2, -21.3)}`,
    ),
  },
};

const VIEW_SECTOR = new Path2D('M0 0L-20-34.6A40 40 0 0 1 20-34.6z');

export function getMarkerColor({ color, symbol }: MapMarker, colors: MapColors): string {
  return resolveColor(color ?? SYMBOLS[symbol].color, colors);
}

export function drawSymbol(
  context: CanvasRenderingContext2D,
  marker: MapMarker,
  { left, top }: ScreenPoint,
  colors: MapColors,
): void {
  const { outline, fill, detail } = SYMBOLS[marker.symbol];
  const color = getMarkerColor(marker, colors);
  context.save();
  context.translate(left, top);
  if (marker.bearing !== undefined) {
    context.save();
    context.rotate(marker.bearing * RADIANS_PER_DEGREE);
    context.globalAlpha *= 0.22;
    context.fillStyle = color;
    context.fill(VIEW_SECTOR);
    context.restore();
  }
  if (fill !== 'open') {
    context.strokeStyle = colors.halo;
    context.lineWidth = 5;
    context.stroke(outline);
    context.fillStyle = fill === 'solid' ? color : colors.halo;
    context.fill(outline);
  }
  context.strokeStyle = color;
  context.lineWidth = 2;
  context.stroke(outline);
  context.fillStyle = fill === 'solid' ? colors.halo : color;
  if (detail) context.fill(detail, 'evenodd');
  context.restore();
}
