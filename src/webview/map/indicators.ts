import { formatFixed } from '@/domain/text/numbers';
import type { OwnPosition } from '@/types/mapProtocol';
import type { ScreenPoint, Viewport } from './Viewport';

// These are DOM elements, so that updating them draws on no canvas.

const MIN_HEIGHT_FOR_LEGEND = 150;
const MIN_HEIGHT_FOR_LEGEND_BELOW_RAIL = 330;
const MAX_SCALE_BAR_WIDTH = 110;
const MAX_ACCURACY_DIAMETER = 1_000;

export function getElement(id: string): HTMLElement {
  return document.getElementById(id)!;
}

export function showOwnPosition(position: OwnPosition | undefined, viewport: Viewport): void {
  const element = getElement('own-position');
  element.hidden = !position;
  if (!position) return;
  const { left, top } = viewport.toScreen(position);
  // Whole pixels keep millimetre noise from changing the style, which would cost a frame.
  element.style.transform = `translate(${Math.round(left)}px, ${Math.round(top)}px)`;
  const diameter = Math.round(2 * (position.accuracy ?? 0) * viewport.pixelsPerMeter);
  getElement('accuracy-circle').style.width = `${diameter > MAX_ACCURACY_DIAMETER ? 0 : diameter}px`;
}

function formatScaleLength(meters: number): string {
  if (meters >= 1000) return `${meters / 1000} km`;
  return meters >= 1 ? `${meters} m` : `${Math.round(meters * 100)} cm`;
}

export function showScaleBar(viewport: Viewport, bottomInset: number): void {
  const meters = viewport.getRoundLength(MAX_SCALE_BAR_WIDTH);
  const element = getElement('scale-bar');
  element.style.width = `${meters * viewport.pixelsPerMeter}px`;
  element.textContent = formatScaleLength(meters);
  const legend = getElement('legend');
  const visibleHeight = viewport.height - bottomInset;
  legend.hidden = visibleHeight < MIN_HEIGHT_FOR_LEGEND;
  legend.toggleAttribute('data-is-beside-rail', visibleHeight < MIN_HEIGHT_FOR_LEGEND_BELOW_RAIL);
}

/** Shows only the decimals that a pixel resolves, so that the readout is not taken for a surveyed coordinate. */
export function showPointerPosition(pointer: ScreenPoint | undefined, viewport: Viewport): void {
  const element = getElement('pointer-readout');
  element.hidden = !pointer;
  if (!pointer) return;
  const { x, y } = viewport.toPlane(pointer);
  const decimalCount = Math.max(0, Math.ceil(Math.log10(viewport.pixelsPerMeter)));
  element.textContent = `X ${formatFixed(x, decimalCount)}   Y ${formatFixed(y, decimalCount)}`;
}
