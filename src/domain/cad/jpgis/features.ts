import type { Task } from '../../task';
import { visitInBatches } from '../batches';
import type { PolylineEntity } from '../drawing';
import type { DrawingBuilder } from '../drawingBuilder';
import { computePolylineArea, convertPathToPolyline } from '../paths';
import { tessellateEntity } from '../tessellation';
import type { GeometryTable } from './geometryTable';

/** Below the smallest triangle on a millimetre grid. */
const MIN_RING_AREA = 1e-7;

/** A thematic element, reduced to what the app keeps. */
export interface JpgisFeature {
  kind: 'point' | 'line' | 'parcel';
  typeName: string;
  geometryId?: string;
  layer: string;
  name?: string;
  note?: string;
  h?: number;
}

/** Adds the points first, so that lines and parcels can refer to them. */
export function addFeatures(
  features: JpgisFeature[],
  geometry: GeometryTable,
  builder: DrawingBuilder,
): Task<void> {
  function skipFeature({ typeName, name = typeName }: JpgisFeature): void {
    builder.countSkipped(typeName);
    builder.diagnostics.add('formats:incompleteGeometry', { name });
  }

  function addPoint(feature: JpgisFeature): void {
    const { geometryId, layer, name, note, h } = feature;
    const point = geometry.createPoint(geometryId, { layer, name, note, h });
    if (point) builder.addEntity(point);
    else skipFeature(feature);
  }

  function addLine(feature: JpgisFeature): void {
    const path = geometry.resolvePath([feature.geometryId]);
    if (path) builder.addEntity(convertPathToPolyline(path, feature.layer, feature.name));
    else skipFeature(feature);
  }

  function addParcel(feature: JpgisFeature): void {
    const { typeName, layer, name } = feature;
    const patches = geometry.getPatches(feature.geometryId);
    if (patches.length === 0) skipFeature(feature);
    for (const { exterior, interiors } of patches) {
      const paths = [exterior, ...interiors].map((curveIds) => geometry.resolvePath(curveIds));
      if (!paths.every((path) => path !== undefined)) return skipFeature(feature);
      const allRings = paths.map((path) => convertPathToPolyline(path, layer, name));
      const rings = allRings.filter((ring) => computePolylineArea(ring) >= MIN_RING_AREA);
      if (rings.some(({ isClosed }) => !isClosed)) return skipFeature(feature);
      if (rings.length < allRings.length)
        builder.diagnostics.add('formats:zeroAreaRing', { name: name ?? typeName });
      if (rings[0] !== allRings[0]) {
        builder.countSkipped(typeName);
        continue;
      }
      const parcel: PolylineEntity = { ...rings[0], role: 'parcel' };
      if (rings.length > 1) parcel.holes = rings.slice(1).map(tessellateEntity);
      builder.addEntity(parcel);
    }
  }

  const addersByKind = { point: addPoint, line: addLine, parcel: addParcel };
  const orderedFeatures = [
    ...features.filter(({ kind }) => kind === 'point'),
    ...features.filter(({ kind }) => kind !== 'point'),
  ];
  return visitInBatches(orderedFeatures, (feature) => addersByKind[feature.kind](feature));
}
