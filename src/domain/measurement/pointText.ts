import { formatMeters, formatSigned } from '@/domain/text/numbers';
import type { PlanePosition } from '@/types/primitives';

/** Labels stay with their values when the text wraps. */
function joinLabelledValues(values: Record<string, string | undefined>): string {
  return Object.entries(values)
    .flatMap(([label, value]) => (value === undefined ? [] : `${label}\u00a0${value}`))
    .join('  ');
}

export function formatPosition({ x, y, h }: PlanePosition & { h?: number }): string {
  return joinLabelledValues({
    X: formatMeters(x),
    Y: formatMeters(y),
    H: h === undefined ? undefined : formatMeters(h),
  });
}

export function formatShift({ dx, dy, dh }: { dx: number; dy: number; dh?: number }): string {
  return joinLabelledValues({
    ΔX: formatSigned(dx, 3),
    ΔY: formatSigned(dy, 3),
    ΔH: dh === undefined ? undefined : formatSigned(dh, 3),
  });
}

/** A horizontal and a vertical standard deviation, as the accuracy badge labels them. */
export function formatDeviations(horizontal: number | undefined, vertical: number | undefined): string {
  return joinLabelledValues({
    H: formatOptionalLength(horizontal) ?? '—',
    V: formatOptionalLength(vertical) ?? '—',
  });
}

/** The initial text of a field. An imported coordinate keeps its further decimals, so saving does not move it. */
export function formatMetersForInput(meters: number | undefined): string {
  if (meters === undefined) return '';
  const text = formatMeters(meters);
  return Number(text) === meters ? text : String(meters);
}

/** With its unit. An unknown length stays undefined. */
export function formatOptionalLength(meters: number | undefined): string | undefined {
  return meters === undefined ? undefined : `${formatMeters(meters)}\u00a0m`;
}
