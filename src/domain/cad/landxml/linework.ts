import { isPointInRing } from '../../geometry/ring';
import type { PolylineEntity } from '../drawing';
import type { DrawingBuilder } from '../drawingBuilder';
import { checkDrawingSize } from '../limits';
import { computePolylineArea, convertPathToPolyline, joinPaths, type Path } from '../paths';
import { tessellateEntity } from '../tessellation';
import { getVertex, unpackVertices } from '../vertices';
import { findDescendants, parseNumberAttribute, type XmlElement } from '../xmlRecords';
import { getLayerName, getName } from './elementNames';
import type { PointTable } from './pointTable';
import { readSegment, resolveSegment, type Segment } from './segments';

export const PIPE_FEATURE_CODE = 'pipe';
export const PIPE_DIAMETER_LABEL = 'diameterMm';

/** A PlanFeature, Parcel or Alignment whose point references are not yet resolved. */
export interface Linework {
  typeName: string;
  layer: string;
  name?: string;
  segments: Segment[];
  kind?: Pick<PolylineEntity, 'role' | 'pipeDiameterMm'>;
}

function readKind({ name, children }: XmlElement): Linework['kind'] {
  if (name === 'Alignment') return { role: 'alignment' };
  const feature = children?.find(({ attributes }) => attributes.code === PIPE_FEATURE_CODE);
  if (!feature) return undefined;
  const property = feature.children?.find(({ attributes }) => attributes.label === PIPE_DIAMETER_LABEL);
  return { role: 'pipe', pipeDiameterMm: property && parseNumberAttribute(property, 'value') };
}

export function readLinework(element: XmlElement): Linework {
  const geometries = findDescendants(element, 'CoordGeom');
  const children =
    geometries.length === 1
      ? (geometries[0].children ?? [])
      : geometries.flatMap((geometry) => geometry.children ?? []);
  const isRing = element.name === 'Parcel' && children.length === 1;
  const segments = children
    .map((child) => readSegment(child, isRing))
    .filter((segment) => segment !== undefined);
  return {
    typeName: element.name,
    layer: getLayerName(element),
    name: getName(element),
    segments,
    kind: readKind(element),
  };
}

/** Whether the element lists the coordinates of all its vertices. */
export function isSelfContained({ segments }: Linework): boolean {
  return segments.every(({ references, spiral }) => !spiral && references.every(({ position }) => position));
}

/** One incomplete segment omits the whole element, because the rest would show a different boundary. */
export function buildLinework(
  linework: Linework,
  points: PointTable,
  builder: DrawingBuilder,
): PolylineEntity[] {
  const { typeName, layer, name, segments, kind } = linework;
  const parts: Path[] = [];
  let vertexCount = 0;
  for (const segment of segments) {
    const part = resolveSegment(segment, points);
    if (!part) {
      builder.countSkipped(typeName);
      builder.diagnostics.add('formats:incompleteGeometry', { name: name ?? typeName });
      return [];
    }
    if (segment.spiral) builder.diagnostics.add('formats:curvesApproximated');
    vertexCount += part.bulges.length;
    checkDrawingSize({ entityCount: 1, vertexCount });
    if (part.bulges.length > 0) parts.push(part);
  }
  if (parts.length === 0) {
    builder.countSkipped(typeName);
    return [];
  }

  const polylines = joinPaths(parts).map((path) => convertPathToPolyline(path, layer, name));
  if (kind) return polylines.map((polyline) => ({ ...polyline, ...kind }));
  if (typeName !== 'Parcel') return polylines;
  if (polylines.every(({ isClosed }) => isClosed)) return groupParcelRings(polylines);
  builder.diagnostics.add('formats:parcelNotClosed', { name: name ?? typeName });
  return polylines;
}

/** Rings inside the largest ring are its holes; the others are separate parts of the same lot. */
function groupParcelRings(rings: PolylineEntity[]): PolylineEntity[] {
  for (const ring of rings) ring.role = 'parcel';
  if (rings.length === 1) return rings;
  const [largest, ...others] = rings
    .map((ring) => ({ ring, area: computePolylineArea(ring) }))
    .sort((left, right) => right.area - left.area)
    .map(({ ring }) => ring);
  const parcels = [largest];
  const outline = unpackVertices(tessellateEntity(largest));
  // Each containment test walks the whole outline.
  checkDrawingSize({ entityCount: rings.length, vertexCount: others.length * outline.length });
  for (const ring of others) {
    if (isPointInRing(getVertex(ring.vertices, 0), outline))
      (largest.holes ??= []).push(tessellateEntity(ring));
    else parcels.push(ring);
  }
  return parcels;
}
