import { type ReactElement, useId, useMemo } from 'react';
import type { DrawingEntity } from '@/domain/cad/drawing';
import { isEntityClosed, tessellateEntity } from '@/domain/cad/tessellation';
import { unpackVertices } from '@/domain/cad/vertices';
import type { MapLayerContent } from '@/domain/map/layerContent';
import type { MapShape } from '@/types/mapContent';
import type { PlanePosition } from '@/types/primitives';
import { MapLayer } from '../../map/MapLayer';

function listOutlineShapes(entity: DrawingEntity): MapShape[] {
  if (entity.type !== 'polyline' && entity.type !== 'arc') return [];
  const holes = entity.type === 'polyline' ? (entity.holes ?? []) : [];
  return [tessellateEntity(entity), ...holes].map((vertices, index) => ({
    id: String(index),
    type: isEntityClosed(entity) ? 'polygon' : 'line',
    positions: unpackVertices(vertices),
    color: 'selection',
    fillOpacity: holes.length > 0 ? 0 : undefined,
  }));
}

export function EntityHighlight({
  entity,
  vertex,
}: {
  entity: DrawingEntity;
  vertex: PlanePosition | undefined;
}): ReactElement {
  const id = useId();
  const outline = useMemo<MapLayerContent>(
    () => ({ kind: 'shapes', shapes: listOutlineShapes(entity) }),
    [entity],
  );
  const marker = useMemo<MapLayerContent>(
    () => ({
      kind: 'markers',
      markers: vertex ? [{ id: 'vertex', x: vertex.x, y: vertex.y, symbol: 'ring', color: 'selection' }] : [],
    }),
    [vertex],
  );
  return (
    <>
      <MapLayer id={`entity-outline-${id}`} content={outline} />
      <MapLayer id={`entity-vertex-${id}`} content={marker} />
    </>
  );
}
