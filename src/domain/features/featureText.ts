import { formatLegalArea } from '../parcel/area';
import { formatMeters } from '../text/numbers';
import { computeEnclosedArea, computeLength, type ResolvedFeature } from './featureGeometry';

export function formatLength(meters: number): string {
  return `${formatMeters(meters)} m`;
}

/** Truncated as the register does, so that the map and a sheet never differ. An unknown area is a dash. */
export function formatArea(area: number | undefined, landCategory?: string): string {
  return area === undefined ? '—' : `${formatLegalArea(area, landCategory)} m²`;
}

function computeHeightRange(points: readonly { h?: number }[]): [min?: number, max?: number] {
  const heights = points.flatMap(({ h }) => h ?? []).sort((left, right) => left - right);
  return [heights.at(0), heights.at(-1)];
}

/** The figure that identifies a feature in a list: its length, area or range of heights. */
export function formatFeatureSize({
  feature: { type, lot, pipe_diameter_mm },
  points,
}: ResolvedFeature): string {
  if (type === 'tin') return `H ${computeHeightRange(points).map(formatMeters).join(' – ')} m`;
  if (type === 'polygon') return formatArea(computeEnclosedArea(points), lot?.land_category);
  return (pipe_diameter_mm ? `φ${pipe_diameter_mm} · ` : '') + formatLength(computeLength(type, points));
}

/** `formatName` with the lowest sequence number that no feature uses. */
export function findUnusedName(
  features: readonly { name: string }[],
  formatName: (sequenceNumber: number) => string,
): string {
  const usedNames = new Set(features.map(({ name }) => name));
  let sequenceNumber = 1;
  while (usedNames.has(formatName(sequenceNumber))) sequenceNumber += 1;
  return formatName(sequenceNumber);
}
